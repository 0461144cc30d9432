import { isFresh } from '@triplicate/domain/forms/carried-answers';
import type { Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import type { OpenAnswers } from '@/hooks/useAnswers';
import { useSignedAnswers } from '@/hooks/useSignedAnswers';
import { AnswerInput } from './AnswerInput';
import { StartFromLast } from './StartFromLast';

interface Props {
  form: Form;
  template: Template;
  answers: OpenAnswers;
  saveDraft(): void;
}

export function AnswerFields({ form, template: { fields }, answers, saveDraft }: Props) {
  const signed = useSignedAnswers(fields, answers);

  return (
    <>
      {isFresh(fields, form.values) && (
        <StartFromLast form={form} fields={fields} answers={answers} />
      )}
      {fields.map((field) => (
        <AnswerInput
          key={field.key}
          form={form}
          field={field}
          fields={fields}
          control={answers.control}
          signed={signed}
          saveDraft={saveDraft}
        />
      ))}
    </>
  );
}
