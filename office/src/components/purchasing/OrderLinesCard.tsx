import { MAX_LINES } from '@triplicate/domain/limits';
import { perSchema } from '@triplicate/domain/lists/entries';
import {
  HOW_TO_SPLIT,
  listedLine,
  unlistedLine,
  type NewOrder,
} from '@triplicate/domain/purchasing/new-order';
import { amountOf } from '@triplicate/domain/purchasing/totals';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input, Select } from '@/components/Fields';
import { MaterialSearch } from '@/components/lists/MaterialSearch';
import { Notice } from '@/components/Notice';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { useFormats } from '@/hooks/useFormats';

type OrderForm = UseFormReturn<NewOrder>;

function LineRow({ form, index, onRemove }: { form: OrderForm; index: number; onRemove(): void }) {
  const formats = useFormats();
  const line = useWatch({ control: form.control, name: `lines.${index}` });
  const errors = form.formState.errors.lines?.[index];
  const listed = line.materialId !== null;

  function input(label: string, name: 'name' | 'qty' | 'unit' | 'unitPrice' | 'per') {
    return {
      ...form.register(`lines.${index}.${name}`, { valueAsNumber: name === 'per' }),
      label: `${label} of line ${index + 1}`,
      hideLabel: true,
      error: errors?.[name]?.message,
    };
  }

  return (
    <tr className="[&>td]:!pr-0">
      <Td>
        {listed ? line.name : <Input className="min-w-36" {...input('Description', 'name')} />}
        <p className="text-xs text-secondary">{line.code}</p>
      </Td>
      <Td>
        <Input className="w-20 xl:w-28" inputMode="decimal" {...input('Quantity', 'qty')} />
      </Td>
      <Td>{listed ? line.unit : <Input className="w-20 xl:w-24" {...input('Unit', 'unit')} />}</Td>
      <Td>
        <Input className="w-24 xl:w-28" inputMode="decimal" {...input('Price', 'unitPrice')} />
      </Td>
      <Td>
        <Select className="w-24" {...input('Units per price', 'per')}>
          {[...perSchema.values].map((per) => (
            <option key={per}>{per}</option>
          ))}
        </Select>
      </Td>
      <Td numeric>{formats.money(amountOf(line))}</Td>
      <Td className="w-16">
        <IconButton icon={IoTrashOutline} label={`Remove line ${index + 1}`} onClick={onRemove} />
      </Td>
    </tr>
  );
}

export function OrderLinesCard({ form }: { form: OrderForm }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { projectId, requestId } = form.getValues();
  const { errors } = form.formState;
  const problem = errors.lines?.root?.message ?? errors.lines?.message;
  const focusOn = (name: string) => ({ focusName: `lines.${fields.length}.${name}` });

  return (
    <Card title="Materials">
      {requestId && <p className="text-secondary">{HOW_TO_SPLIT}</p>}
      {fields.length > 0 && (
        <Table
          label="Lines"
          head={
            <>
              <Th className="w-full">Description</Th>
              <Th>Quantity</Th>
              <Th>Unit</Th>
              <Th>Price</Th>
              <Th>Per</Th>
              <Th numeric className="!pr-0">
                Amount
              </Th>
              <HiddenTh label="Remove" />
            </>
          }
        >
          {fields.map((line, index) => (
            <LineRow key={line.id} form={form} index={index} onRemove={() => remove(index)} />
          ))}
        </Table>
      )}
      {problem && <Notice tone="red" title={problem} />}
      {fields.length < MAX_LINES && (
        <div className="grid items-end gap-3 sm:grid-cols-[1fr_auto]">
          <MaterialSearch
            projectId={projectId}
            onPick={(material) => append(listedLine(material), focusOn('qty'))}
          />
          <Button
            variant="outline"
            icon={IoCreateOutline}
            onClick={() => append(unlistedLine(''), focusOn('name'))}
          >
            Add something not listed
          </Button>
        </div>
      )}
    </Card>
  );
}
