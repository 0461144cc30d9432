import type { ImportChoices } from '@triplicate/domain/lists/import/fields';
import { readList, type Reading } from '@triplicate/domain/lists/import/reading';
import {
  isFilled,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  TOO_MANY_BYTES,
} from '@triplicate/domain/lists/import/sheet';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import { refusal } from '../../http/refusals.ts';
import { readCsv } from './csv.ts';
import { tooManyRows } from './refusals.ts';
import { isZip, readXlsx } from './xlsx.ts';

export interface ListFile {
  kind: ListKind;
  content: Uint8Array;
  choices?: ImportChoices;
}

/** Goes by what the file holds, whatever it is called. */
export async function readListFile({ kind, content, choices }: ListFile): Promise<Reading> {
  if (content.length > MAX_IMPORT_BYTES) throw refusal(413, TOO_MANY_BYTES);

  const bytes = Buffer.from(content);
  const sheets = isZip(bytes) ? await readXlsx(bytes) : [readCsv(kind, bytes)];
  if (!sheets.some(({ rows }) => rows.some((cells) => cells.some(isFilled)))) {
    throw refusal(422, 'This file is empty.');
  }

  const reading = readList(kind, sheets, choices);
  if (reading.rowCount > MAX_IMPORT_ROWS) throw tooManyRows();
  return reading;
}
