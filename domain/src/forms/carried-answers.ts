import type { Column, Field } from '../templates/template.ts';
import { problemWith, questionsOf } from './answer-rules.ts';
import {
  choicesOf,
  crewOf,
  dayFieldOf,
  isBlank,
  NO_ANSWER,
  rowsOf,
  type Answer,
  type AnswerRow,
  type Answers,
} from './answers.ts';

/** Whether nothing has been filled in since the form was started. */
export function isFresh(fields: Field[], answers: Answers): boolean {
  return fields.every((field) => field === dayFieldOf(fields) || isBlank(answers[field.key]));
}

function carriedRow(columns: Column[], { id, cells }: AnswerRow): AnswerRow {
  const carried = columns.map((column) => [column.key, carriedAnswer(column, cells[column.key])]);
  return { id, cells: Object.fromEntries(carried) };
}

function carriedAnswer(field: Field | Column, answer: Answer = NO_ANSWER): Answer {
  switch (field.kind) {
    case 'date':
    case 'photo':
    case 'signature':
    case 'heading':
      return NO_ANSWER;
    case 'crewSignOn':
      return crewOf(answer).map(({ employee }) => ({ employee, signature: null }));
    case 'rows':
      return rowsOf(answer).map((row) => carriedRow(field.columns, row));
    case 'multipleChoice':
      return choicesOf(answer).filter((choice) => field.options.includes(choice));
    case 'shortText':
    case 'text':
    case 'number':
    case 'currency':
    case 'time':
    case 'checkbox':
    case 'choice':
    case 'employee':
    case 'material':
      return problemWith(field, answer) ? NO_ANSWER : answer;
  }
}

/**
 * What a new form may take from an earlier one: never dates, photos or signatures, nor an answer
 * that no longer fits because the template has changed since.
 */
export function carriedAnswers(fields: Field[], earlier: Answers): Answers {
  const carried = questionsOf(fields).flatMap((field) => {
    const answer = carriedAnswer(field, earlier[field.key]);
    return isBlank(answer) ? [] : [[field.key, answer]];
  });
  return Object.fromEntries(carried);
}
