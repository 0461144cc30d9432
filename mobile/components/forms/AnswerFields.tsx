import type { Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import type { useAnswers } from '@/hooks/useAnswers';
import { AnswerInput } from './AnswerInput';

interface Props {
  form: Form;
  template: Template;
  answers: ReturnType<typeof useAnswers>;
  saveDraft(): void;
}

export function AnswerFields({ form, template, answers, saveDraft }: Props) {
  return template.fields.map((field) => (
    <AnswerInput
      key={field.key}
      formId={form.id}
      field={field}
      control={answers.control}
      saveDraft={saveDraft}
    />
  ));
}
