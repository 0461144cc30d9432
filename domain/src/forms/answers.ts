import * as z from 'zod';
import { mediaKeysOfPhotos, photosSchema, type Photo } from '../media/photo.ts';
import type { Field } from '../templates/template.ts';
import { calendarDateSchema, formatDate, type CalendarDate } from '../values/dates.ts';
import { decimalSchema } from '../values/decimal.ts';
import { longText, shortText, storable } from '../values/text.ts';

const SUMMARY_LENGTH = 120;

const answerSchema = z.union([longText, photosSchema]);
export type Answer = z.infer<typeof answerSchema>;

/** A draft's answers by field key: whatever has been typed so far. */
export const answersSchema = z.record(shortText, answerSchema);
export type Answers = z.infer<typeof answersSchema>;

export function textOf(answer: Answer | undefined): string {
  return typeof answer === 'string' ? answer : '';
}

export function photosOf(answer: Answer | undefined): Photo[] {
  return Array.isArray(answer) ? answer : [];
}

export function mediaKeysOf(answers: Answers): string[] {
  return mediaKeysOfPhotos(Object.values(answers).flatMap(photosOf));
}

export function isBlank(answer: Answer | undefined): boolean {
  return textOf(answer).trim() === '' && photosOf(answer).length === 0;
}

const numberSchema = decimalSchema({ decimals: 4 });

function schemaOf(field: Field): z.ZodType<Answer> {
  switch (field.kind) {
    case 'text':
      return longText;
    case 'number':
      return numberSchema;
    case 'date':
      return calendarDateSchema;
    case 'choice':
      return z.enum(field.options, 'Pick one of the options');
    case 'photo':
      return photosSchema;
  }
}

/** What a form must hold to be submitted. It drops blanks, and answers that no field asked for. */
export function completeAnswersSchema(fields: Field[]) {
  return answersSchema.transform((answers, context) => {
    const complete: Answers = {};

    for (const field of fields) {
      const complain = (message: string) =>
        context.addIssue({ code: 'custom', path: [field.key], message });

      if (isBlank(answers[field.key])) {
        if (field.required) complain(`${field.label} is required`);
        continue;
      }

      const parsed = schemaOf(field).safeParse(answers[field.key]);
      if (parsed.success) complete[field.key] = parsed.data;
      else parsed.error.issues.forEach((issue) => complain(issue.message));
    }

    return complete;
  });
}

/** A form that opens with a date starts on today. */
export function startingAnswers(fields: Field[], today: CalendarDate): Answers {
  const [first] = fields;
  return first?.kind === 'date' ? { [first.key]: today } : {};
}

export function blankAnswerOf(field: Field): Answer {
  return field.kind === 'photo' ? [] : '';
}

/** An answer as a person reads it. */
export function printedAnswer(field: Field, answer: Answer | undefined): string {
  if (isBlank(answer)) return 'Not answered';
  return field.kind === 'date' ? formatDate(textOf(answer)) : textOf(answer);
}

/** The line that stands for a form in lists: the start of its first written answer. */
export function summaryOf(fields: Field[], answers: Answers): string {
  const written = fields.find((field) => field.kind === 'text' && !isBlank(answers[field.key]));
  if (!written) return '';

  return storable(
    textOf(answers[written.key]).trim().replace(/\s+/g, ' ').slice(0, SUMMARY_LENGTH),
  );
}
