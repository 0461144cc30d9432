import {
  crewOf,
  NO_ANSWER,
  photosOf,
  rowsOf,
  signatureOf,
  type Answer,
  type Answers,
} from '@triplicate/domain/forms/answers';
import { takesCrewHours } from '@triplicate/domain/forms/crew-rows';
import type { Form } from '@triplicate/domain/forms/form';
import type { Field } from '@triplicate/domain/templates/template';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoField } from '@/components/fields/PhotoField';
import { Text } from '@/components/Text';
import type { SignedAnswers } from '@/hooks/useSignedAnswers';
import { CellInput } from './CellInput';
import { CrewSignOnField } from './CrewSignOnField';
import { FillFromTimecard } from './FillFromTimecard';
import { RowsField } from './RowsField';
import { SignatureField } from './SignatureField';

interface Props {
  form: Form;
  field: Field;
  /** All of the template's. */
  fields: Field[];
  control: Control<Answers>;
  signed: SignedAnswers;
  saveDraft(): void;
}

/** One field of the editor. It follows only its own answer, so typing re-renders no other field. */
export function AnswerInput({ form, field, fields, control, signed, saveDraft }: Props) {
  const { projectId } = form;
  const { key, kind, label, required } = field;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: key });
  const input = { label, required, error: fieldState.error?.message, onChange };

  /** A signer may have left by the next autosave. */
  function changeAndSave(answer: Answer | null) {
    onChange(answer ?? NO_ANSWER);
    saveDraft();
  }

  switch (kind) {
    case 'heading':
      return (
        <View className="mt-2 border-b border-divider pb-2">
          <Text role="heading" variant="heading">
            {label}
          </Text>
        </View>
      );
    case 'photo':
      return (
        <PhotoField
          {...input}
          place={`${form.id} ${key}`}
          saveDraft={saveDraft}
          value={photosOf(value)}
        />
      );
    case 'signature':
      return (
        <SignatureField
          {...input}
          signed={signed}
          value={signatureOf(value)}
          onChange={changeAndSave}
        />
      );
    case 'crewSignOn':
      return (
        <CrewSignOnField
          {...input}
          projectId={projectId}
          signed={signed}
          value={crewOf(value)}
          onChange={changeAndSave}
        />
      );
    case 'rows':
      return (
        <RowsField {...input} projectId={projectId} columns={field.columns} value={rowsOf(value)}>
          {takesCrewHours(field) && (
            <FillFromTimecard
              form={form}
              fields={fields}
              control={control}
              rows={rowsOf(value)}
              onFill={onChange}
            />
          )}
        </RowsField>
      );
    default:
      return (
        <CellInput
          {...input}
          kind={kind}
          options={field.options}
          projectId={projectId}
          value={value}
        />
      );
  }
}
