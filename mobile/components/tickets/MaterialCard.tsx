import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { costTypeLabels } from '@triplicate/domain/tickets/costs';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { LineCard } from '@/components/LineCard';
import { SideBySide } from '@/components/SideBySide';
import { useViewer } from '@/context/ViewerContext';
import { useFormInput } from '@/hooks/useFormInput';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { usePrintedCost } from '@/hooks/useTickets';
import { confirmRemovingLine } from '@/store/questions';

const { material: MATERIAL, equipment: EQUIPMENT } = costTypeLabels;

interface Props {
  form: TicketForm;
  index: number;
  onRemove(): void;
}

export function ListedCard({ form, index, onRemove }: Props) {
  const { currency } = useViewer().company;
  const line = useWatch({ control: form.control, name: `materials.${index}` });
  const quantity = useFormInput(form.control, `materials.${index}.quantity`);
  const cost = usePrintedCost({ materials: [line] });

  const summary = line.unitPrice === null ? cost : `${cost} at ${formatUnitPrice(line, currency)}`;

  async function remove() {
    if (await confirmRemovingLine(line.name, [line.quantity])) onRemove();
  }

  return (
    <LineCard
      title={line.name}
      summary={summary}
      invalid={Boolean(quantity.error)}
      onRemove={remove}
    >
      <NumberField
        label={line.unit ? `Quantity (${line.unit})` : 'Quantity'}
        required
        {...quantity}
      />
    </LineCard>
  );
}

export function UnlistedCard({ form, index, onRemove }: Props) {
  const name = useFormInput(form.control, `materials.${index}.name`);
  const quantity = useFormInput(form.control, `materials.${index}.quantity`);
  const unit = useFormInput(form.control, `materials.${index}.unit`);
  const equipment = useFormInput(form.control, `materials.${index}.equipment`);

  const title = name.value || 'Something not listed';

  async function remove() {
    if (await confirmRemovingLine(title, [name.value, quantity.value])) onRemove();
  }

  return (
    <LineCard
      title={title}
      summary="The office will price it"
      invalid={Boolean(name.error ?? quantity.error)}
      onRemove={remove}
    >
      <TextField label="Item" required {...name} />
      <SideBySide>
        <NumberField label="Quantity" required {...quantity} />
        <TextField
          label="Unit"
          placeholder="ea, ft, box"
          autoCapitalize="none"
          autoCorrect={false}
          {...unit}
        />
      </SideBySide>
      <ChoiceField
        label="Type"
        options={[MATERIAL, EQUIPMENT]}
        value={equipment.value ? EQUIPMENT : MATERIAL}
        onChange={(type) => type && equipment.onChange(type === EQUIPMENT)}
      />
    </LineCard>
  );
}
