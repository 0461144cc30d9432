import { photosOf, textOf, type Answers } from '@triplicate/domain/forms/answers';
import type { Field } from '@triplicate/domain/templates/template';
import { useController, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { NumberField } from '@/components/fields/NumberField';
import { PhotoField } from '@/components/fields/PhotoField';
import { TextField } from '@/components/fields/TextField';

interface Props {
  formId: string;
  field: Field;
  control: Control<Answers>;
  saveDraft(): void;
}

export function AnswerInput({ formId, field, control, saveDraft }: Props) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: field.key });
  const input = {
    label: field.label,
    required: field.required,
    error: fieldState.error?.message,
    onChange,
  };

  switch (field.kind) {
    case 'text':
      return <TextField {...input} multiline value={textOf(value)} />;
    case 'number':
      return <NumberField {...input} signed value={textOf(value)} />;
    case 'date':
      return <DateField {...input} value={textOf(value)} />;
    case 'choice':
      return <ChoiceField {...input} options={field.options} value={textOf(value)} />;
    case 'photo':
      return (
        <PhotoField
          {...input}
          place={`${formId} ${field.key}`}
          saveDraft={saveDraft}
          value={photosOf(value)}
        />
      );
  }
}
