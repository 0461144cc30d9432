import { SAMPLE_ROWS } from '@triplicate/domain/lists/import/header';
import { MAX_IMPORT_ROWS, MAX_SHEET_ROWS } from '@triplicate/domain/lists/import/sheet';
import { Parse, type Entry } from 'unzipper-esm';
import { tooManyRows, tooMuchInside } from './refusals.ts';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_CELLS = 5_000_000;

/** The address of a cell with content. A cell that is only formatted closes itself. */
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

const ROW = /<(?:\w+:)?row\b(?:[^<>]*? r="(\d+)")?/g;

function checkBlankRows(xml: string) {
  let lastRow = 0;

  for (const [, digits = 0] of xml.matchAll(ROW)) {
    lastRow = Math.max(lastRow + 1, Number(digits));
    if (lastRow > MAX_SHEET_ROWS) throw tooManyRows();
  }
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills the rectangle up to the furthest cell, so one stray cell can make it huge. */
function checkExtent(xml: string) {
  let rowCount = 0;
  let lastRow = 0;
  let lastColumn = 0;

  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL)) {
    if (Number(digits) > lastRow) rowCount++;
    lastRow = Math.max(lastRow, Number(digits));
    lastColumn = Math.max(lastColumn, columnNumber(letters));

    if (rowCount > MAX_IMPORT_ROWS + SAMPLE_ROWS) throw tooManyRows();
    if (lastRow * lastColumn > MAX_CELLS) throw tooMuchInside();
  }
}

/** A small xlsx can unpack to gigabytes and misstate its sizes, so this counts what comes out. */
export async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const parts: AsyncIterable<Entry> = Parse({ forceStream: true }).end(bytes);
  let unpacked = 0;

  for await (const part of parts) {
    const chunks: Buffer[] = [];

    for await (const chunk of part) {
      chunks.push(chunk);
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES) throw tooMuchInside();
    }

    if (part.path.includes('worksheets/')) {
      const xml = Buffer.concat(chunks).toString('latin1');
      checkBlankRows(xml);
      checkExtent(xml);
    }
  }
}
