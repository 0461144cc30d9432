import type { ListKind } from '../kinds.ts';
import type { Mapping } from './fields.ts';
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

/** A name alone could be either. A trade often has no rates, and an employee no number or no trade. */
function nameAloneIsHeading(kind: ListKind, { number, trade }: Mapping): boolean {
  return kind === 'materials' || (number !== undefined && trade !== undefined);
}

/** Gives a function that tells a category heading: a row with one cell of words, among fuller rows. */
export function headingTestOf(kind: ListKind, mapping: Mapping, body: Cell[][]) {
  const mapped = Object.values(mapping);

  /** Where items have codes, a row without one needs more than a remark to count as an item. */
  function filledColumns(cells: Cell[]): number[] {
    const filled = [...cells.keys()].filter((column) => isFilled(cells[column] ?? ''));
    const read = filled.filter((column) => mapped.includes(column));
    return mapping.code !== undefined && read.length > 0 ? read : filled;
  }

  const hasFullerRows = body.some((cells) => filledColumns(cells).length > 1);

  return (cells: Cell[]): boolean => {
    const [column = 0, another] = filledColumns(cells);
    if (!hasFullerRows || another !== undefined) return false;
    if (column === mapping.name) return nameAloneIsHeading(kind, mapping);

    const text = textOf(cells[column]);
    return HAS_LETTERS.test(text) && !LOOKS_LIKE_CODE.test(text);
  };
}
