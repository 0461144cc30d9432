import type { ListKind } from '../kinds.ts';
import type { Layout } from './cells.ts';
import { isFilled, textOf, type Cell } from './sheet.ts';

const TOTAL = /^(sub[- ]?|grand )?totals?:?$/i;
const HAS_LETTERS = /\p{L}/u;
const LOOKS_LIKE_CODE = /^\S*\d\S*$/;

/** A total, or the header again at the top of a printed page. */
export function isTotalOrHeader(cells: Cell[], header: Cell[]): boolean {
  const words = cells.filter((cell) => HAS_LETTERS.test(String(cell)));
  if (words.length === 1 && TOTAL.test(textOf(words[0]))) return true;

  return cells.length === header.length && cells.every((cell, index) => cell === header[index]);
}

/**
 * Gives a function that tells a category heading: a row with one cell of words, among fuller rows.
 * In the name column that could also be an entry, which is likelier for a trade, or for an
 * employee where nobody has a number.
 */
export function headingTestOf(kind: ListKind, mapping: Layout['mapping'], body: Cell[][]) {
  const hasFullerRows = body.some((cells) => cells.filter(isFilled).length > 1);
  const nameAloneIsEntry = kind !== 'materials' && mapping.number === undefined;

  return (cells: Cell[]): boolean => {
    if (!hasFullerRows || cells.filter(isFilled).length > 1) return false;

    const column = cells.findIndex(isFilled);
    if (column === mapping.name) return !nameAloneIsEntry;

    const text = textOf(cells[column]);
    return HAS_LETTERS.test(text) && !LOOKS_LIKE_CODE.test(text);
  };
}
