import { useFieldArray, useFormState } from 'react-hook-form';
import { DateField } from '@/components/fields/DateField';
import { DictatedField } from '@/components/fields/DictatedField';
import { LineCard } from '@/components/LineCard';
import { useFormInput } from '@/hooks/useFormInput';
import type { RequestControl } from '@/hooks/useRequestEditor';
import { confirmRemovingLine } from '@/store/questions';
import { GoodsFields } from './GoodsFields';
import { LinesField } from './LinesField';

interface LineProps {
  control: RequestControl;
  index: number;
  listed: boolean;
  onRemove(): void;
}

function RequestLineCard({ control, index, listed, onRemove }: LineProps) {
  const name = useFormInput(control, `lines.${index}.name`);
  const unit = useFormInput(control, `lines.${index}.unit`);
  const qty = useFormInput(control, `lines.${index}.qty`);

  const title = name.value || 'Something not listed';

  async function remove() {
    if (await confirmRemovingLine(title, listed ? [qty.value] : [name.value, qty.value])) {
      onRemove();
    }
  }

  return (
    <LineCard
      title={title}
      summary={qty.value ? `${qty.value} ${unit.value}` : 'No quantity yet'}
      invalid={Boolean(name.error ?? qty.error)}
      onRemove={remove}
    >
      <GoodsFields listed={listed} name={name} unit={unit} qty={qty} />
    </LineCard>
  );
}

export function RequestLines({
  projectId,
  control,
}: {
  projectId: string;
  control: RequestControl;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });

  return (
    <LinesField
      projectId={projectId}
      errors={errors}
      onPick={({ id, name, unit }) => append({ materialId: id, name, unit, qty: '' })}
      onUnlisted={(name) => append({ materialId: null, name, unit: '', qty: '' })}
    >
      {fields.map((line, index) => (
        <RequestLineCard
          key={line.id}
          control={control}
          index={index}
          listed={line.materialId !== null}
          onRemove={() => remove(index)}
        />
      ))}
    </LinesField>
  );
}

export function RequestDetails({ control }: { control: RequestControl }) {
  const neededBy = useFormInput(control, 'neededBy');
  const note = useFormInput(control, 'note');

  return (
    <>
      <DateField {...neededBy} required label="Needed by" />
      <DictatedField
        {...note}
        multiline
        label="Note"
        placeholder="Where it goes, or what will do instead"
      />
    </>
  );
}
