import { snapshotOf, type Signature } from '../signatures/signature.ts';
import type { Field } from '../templates/template.ts';
import { problemWith, questionsOf, tidyAnswers } from './answer-rules.ts';
import {
  answersSchema,
  crewOf,
  NO_ANSWER,
  signatureOf,
  signaturesIn,
  signaturesOf,
  type Answer,
  type Answers,
} from './answers.ts';

/** No signature covers another, nor who is on a sign-on, so a latecomer invalidates nothing. */
function signedFieldsOf(fields: Field[]): Field[] {
  return questionsOf(fields).filter(({ kind }) => kind !== 'signature' && kind !== 'crewSignOn');
}

/** What a signature on a form covers. It is the same before and after the form is submitted. */
export function signedAnswersOf(fields: Field[], answers: Answers): Answers {
  return tidyAnswers(signedFieldsOf(fields), answersSchema.parse(answers));
}

/** Signing waits for this, since the correction that a submit asks for would undo the signatures. */
export function isReadyToSign(fields: Field[], answers: Answers): boolean {
  return signedFieldsOf(fields).every((field) => !problemWith(field, answers[field.key]));
}

/** The signatures that were made on other answers than these. */
export function staleSignatures(fields: Field[], answers: Answers): Signature[] {
  const signatures = signaturesOf(answers);
  if (signatures.length === 0) return [];

  const snapshot = snapshotOf(signedAnswersOf(fields, answers));
  return signatures.filter((signature) => signature.snapshot !== snapshot);
}

/** A crew stays on its sign-on, to sign again. */
export function withoutStaleSignatures(fields: Field[], answers: Answers): Answers {
  const stale = new Set<Signature | null>(staleSignatures(fields, answers));

  function unsign(answer: Answer): Answer {
    if (!signaturesIn(answer).some((signature) => stale.has(signature))) return answer;
    if (signatureOf(answer)) return NO_ANSWER;

    return crewOf(answer).map((member) =>
      stale.has(member.signature) ? { ...member, signature: null } : member,
    );
  }

  return Object.fromEntries(Object.entries(answers).map(([key, answer]) => [key, unsign(answer)]));
}
