import type { Company } from '../company/company.ts';
import { photoBlocks, signatureBlocks, type Block } from '../documents/document.ts';
import { sectionsOf } from '../templates/sections.ts';
import { fitsInCell, type Column, type Field } from '../templates/template.ts';
import { formatDate } from '../values/dates.ts';
import { readDecimal } from '../values/decimal.ts';
import { formatMoney } from '../values/money.ts';
import { formatTime } from '../values/times.ts';
import { problemWith } from './answer-rules.ts';
import {
  choicesOf,
  isBlank,
  photosOf,
  pickedOf,
  rowsOf,
  signaturesIn,
  textOf,
  type Answer,
  type Answers,
} from './answers.ts';

const LONG_TEXT_SHARE = 2;

type Locale = Pick<Company, 'currency' | 'timeZone'>;

export function isNumeric({ kind }: Field | Column): boolean {
  return kind === 'number' || kind === 'currency';
}

/** One value as a person reads it. Empty if there is none. */
export function printedCell(
  field: Field | Column,
  answer: Answer | undefined,
  { currency }: Locale,
): string {
  const { kind } = field;

  if (kind === 'checkbox') return answer === true ? 'Yes' : 'No';
  if (isBlank(answer) || !fitsInCell(kind)) return '';
  // A draft can hold half a number.
  if (problemWith(field, answer)) return textOf(answer);

  switch (kind) {
    case 'shortText':
    case 'text':
    case 'number':
    case 'choice':
      return textOf(answer);
    case 'currency':
      return formatMoney(readDecimal(textOf(answer)), currency);
    case 'date':
      return formatDate(textOf(answer));
    case 'time':
      return formatTime(textOf(answer));
    case 'multipleChoice':
      return choicesOf(answer).join(', ');
    case 'employee':
    case 'material':
      return pickedOf(answer)?.name ?? '';
  }
}

export function printedAnswer(field: Field, answer: Answer | undefined, company: Locale): string {
  return printedCell(field, answer, company) || 'Not answered';
}

/** Repeating rows, as a table. */
export function printedRows(
  { label, columns }: Field,
  answer: Answer | undefined,
  company: Locale,
) {
  return {
    label,
    columns: columns.map((column) => ({
      label: column.label,
      numeric: isNumeric(column),
      share: column.kind === 'text' ? LONG_TEXT_SHARE : 1,
    })),
    rows: rowsOf(answer).map(({ cells }) =>
      columns.map((column) => printedCell(column, cells[column.key], company)),
    ),
  };
}

function blocksOf(field: Field, answer: Answer | undefined, company: Locale): Block[] {
  const { kind, label } = field;
  if (fitsInCell(kind)) {
    return [{ type: 'answer', label, text: printedAnswer(field, answer, company) }];
  }

  switch (kind) {
    case 'heading':
      return [];
    case 'photo':
      return photoBlocks(label, photosOf(answer));
    case 'signature':
    case 'crewSignOn':
      return signatureBlocks(label, signaturesIn(answer), company.timeZone);
    case 'rows':
      return isBlank(answer) ? [] : [{ type: 'table', ...printedRows(field, answer, company) }];
  }
}

/**
 * A form's answers, as its PDF, its preview and the client's signing page show them. Empty tables,
 * photo fields and signature fields are left out, and so is a heading that had only those.
 */
export function answerBlocks(fields: Field[], answers: Answers, company: Locale): Block[] {
  return sectionsOf(fields).flatMap(({ title, fields: asked }): Block[] => {
    const blocks = asked.flatMap((field) => blocksOf(field, answers[field.key], company));
    const emptied = asked.length > 0 && blocks.length === 0;

    return title === null || emptied ? blocks : [{ type: 'heading', text: title }, ...blocks];
  });
}
