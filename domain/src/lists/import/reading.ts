import equal from 'fast-deep-equal';
import type { ListKind } from '../kinds.ts';
import { describeKey, keyOf } from '../matching.ts';
import { cellsOf, RowProblem, type Layout } from './cells.ts';
import { mapsName, priceFields, type ImportChoices, type Mapping } from './fields.ts';
import { findHeaderRow, findSheet, proposeMapping, SAMPLE_ROWS, sampleOf } from './header.ts';
import { headingTestOf, isTotalOrHeader } from './headings.ts';
import { markShownBy, readingsOf, readsTwoWays } from './numbers.ts';
import { isFilled, textOf, type Cell, type Sheet } from './sheet.ts';
import { readValues, type RowValues } from './values.ts';

/** `row` is the number that Excel shows. */
export interface ReadRow {
  row: number;
  values: RowValues;
}

export interface Problem {
  row: number;
  cause: string;
}

interface Line {
  row: number;
  cells: Cell[];
}

const CELLS_SHIFTED = 'It has more cells than the header. Put quotes around a value with a comma.';

/** Sorts the rows below the header into entries and headings. */
function linesOf(
  kind: ListKind,
  body: Cell[][],
  headerRow: number,
  layout: Omit<Layout, 'decimalMark'>,
) {
  const isHeading = headingTestOf(kind, layout.mapping, body);

  return body
    .map((cells, index) => ({ row: headerRow + index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled) && !isTotalOrHeader(cells, layout.header))
    .map((line) => ({ ...line, heading: isHeading(line.cells) }));
}

/** The file's decimal mark, or else a price to ask the user about. */
function decimalsOf(lines: Line[], mapping: Mapping) {
  const columns = priceFields.flatMap((field) => mapping[field] ?? []);
  const cells = new Set(lines.flatMap((line) => columns.map((column) => line.cells[column])));
  const prices = [...cells]
    .filter((cell) => typeof cell === 'string')
    .map((cell) => ({ text: textOf(cell), ...readingsOf(textOf(cell)) }));

  const mark = markShownBy(prices);
  return { mark, question: mark ? null : (prices.find(readsTwoWays) ?? null) };
}

function readLines(kind: ListKind, lines: Line[], layout: Layout) {
  const byKey = new Map<string, ReadRow>();
  const problems: Problem[] = [];
  const width = layout.header.length || Infinity;

  function readLine({ row, cells }: Line) {
    if (cells.slice(width).some(isFilled)) throw new RowProblem(CELLS_SHIFTED);

    const values = readValues(kind, cellsOf(cells, layout));
    const first = byKey.get(keyOf(values));

    if (!first) byKey.set(keyOf(values), { row, values });
    else if (!equal(first.values, values)) {
      throw new RowProblem(`Row ${first.row} also has ${describeKey(values)}, with other values.`);
    }
  }

  for (const line of lines) {
    try {
      readLine(line);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      problems.push({ row: line.row, cause: error.message });
    }
  }
  return { rows: [...byKey.values()], problems };
}

function columnsOf(header: Cell[], body: Cell[][]) {
  const length = Math.max(header.length, ...body.slice(0, SAMPLE_ROWS).map((row) => row.length));

  return Array.from({ length }, (_, index) => ({
    index,
    header: textOf(header[index]),
    example: sampleOf(body, index)[0] ?? '',
  })).filter((column) => column.header || column.example);
}

/** Reads a list from a file's sheets, working out whatever the user has not chosen. */
export function readList(kind: ListKind, sheets: Sheet[], choices: ImportChoices = {}) {
  const sheet = choices.sheet ?? findSheet(kind, sheets);
  const rows = sheets[sheet]?.rows ?? [];

  const headerRow = choices.headerRow ?? findHeaderRow(kind, rows);
  const header = rows[headerRow - 1] ?? [];
  const body = rows.slice(headerRow);
  const mapping = choices.mapping ?? proposeMapping(kind, header, body);

  const lines = linesOf(kind, body, headerRow, { header, mapping });
  const headings = lines.filter((line) => line.heading);
  const entries = lines.filter((line) => choices.headingsAreEntries || !line.heading);

  const { mark, question } = decimalsOf(entries, mapping);
  const decimalMark = mark ?? choices.decimalMark;

  return {
    sheetNames: sheets.map(({ name }) => name),
    sheet,
    headerRow,
    columns: columnsOf(header, body),
    mapping,
    question,
    rowCount: lines.length,
    headings: headings.map(({ row, cells }) => ({ row, text: textOf(cells.find(isFilled)) })),
    ...readLines(kind, mapsName(mapping) ? entries : [], { header, mapping, decimalMark }),
  };
}

export type Reading = ReturnType<typeof readList>;
