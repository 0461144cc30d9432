import { fieldLabels, priceFields } from '@triplicate/domain/lists/import/fields';
import {
  blankValues,
  storedFieldsOf,
  type RowValues,
} from '@triplicate/domain/lists/import/values';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import { Table, Td, Th } from '@/components/Table';
import { useFormats } from '@/hooks/useFormats';

interface Row {
  row: number;
  values: RowValues;
  before?: RowValues;
}

function ValueCell({ field, values, before }: Omit<Row, 'row'> & { field: keyof RowValues }) {
  const { money } = useFormats();
  const isPrice = priceFields.includes(field);

  function print(value: RowValues[typeof field]) {
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    return isPrice ? money(value?.toString() ?? null) : value?.toLocaleString('en-US');
  }

  if (!before || before[field] === values[field]) {
    return <Td numeric={isPrice}>{print(values[field])}</Td>;
  }

  return (
    <Td numeric={isPrice}>
      <del className="text-secondary">{print(before[field])}</del>{' '}
      <ins className="font-medium text-accent no-underline">{print(values[field])}</ins>
    </Td>
  );
}

/** Rows as they will be stored. What a row changes shows beside the old value. */
export function RowsTable({ kind, label, rows }: { kind: ListKind; label: string; rows: Row[] }) {
  const fields = storedFieldsOf(kind);

  return (
    <Table
      label={label}
      head={
        <>
          <Th className="w-20">Row</Th>
          {fields.map((field) => (
            <Th key={field} numeric={priceFields.includes(field)}>
              {fieldLabels[field]}
            </Th>
          ))}
        </>
      }
    >
      {rows.map(({ row, values, before }) => (
        <tr key={row}>
          <Td className="text-secondary">{row}</Td>
          {fields.map((field) => (
            <ValueCell
              key={field}
              field={field}
              values={{ ...blankValues[kind], ...values }}
              before={before}
            />
          ))}
        </tr>
      ))}
    </Table>
  );
}
