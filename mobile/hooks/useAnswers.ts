import { zodResolver } from '@hookform/resolvers/zod';
import {
  blankAnswerOf,
  completeAnswersSchema,
  type Answers,
} from '@triplicate/domain/forms/answers';
import type { Field } from '@triplicate/domain/templates/template';
import { useForm } from 'react-hook-form';

/** The answers in an open editor. */
export function useAnswers(fields: Field[], saved: Answers) {
  const blanks = Object.fromEntries(fields.map((field) => [field.key, blankAnswerOf(field)]));

  return useForm<Answers>({
    defaultValues: { ...blanks, ...saved },
    resolver: zodResolver(completeAnswersSchema(fields)),
  });
}
