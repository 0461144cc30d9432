import Papa from 'papaparse';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import * as z from 'zod';
import { downloadHeaders } from '../http/download.ts';
import { refusal } from '../http/refusals.ts';
import { withoutContents } from '../log.ts';

export const formatSchema = z.enum(['csv', 'xlsx']).default('csv');

/** An xlsx file is built whole in memory. A CSV is streamed, and has no limit. */
export const MAX_XLSX_CELLS = 1_200_000;
const MAX_XLSX_CHARACTERS = 20_000_000;

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const XLSX_COLUMN_WIDTH = 22;
/** Without it, Excel reads a CSV in the system's own encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that already has the apostrophe gets another, since the importer takes one off. */
const STARTS_A_FORMULA = /^'*[=+\-@\t\r]/;

export interface Spreadsheet {
  /** The file's name, without its ending. */
  name: string;
  /** A numeric column holds decimals or nothing. Every other holds text. */
  columns: { header: string; numeric?: boolean }[];
  /** The rows, a batch at a time. */
  batches: AsyncIterable<string[][]> | string[][][];
}

/** papaparse's own escaping can't be limited to text, and would spoil negative numbers. */
function asCsvText(cell: string): string {
  return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
}

async function* csvChunks({ columns, batches }: Spreadsheet) {
  const lines = (rows: string[][]) => `${Papa.unparse(rows)}\r\n`;
  const guard = (cell: string, index: number) => (columns[index]?.numeric ? cell : asCsvText(cell));

  yield Buffer.from(BYTE_ORDER_MARK + lines([columns.map(({ header }) => asCsvText(header))]));
  for await (const rows of batches) {
    if (rows.length > 0) yield Buffer.from(lines(rows.map((row) => row.map(guard))));
  }
}

/** The HTTP server prints a stream's error itself, past our logger. */
function failWithoutContents(error: unknown): never {
  throw new Error('An export failed part-way', { cause: withoutContents(error) });
}

function csvOf(sheet: Spreadsheet): ReadableStream<Uint8Array> {
  const chunks = csvChunks(sheet);

  return new ReadableStream({
    async pull(controller) {
      const chunk = await chunks.next().catch(failWithoutContents);
      if (chunk.done) controller.close();
      else controller.enqueue(chunk.value);
    },
  });
}

async function xlsxOf({ columns, batches }: Spreadsheet): Promise<ArrayBuffer> {
  const rows: Row[] = [columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }))];

  function toCell(cell: string, index: number) {
    if (cell === '') return null;
    return columns[index]?.numeric ? Number(cell) : cell;
  }

  let characters = 0;
  for await (const batch of batches) {
    for (const row of batch) {
      rows.push(row.map(toCell));
      characters += row.reduce((count, cell) => count + cell.length, 0);
    }
    if (rows.length * columns.length > MAX_XLSX_CELLS || characters > MAX_XLSX_CHARACTERS) {
      throw refusal(
        413,
        'This is too much for one Excel file. Export it as CSV, or narrow it down.',
      );
    }
  }

  const layout = { stickyRowsCount: 1, columns: columns.map(() => ({ width: XLSX_COLUMN_WIDTH })) };
  return writeXlsxFile(rows, layout).toArrayBuffer();
}

export async function spreadsheetResponse(
  format: z.infer<typeof formatSchema>,
  sheet: Spreadsheet,
): Promise<Response> {
  if (format === 'xlsx') {
    return new Response(await xlsxOf(sheet), {
      headers: downloadHeaders(`${sheet.name}.xlsx`, XLSX_TYPE),
    });
  }

  return new Response(csvOf(sheet), {
    headers: downloadHeaders(`${sheet.name}.csv`, 'text/csv; charset=utf-8'),
  });
}
