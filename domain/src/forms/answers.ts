import * as z from 'zod';
import { MAX_LINES } from '../limits.ts';
import { mediaKeysOfPhotos, photosSchema, type Photo } from '../media/photo.ts';
import { signatureSchema, type Signature } from '../signatures/signature.ts';
import type { Field } from '../templates/template.ts';
import type { CalendarDate } from '../values/dates.ts';
import { longText, shortText, storable } from '../values/text.ts';

const SUMMARY_LENGTH = 120;

/** An employee or a material, with the name that it had when it was picked. */
export const pickedSchema = z.object({ id: z.uuid(), name: longText });
export type Picked = z.infer<typeof pickedSchema>;

const cellSchema = z.union([longText, z.boolean(), z.array(longText), pickedSchema]);
export type Cell = z.infer<typeof cellSchema>;

const rowSchema = z.object({ id: z.uuid(), cells: z.record(shortText, cellSchema) });
export type AnswerRow = z.infer<typeof rowSchema>;

const signOnSchema = z.object({ employee: pickedSchema, signature: signatureSchema.nullable() });
export type SignOn = z.infer<typeof signOnSchema>;

/** No two shapes are alike, so an answer can be read without its template. */
const answerSchema = z.union([
  cellSchema,
  photosSchema,
  signatureSchema,
  z.array(rowSchema).max(MAX_LINES),
  z.array(signOnSchema).max(MAX_LINES),
]);
export type Answer = z.infer<typeof answerSchema>;

/** A draft's answers by field key: whatever has been typed so far. */
export const answersSchema = z.record(shortText, answerSchema);
export type Answers = z.infer<typeof answersSchema>;

/** What a field of any kind holds until it is filled in. */
export const NO_ANSWER = '';

export function textOf(answer: Answer | undefined): string {
  return typeof answer === 'string' ? answer : '';
}

export function pickedOf(answer: Answer | undefined): Picked | null {
  return typeof answer === 'object' && 'name' in answer ? answer : null;
}

export function signatureOf(answer: Answer | undefined): Signature | null {
  return typeof answer === 'object' && 'signedAt' in answer ? answer : null;
}

function itemsOf(answer: Answer | undefined): (string | Photo | AnswerRow | SignOn)[] {
  return Array.isArray(answer) ? answer : [];
}

export function choicesOf(answer: Answer | undefined): string[] {
  return itemsOf(answer).filter((item) => typeof item === 'string');
}

export function photosOf(answer: Answer | undefined): Photo[] {
  return itemsOf(answer).filter((item) => typeof item === 'object' && 'takenAt' in item);
}

export function rowsOf(answer: Answer | undefined): AnswerRow[] {
  return itemsOf(answer).filter((item) => typeof item === 'object' && 'cells' in item);
}

export function crewOf(answer: Answer | undefined): SignOn[] {
  return itemsOf(answer).filter((item) => typeof item === 'object' && 'employee' in item);
}

/** The signatures of a signature field or a crew sign-on. */
export function signaturesIn(answer: Answer | undefined): Signature[] {
  const signature = signatureOf(answer);
  return signature ? [signature] : crewOf(answer).flatMap((member) => member.signature ?? []);
}

export function signaturesOf(answers: Answers): Signature[] {
  return Object.values(answers).flatMap(signaturesIn);
}

export function mediaKeysOf(answers: Answers): string[] {
  return [
    ...mediaKeysOfPhotos(Object.values(answers).flatMap(photosOf)),
    ...signaturesOf(answers).map(({ id }) => id),
  ];
}

export function isBlankRow({ cells }: AnswerRow): boolean {
  return Object.values(cells).every(isBlank);
}

export function isBlank(answer: Answer | undefined): boolean {
  if (typeof answer === 'string') return answer.trim() === '';
  if (Array.isArray(answer)) return rowsOf(answer).filter(isBlankRow).length === answer.length;
  return !answer;
}

/** A form that opens with a date is about that day. */
export function dayFieldOf([first]: Field[]): Field | null {
  return first?.kind === 'date' ? first : null;
}

export function startingAnswers(fields: Field[], today: CalendarDate): Answers {
  const dayField = dayFieldOf(fields);
  return dayField ? { [dayField.key]: today } : {};
}

/** The line that stands for a form in lists: the start of its first written answer. */
export function summaryOf(fields: Field[], answers: Answers): string {
  const written = fields.find(
    ({ kind, key }) => (kind === 'text' || kind === 'shortText') && !isBlank(answers[key]),
  );
  if (!written) return '';

  return storable(
    textOf(answers[written.key]).trim().replace(/\s+/g, ' ').slice(0, SUMMARY_LENGTH),
  );
}
