import { perSchema } from '@triplicate/domain/lists/entries';
import { listedLine, unlistedLine } from '@triplicate/domain/purchasing/new-order';
import { amountOf } from '@triplicate/domain/purchasing/totals';
import { formatMoney } from '@triplicate/domain/values/money';
import { useFieldArray, useFormState } from 'react-hook-form';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { NumberField } from '@/components/fields/NumberField';
import { LineCard } from '@/components/LineCard';
import { useViewer } from '@/context/ViewerContext';
import { useFormInput } from '@/hooks/useFormInput';
import type { OrderControl } from '@/hooks/useOrderEditor';
import { GoodsFields } from './GoodsFields';
import { LinesField } from './LinesField';

const PER_OPTIONS = [...perSchema.values].map(String);

interface LineProps {
  control: OrderControl;
  index: number;
  listed: boolean;
  startsFolded: boolean;
  onRemove(): void;
}

function OrderLineCard({ control, index, listed, startsFolded, onRemove }: LineProps) {
  const { currency } = useViewer().company;
  const name = useFormInput(control, `lines.${index}.name`);
  const unit = useFormInput(control, `lines.${index}.unit`);
  const qty = useFormInput(control, `lines.${index}.qty`);
  const price = useFormInput(control, `lines.${index}.unitPrice`);
  const per = useFormInput(control, `lines.${index}.per`);

  const amount = formatMoney(
    amountOf({ qty: qty.value, unitPrice: price.value, per: per.value }),
    currency,
  );

  return (
    <LineCard
      title={name.value || 'Something not listed'}
      summary={qty.value ? `${qty.value} ${unit.value} · ${amount}` : 'No quantity yet'}
      startsFolded={startsFolded}
      invalid={Boolean(name.error ?? qty.error ?? price.error)}
      onRemove={onRemove}
    >
      <GoodsFields listed={listed} name={name} unit={unit} qty={qty}>
        <NumberField {...price} required label="Price" />
      </GoodsFields>
      <ChoiceField
        label="Price is per"
        options={PER_OPTIONS}
        value={String(per.value)}
        onChange={(picked) => picked && per.onChange(Number(picked))}
      />
    </LineCard>
  );
}

export function OrderLines({ projectId, control }: { projectId: string; control: OrderControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });

  return (
    <LinesField
      projectId={projectId}
      errors={errors}
      onPick={(material) => append(listedLine(material))}
      onUnlisted={(name) => append(unlistedLine(name))}
    >
      {fields.map((line, index) => (
        <OrderLineCard
          key={line.id}
          control={control}
          index={index}
          listed={line.materialId !== null}
          startsFolded={amountOf(line) !== null}
          onRemove={() => remove(index)}
        />
      ))}
    </LinesField>
  );
}
