import type { ListKind } from '../kinds.ts';
import { columnNames } from './column-names.ts';
import { mapsName, type Mapping } from './fields.ts';
import { isFilled, textOf, type Cell, type Sheet } from './sheet.ts';
import { plainWords } from './words.ts';

/** How many rows are looked at to find the header, and to tell what a column holds. */
export const SAMPLE_ROWS = 100;

const widthOf = (cells: Cell[]) => cells.filter(isFilled).length;

function indexOfBest(scores: number[]): number {
  return scores.indexOf(Math.max(...scores));
}

/** The filled cells at the top of a column, without those of category headings. */
export function sampleOf(body: Cell[][], column: number): string[] {
  const rows = body.slice(0, SAMPLE_ROWS);
  const entries = rows.filter((cells) => widthOf(cells) > 1);

  return (entries.length > 0 ? entries : rows)
    .map((cells) => textOf(cells[column]))
    .filter(Boolean);
}

export function proposeMapping(kind: ListKind, header: Cell[], body: Cell[][]): Mapping {
  const untaken = header.map((cell) => plainWords(textOf(cell)));
  const mapping: Mapping = {};

  for (const [field, name, holds] of columnNames[kind]) {
    const column = untaken.findIndex(
      (words, index) => name.test(words) && (!holds || holds(sampleOf(body, index))),
    );
    if (field in mapping || column === -1) continue;

    mapping[field] = column;
    untaken[column] = '';
  }
  return mapping;
}

/** How many columns a row names. A title such as "Price list" names none. */
function namedColumns(kind: ListKind, cells: Cell[]): number {
  const mapping = proposeMapping(kind, cells, []);
  return mapsName(mapping) || widthOf(cells) > 1 ? Object.keys(mapping).length : 0;
}

/** The number of the row that names the most columns, or failing that of the fullest. */
export function findHeaderRow(kind: ListKind, rows: Cell[][]): number {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const named = sample.map((cells) => namedColumns(kind, cells));

  return indexOfBest(named.some(Boolean) ? named : sample.map(widthOf)) + 1;
}

/** Named columns count most. Among equals, more rows of the header's length win. */
function likenessToList(kind: ListKind, { rows }: Sheet): number {
  const header = rows[findHeaderRow(kind, rows) - 1] ?? [];
  const aligned = rows.slice(0, SAMPLE_ROWS).filter((cells) => cells.length === header.length);

  return namedColumns(kind, header) + (header.length > 1 ? aligned.length / (SAMPLE_ROWS + 1) : 0);
}

/** The index of the sheet that looks most like a list of this kind. */
export function findSheet(kind: ListKind, sheets: Sheet[]): number {
  return indexOfBest(sheets.map((sheet) => likenessToList(kind, sheet)));
}
