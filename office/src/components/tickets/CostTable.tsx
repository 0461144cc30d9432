import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { amountOf, costTypeLabels, type CostLine } from '@triplicate/domain/tickets/costs';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { formatMoney } from '@triplicate/domain/values/money';
import type { ReactNode } from 'react';
import { Table, Td, Th } from '@/components/Table';
import { useViewer } from '@/context/ViewerContext';

interface Props {
  label: string;
  lines: CostLine[];
  /** An input in place of the rate, for a line that the office may price. */
  priceInputOf?(line: CostLine): ReactNode;
}

export function CostTable({ label, lines, priceInputOf }: Props) {
  const { currency } = useViewer().company;

  return (
    <Table
      label={label}
      head={
        <>
          <Th>Description</Th>
          <Th numeric>Quantity</Th>
          <Th numeric>Rate</Th>
          <Th numeric>Amount</Th>
        </>
      }
    >
      {lines.map((line) => (
        <tr key={line.key}>
          <Td>
            {line.description}
            <p className="text-xs text-secondary">{costTypeLabels[line.type]}</p>
          </Td>
          <Td numeric className="w-24">
            {formatQuantity(line.quantity, line.unit)}
          </Td>
          <Td numeric className={priceInputOf ? 'w-40' : 'w-0'}>
            {priceInputOf?.(line) ?? formatUnitPrice(line, currency)}
          </Td>
          <Td numeric className={line.unitPrice === null ? 'w-28 text-orange' : 'w-28'}>
            {formatMoney(amountOf(line), currency)}
          </Td>
        </tr>
      ))}
    </Table>
  );
}
