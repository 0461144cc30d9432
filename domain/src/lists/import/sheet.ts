import { tidy } from '../inputs.ts';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
/** Excel's own limit. A formatted sheet can have blank rows all the way down to it. */
export const MAX_SHEET_ROWS = 1_048_576;

export const TOO_MANY_BYTES = 'This file is larger than 20 MB. Split it into smaller files.';
export const TOO_MANY_ROWS = 'This file has more than 100,000 rows. Split it into smaller files.';

/** Only an xlsx file has number cells. Their value is certain, while text has to be read. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Blank rows too, so that an index gives the row number that Excel shows. */
  rows: Cell[][];
}

export function textOf(cell: Cell | undefined): string {
  return tidy(String(cell ?? ''));
}

export function isFilled(cell: Cell): boolean {
  return typeof cell === 'number' || /\S/.test(cell);
}

/** A, B … Z, AA, as Excel names columns. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
