import { MAX_IMPORT_ROWS } from '@triplicate/domain/lists/import/sheet';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readInWorker } from './in-worker.ts';
import { readListFile } from './read.ts';

const read = (content, kind = 'materials') => readListFile({ kind, content: Buffer.from(content) });
const valuesOf = async (...file) => (await read(...file)).rows.map((row) => row.values);
const xlsxOf = (rows) => writeXlsxFile(rows).toBuffer();

async function xlsxWithSheet(rowsXml) {
  const sheet = Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  const parts = { ...unzipSync(await xlsxOf([['Name']])), 'xl/worksheets/sheet1.xml': sheet };
  return zipSync(parts, { level: 1 });
}

describe('a CSV file', () => {
  it.each([
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['windows-1252', false],
  ])('keeps its accents in %s (byte order mark: %s)', async (encoding, addBOM) => {
    const text = 'Employee name,Trade\r\nRenée Muñoz,Pipefitter\r\nAndré Ibáñez,Foreman\r\n';

    expect(await valuesOf(iconv.encode(text, encoding, { addBOM }), 'employees')).toMatchObject([
      { name: 'Renée Muñoz' },
      { name: 'André Ibáñez' },
    ]);
  });

  it.each([
    'Name,Price\r"Strap, 1""",0.5',
    'Name, Price\n"Strap, 1""", "0,5"',
    'Harbor Supply, Tacoma, WA\nName;Price\r\nStrap, 1";0,5',
    'sep=;\nName;Price\nStrap, 1";0,5',
    'Name\tPrice\nStrap, 1"\t0.5',
  ])('is split rightly when it reads %j', async (text) => {
    expect(await valuesOf(text)).toEqual([{ name: 'Strap, 1"', unitPrice: '0.5' }]);
  });

  it('is refused with the row of a quote that never closes', async () => {
    await expect(read('Name,Price\nTape,1\n"Strap,2\nBox,3')).rejects.toThrow('Row 3 has a stray');
  });

  it('may have as many rows as the limit', async () => {
    const { rowCount } = await read(`Name\n${'Tape\n'.repeat(MAX_IMPORT_ROWS)}`);

    expect(rowCount).toBe(MAX_IMPORT_ROWS);
  });

  it.each([MAX_IMPORT_ROWS + 1, 3_000_000])('is refused with %d rows', async (rows) => {
    await expect(read(`Name\n${'Tape\n'.repeat(rows)}`)).rejects.toThrow('more than 100,000 rows');
  });
});

describe('an xlsx file', () => {
  it.each([
    [1.284, '1.284'],
    [0.1 + 0.2, '0.3'],
  ])('gives the number cell %d as %s', async (cell, unitPrice) => {
    const file = await xlsxOf([
      ['Name', 'Price'],
      ['Tape', cell],
    ]);

    expect(await valuesOf(file)).toEqual([{ name: 'Tape', unitPrice }]);
  });

  it('counts its blank rows as Excel does', async () => {
    const file = await xlsxOf([[null], ['Name', 'Price'], [null], ['Tape', 'call']]);

    expect((await read(file)).problems).toMatchObject([{ row: 4 }]);
  });

  it('is refused if it is small and unpacks to something huge', async () => {
    const file = await xlsxWithSheet(' '.repeat(110_000_000));

    await expect(read(file)).rejects.toThrow('too large once unpacked');
  });

  it('is refused if one far cell would make it huge', async () => {
    const file = await xlsxWithSheet('<row r="90000"><c r="XFD90000"><v>1</v></c></row>');

    await expect(read(file)).rejects.toThrow('too large once unpacked');
  });

  it('is refused if it has more blank rows than Excel can hold', async () => {
    const file = await xlsxWithSheet('<row r="2000000000"></row>');

    await expect(read(file)).rejects.toThrow('more than 100,000 rows');
  });

  it('is refused if it is cut short', async () => {
    const content = (await xlsxOf([['Name'], ['Tape']])).subarray(0, 1000);

    await expect(readInWorker({ kind: 'materials', content })).rejects.toThrow('not a spreadsheet');
  });
});

it.each([
  ['a PDF', '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>'],
  ['a web page', '<!doctype html><table><tr><td>Name</td></tr></table>'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806', 'hex')],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1000000003e000300feff09000600', 'hex')],
  ['a Word document', zipSync({ 'word/document.xml': Buffer.from('<document/>') })],
])('refuses %s', async (_, content) => {
  await expect(read(content)).rejects.toThrow('not a spreadsheet');
});

it.each(['', ',,\n \n'])('refuses the empty file %j', async (content) => {
  await expect(read(content)).rejects.toThrow('This file is empty.');
});
