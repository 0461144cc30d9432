import { zodResolver } from '@hookform/resolvers/zod';
import { NO_ANSWER, type Answers } from '@triplicate/domain/forms/answers';
import { completeAnswersSchema } from '@triplicate/domain/forms/complete-answers';
import type { Field } from '@triplicate/domain/templates/template';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type OpenAnswers = UseFormReturn<Answers>;

/** The answers in an open editor. */
export function useAnswers(fields: Field[], saved: Answers): OpenAnswers {
  const blanks = Object.fromEntries(fields.map((field) => [field.key, NO_ANSWER]));

  return useForm<Answers>({
    defaultValues: { ...blanks, ...saved },
    resolver: zodResolver(completeAnswersSchema(fields)),
  });
}
