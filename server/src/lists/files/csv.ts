import { findSheet, SAMPLE_ROWS } from '@triplicate/domain/lists/import/header';
import { MAX_IMPORT_ROWS, MAX_SHEET_ROWS, type Sheet } from '@triplicate/domain/lists/import/sheet';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { refusal } from '../../http/refusals.ts';
import { notSpreadsheet, tooManyRows } from './refusals.ts';

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_CHARACTERS = 200_000;
/** More than the rows allowed, since a cell can hold line breaks. */
const MAX_LINES = MAX_IMPORT_ROWS + 50_000;
/** A whole sheet of blank rows, each ended by two characters. */
const MAX_LINE_BREAKS = 2 * (MAX_SHEET_ROWS + MAX_LINES);

/** A PDF, a web page, JSON, or the control characters that pictures and old .xls files are full of. */
const OTHER_FORMAT = /^\s*(%PDF|<[!?a-z]|\[?\s*\{)|[\x01-\x08]/i;

/** The apostrophe that keeps exported text from running as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;

/** Decoding 20 MB takes seconds, so a file far past the limit is refused by its lines. */
function checkLineCount(bytes: Buffer) {
  const text = bytes.toString('latin1');
  // V8 splits twenty times slower if the limit was computed with a fraction.
  const exceeds = (pattern: RegExp, most: number) => text.split(pattern, most + 1).length > most;

  if (exceeds(/\w.*/, MAX_LINES) || exceeds(/[\r\n]/, MAX_LINE_BREAKS)) throw tooManyRows();
}

function decode(bytes: Buffer): string {
  const encoding = chardet.detect(bytes);
  if (!encoding || !iconv.encodingExists(encoding)) throw notSpreadsheet();
  return iconv.decode(bytes, encoding);
}

/** papaparse's own guess is misled by titles and decimal commas, so the header decides. */
function findSeparator(kind: ListKind, sample: string) {
  const splits = SEPARATORS.map((delimiter) => ({
    name: delimiter,
    rows: Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROWS }).data,
  }));

  return SEPARATORS[findSheet(kind, splits)];
}

export function readCsv(kind: ListKind, bytes: Buffer): Sheet {
  checkLineCount(bytes);

  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  if (OTHER_FORMAT.test(sample)) throw notSpreadsheet();

  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findSeparator(kind, sample),
    transform: (cell) => cell.replace(FORMULA_GUARD, ''),
    preview: MAX_SHEET_ROWS + SAMPLE_ROWS,
  });
  if (meta.truncated) throw tooManyRows();

  // A stray quote swallows the rows after it, so none of them can be trusted.
  const [error] = errors;
  if (error) {
    throw refusal(
      422,
      `Row ${(error.row ?? 0) + 1} has a stray or unclosed quote ("). Correct it and try again.`,
    );
  }
  return { name: 'CSV', rows: data };
}
