import type { Cell, Sheet } from '@triplicate/domain/lists/import/sheet';
import { HTTPException } from 'hono/http-exception';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import { notSpreadsheet } from './refusals.ts';
import { checkUnpackedSize } from './xlsx-size.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function isZip(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function toCell(value: CellValue | null): Cell {
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    await checkUnpackedSize(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    // The libraries fail in many ways on a damaged file, or on a zip of something else.
    throw error instanceof HTTPException ? error : notSpreadsheet();
  }
}
