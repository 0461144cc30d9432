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
import { problemWithCrewHours } from './crew-rows.ts';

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

interface Reading<Value> {
  /** As a submitted form stores it. What can't be read stays as typed. */
  tidied: Value;
  /** Why it can't be submitted, in the words shown beside its field. */
  problem: string | undefined;
}

function readCell<Typed>(
  kind: Column['kind'],
  options: string[],
  typed: Typed,
): Reading<Cell | Typed> {
  const { data, error } = cellSchemaOf(kind, options).safeParse(typed);
  return { tidied: data ?? typed, problem: error?.issues[0]?.message };
}

/** A row that was added and left empty is dropped, so nothing in it is missing. */
export function problemInRow(row: AnswerRow, column: Column): string | undefined {
  if (isBlankRow(row)) return undefined;
  return problemWith(column, row.cells[column.key]) ?? problemWithCrewHours(row, column);
}

function problemWithRows(columns: Column[], rows: AnswerRow[]): string | undefined {
  for (const [index, row] of rows.entries()) {
    const problem = columns.map((column) => problemInRow(row, column)).find(Boolean);
    if (problem) return `Row ${index + 1}: ${problem}`;
  }
  return undefined;
}

function tidyRow(columns: Column[], { id, cells }: AnswerRow): AnswerRow {
  const tidied = columns.flatMap(({ key, kind, options }) =>
    isBlank(cells[key]) ? [] : [[key, readCell(kind, options, cells[key]).tidied]],
  );
  return { id, cells: Object.fromEntries(tidied) };
}

function readRows(columns: Column[], rows: AnswerRow[]): Reading<AnswerRow[]> {
  return {
    tidied: rows.filter((row) => !isBlankRow(row)).map((row) => tidyRow(columns, row)),
    problem: problemWithRows(columns, rows),
  };
}

function problemWithCrew(crew: SignOn[]): string | undefined {
  const employeeIds = new Set(crew.map(({ employee }) => employee.id));
  if (employeeIds.size < crew.length) return 'List each employee once';

  const unsigned = crew.find(({ signature }) => !signature);
  return unsigned && `Have ${unsigned.employee.name} sign, or take them off the list`;
}

function readAnswer(field: Field | Column, answer: Answer): Reading<Answer> {
  const asTyped = (problem: string | undefined) => ({ tidied: answer, problem });
  if (isBlank(answer)) return asTyped(field.required ? `${field.label} is required` : undefined);

  const wrongKind = `${field.label} holds the wrong kind of answer`;
  switch (field.kind) {
    case 'heading':
      return asTyped(wrongKind);
    case 'photo':
      return asTyped(photosOf(answer).length > 0 ? undefined : wrongKind);
    case 'signature':
      return asTyped(signatureOf(answer) ? undefined : wrongKind);
    case 'crewSignOn':
      return asTyped(crewOf(answer).length > 0 ? problemWithCrew(crewOf(answer)) : wrongKind);
    case 'rows':
      return rowsOf(answer).length > 0
        ? readRows(field.columns, rowsOf(answer))
        : asTyped(wrongKind);
    default:
      return readCell(field.kind, field.options, answer);
  }
}

export function problemWith(field: Field | Column, answer: Answer = NO_ANSWER): string | undefined {
  return readAnswer(field, answer).problem;
}

/** The fields that take an answer. */
export function questionsOf(fields: Field[]): Field[] {
  return fields.filter(({ kind }) => kind !== 'heading');
}

/**
 * The answers as a submitted form stores them, and what is wrong with them by field. "7,5" becomes
 * "7.5", and blanks go, as do answers that no field asked for. Tidying twice changes nothing.
 */
export function readAnswers(fields: Field[], answers: Answers) {
  const entries: [string, Answer][] = [];
  const problems = new Map<string, string>();

  for (const field of questionsOf(fields)) {
    const answer = answers[field.key] ?? NO_ANSWER;
    const { tidied, problem } = readAnswer(field, answer);

    if (!isBlank(answer)) entries.push([field.key, tidied]);
    if (problem) problems.set(field.key, problem);
  }

  return { tidied: Object.fromEntries(entries), problems };
}

export function tidyAnswers(fields: Field[], answers: Answers): Answers {
  return readAnswers(fields, answers).tidied;
}
