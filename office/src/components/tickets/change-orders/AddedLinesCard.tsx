import { ADDED_LINES } from '@triplicate/domain/tickets/change-orders/document';
import { amountOf, costTypeLabels, costTypes } from '@triplicate/domain/tickets/costs';
import { useFieldArray } from 'react-hook-form';
import { IoAdd, IoRemove, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input, Select } from '@/components/Fields';
import type { ChangeOrderDraft } from '@/hooks/useChangeOrderDraft';
import { useFormats } from '@/hooks/useFormats';

const BLANK_LINE = {
  description: '',
  type: 'other',
  quantity: '1',
  unit: 'ea',
  unitPrice: '',
} as const;

interface LineProps {
  draft: ChangeOrderDraft;
  index: number;
  credit: boolean;
  onRemove(): void;
}

function AddedLine({ draft: { form, pricing }, index, credit, onRemove }: LineProps) {
  const formats = useFormats();

  const name = `${credit ? 'Credit' : 'Line'} ${index + 1}`;
  const errors = form.formState.errors.lines?.[index];
  const line = pricing.added[index];

  return (
    <div
      role="group"
      aria-label={name}
      className="space-y-3 rounded-card border border-divider p-4 pt-2"
    >
      <div className="flex items-center gap-2 font-medium">
        <p className={credit ? 'mr-auto text-green' : 'mr-auto text-accent'}>{name}</p>
        <p className="tabular-nums">{line && formats.money(amountOf(line))}</p>
        <IconButton icon={IoTrashOutline} label={`Remove ${name}`} onClick={onRemove} />
      </div>
      <Input
        label="Description"
        required
        error={errors?.description?.message}
        {...form.register(`lines.${index}.description`)}
      />
      <div className="grid grid-cols-2 gap-3 sm:grid-cols-4">
        <Select label="Type" {...form.register(`lines.${index}.type`)}>
          {costTypes.map((type) => (
            <option key={type} value={type}>
              {costTypeLabels[type]}
            </option>
          ))}
        </Select>
        <Input
          label="Quantity"
          required
          inputMode="decimal"
          error={errors?.quantity?.message}
          {...form.register(`lines.${index}.quantity`)}
        />
        <Input
          label="Unit"
          error={errors?.unit?.message}
          {...form.register(`lines.${index}.unit`)}
        />
        <Input
          label="Unit price"
          inputMode="decimal"
          error={errors?.unitPrice?.message}
          {...form.register(`lines.${index}.unitPrice`)}
        />
      </div>
    </div>
  );
}

export function AddedLinesCard({ draft }: { draft: ChangeOrderDraft }) {
  const { fields, append, remove } = useFieldArray({ control: draft.form.control, name: 'lines' });

  return (
    <Card title={ADDED_LINES}>
      {fields.length === 0 && (
        <p className="text-secondary">
          Charge for what no ticket holds, such as a permit, or credit work that was left out.
        </p>
      )}
      {fields.map((field, index) => (
        <AddedLine
          key={field.id}
          draft={draft}
          index={index}
          credit={field.credit}
          onRemove={() => remove(index)}
        />
      ))}
      <div className="flex flex-wrap gap-3">
        <Button
          variant="outline"
          icon={IoAdd}
          onClick={() => append({ ...BLANK_LINE, credit: false })}
        >
          Add line
        </Button>
        <Button
          variant="outline"
          icon={IoRemove}
          onClick={() => append({ ...BLANK_LINE, credit: true })}
        >
          Add credit
        </Button>
      </div>
    </Card>
  );
}
