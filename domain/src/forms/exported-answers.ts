import type { Column, Field } from '../templates/template.ts';
import { formatInstant } from '../values/dates.ts';
import { countOf } from '../values/text.ts';
import {
  choicesOf,
  photosOf,
  pickedOf,
  rowsOf,
  signaturesIn,
  textOf,
  type Answer,
  type AnswerRow,
} from './answers.ts';

function exportedRow(columns: Column[], { cells }: AnswerRow, timeZone: string): string {
  const labelled = columns.flatMap((column) => {
    const text = exportedAnswer(column, cells[column.key], timeZone);
    return text === '' ? [] : `${column.label}: ${text}`;
  });
  return labelled.join('; ');
}

function exportedPhotos(answer: Answer | undefined): string {
  const photos = photosOf(answer);
  if (photos.length === 0) return '';

  const captions = photos.flatMap(({ caption }) => caption || []);
  return [countOf(photos.length, 'photo'), ...captions].join('\n');
}

/** An answer as one cell of a spreadsheet. Dates, times and amounts stay plain, so that they sort. */
export function exportedAnswer(
  field: Field | Column,
  answer: Answer | undefined,
  timeZone: string,
): string {
  switch (field.kind) {
    case 'checkbox':
      return answer === true ? 'Yes' : 'No';
    case 'multipleChoice':
      return choicesOf(answer).join('; ');
    case 'photo':
      return exportedPhotos(answer);
    case 'signature':
    case 'crewSignOn':
      return signaturesIn(answer)
        .map(({ signerName, signedAt }) => `${signerName}, ${formatInstant(signedAt, timeZone)}`)
        .join('\n');
    case 'rows':
      return rowsOf(answer)
        .map((row) => exportedRow(field.columns, row, timeZone))
        .join('\n');
    case 'employee':
    case 'material':
      return pickedOf(answer)?.name ?? '';
    case 'shortText':
    case 'text':
    case 'number':
    case 'currency':
    case 'date':
    case 'time':
    case 'choice':
      return textOf(answer);
    case 'heading':
      return '';
  }
}
