import * as z from 'zod';
import type { Signature } from '../signatures/signature.ts';
import type { Field } from '../templates/template.ts';
import { builtOnce } from '../values/built-once.ts';
import { readAnswers } from './answer-rules.ts';
import { answersSchema, signaturesIn, type Answer, type Answers } from './answers.ts';
import { staleSignatures } from './signed-answers.ts';

function problemWithSignatures(answer: Answer | undefined, stale: Signature[]): string | undefined {
  const signature = signaturesIn(answer).find((held) => stale.includes(held));
  return (
    signature &&
    `The answers changed after ${signature.signerName} signed. Remove that signature and sign again.`
  );
}

/** What answers that are already parsed must hold to be submitted. It gives them tidied. */
export const completenessSchema = builtOnce((fields: Field[]) =>
  z.custom<Answers>().transform((answers, context) => {
    const stale = staleSignatures(fields, answers);
    const { tidied, problems } = readAnswers(fields, answers);

    for (const { key } of fields) {
      const message = problems.get(key) ?? problemWithSignatures(answers[key], stale);
      if (message) context.addIssue({ code: 'custom', path: [key], message });
    }

    return tidied;
  }),
);

/** The same for answers as they were typed. */
export function completeAnswersSchema(fields: Field[]) {
  return answersSchema.pipe(completenessSchema(fields));
}
