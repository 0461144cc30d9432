import * as z from 'zod';
import type { Column, Field } from '../templates/template.ts';
import { builtOnce } from '../values/built-once.ts';
import { calendarDateSchema } from '../values/dates.ts';
import { decimalSchema, moneySchema } from '../values/decimal.ts';
import { longText, shortText } from '../values/text.ts';
import { clockTimeSchema } from '../values/times.ts';
import {
  crewOf,
  isBlank,
  isBlankRow,
  NO_ANSWER,
  photosOf,
  pickedSchema,
  rowsOf,
  signatureOf,
  type Answer,
  type AnswerRow,
  type Answers,
  type Cell,
  type SignOn,
} from './answers.ts';

const numberSchema = decimalSchema({ decimals: 4 });
const trimmedText = longText.trim();

// Building a schema takes far longer than parsing with it.
const optionSchema = builtOnce((options: string[]) => z.enum(options, 'Pick one of the options'));

const optionsSchema = builtOnce((options: string[]) =>
  z
    .array(optionSchema(options))
    .overwrite((chosen) => options.filter((option) => chosen.includes(option))),
);

function cellSchemaOf(kind: Column['kind'], options: string[]): z.ZodType<Cell> {
  switch (kind) {
    case 'shortText':
      return shortText;
    case 'text':
      return trimmedText;
    case 'number':
      return numberSchema;
    case 'currency':
      return moneySchema;
    case 'date':
      return calendarDateSchema;
    case 'time':
      return clockTimeSchema;
    case 'checkbox':
      return z.boolean();
    case 'choice':
      return optionSchema(options);
    case 'multipleChoice':
      return optionsSchema(options);
    case 'employee':
    case 'material':
      return pickedSchema;
  }
}

/** A row that was added and left empty is dropped, so nothing in it is missing. */
export function problemInRow(row: AnswerRow, column: Column): string | undefined {
  return isBlankRow(row) ? undefined : problemWith(column, row.cells[column.key]);
}

function problemWithRows(columns: Column[], rows: AnswerRow[]): string | undefined {
  for (const [index, row] of rows.entries()) {
    const problem = columns.map((column) => problemInRow(row, column)).find(Boolean);
    if (problem) return `Row ${index + 1}: ${problem}`;
  }
  return undefined;
}

function problemWithCrew(crew: SignOn[]): string | undefined {
  const employeeIds = new Set(crew.map(({ employee }) => employee.id));
  if (employeeIds.size < crew.length) return 'List each employee once';

  const unsigned = crew.find(({ signature }) => !signature);
  return unsigned && `Have ${unsigned.employee.name} sign, or take them off the list`;
}

/** Why this answer can't be submitted, in the words shown beside its field. */
export function problemWith(field: Field | Column, answer: Answer | undefined): string | undefined {
  if (isBlank(answer)) return field.required ? `${field.label} is required` : undefined;

  const wrongKind = `${field.label} holds the wrong kind of answer`;
  switch (field.kind) {
    case 'heading':
      return wrongKind;
    case 'photo':
      return photosOf(answer).length > 0 ? undefined : wrongKind;
    case 'signature':
      return signatureOf(answer) ? undefined : wrongKind;
    case 'crewSignOn':
      return crewOf(answer).length > 0 ? problemWithCrew(crewOf(answer)) : wrongKind;
    case 'rows':
      return rowsOf(answer).length > 0 ? problemWithRows(field.columns, rowsOf(answer)) : wrongKind;
    default:
      return cellSchemaOf(field.kind, field.options).safeParse(answer).error?.issues[0]?.message;
  }
}

/** The fields that take an answer. */
export function questionsOf(fields: Field[]): Field[] {
  return fields.filter(({ kind }) => kind !== 'heading');
}

function tidyRow(columns: Column[], { id, cells }: AnswerRow): AnswerRow {
  const tidied = columns.flatMap(({ key, kind, options }) => {
    const cell = cells[key] ?? NO_ANSWER;
    return isBlank(cell) ? [] : [[key, cellSchemaOf(kind, options).safeParse(cell).data ?? cell]];
  });
  return { id, cells: Object.fromEntries(tidied) };
}

function tidyAnswer(field: Field, answer: Answer): Answer {
  switch (field.kind) {
    case 'heading':
    case 'photo':
    case 'signature':
    case 'crewSignOn':
      return answer;
    case 'rows':
      return rowsOf(answer)
        .filter((row) => !isBlankRow(row))
        .map((row) => tidyRow(field.columns, row));
    default:
      return cellSchemaOf(field.kind, field.options).safeParse(answer).data ?? answer;
  }
}

/**
 * The answers as a submitted form stores them: "7,5" becomes "7.5", and blanks go, as do answers
 * that no field asked for. What can't be read stays as typed. Tidying twice changes nothing.
 */
export function tidyAnswers(fields: Field[], answers: Answers): Answers {
  const tidied = questionsOf(fields).flatMap((field) => {
    const answer = answers[field.key] ?? NO_ANSWER;
    return isBlank(answer) ? [] : [[field.key, tidyAnswer(field, answer)]];
  });
  return Object.fromEntries(tidied);
}
