import type { Signature } from '../signatures/signature.ts';
import type { Field } from '../templates/template.ts';
import { builtOnce } from '../values/built-once.ts';
import { problemWith, questionsOf, tidyAnswers } from './answer-rules.ts';
import { answersSchema, signaturesIn, type Answer } from './answers.ts';
import { staleSignatures } from './signed-answers.ts';

function problemWithSignatures(answer: Answer | undefined, stale: Signature[]): string | undefined {
  const signature = signaturesIn(answer).find((held) => stale.includes(held));
  return (
    signature &&
    `The answers changed after ${signature.signerName} signed. Remove that signature and sign again.`
  );
}

/** What a form must hold to be submitted. It gives the answers tidied. */
export const completeAnswersSchema = builtOnce((fields: Field[]) =>
  answersSchema.transform((answers, context) => {
    const stale = staleSignatures(fields, answers);

    for (const field of questionsOf(fields)) {
      const answer = answers[field.key];
      const message = problemWith(field, answer) ?? problemWithSignatures(answer, stale);
      if (message) context.addIssue({ code: 'custom', path: [field.key], message });
    }

    return tidyAnswers(fields, answers);
  }),
);
