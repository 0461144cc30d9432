import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { spreadsheetResponse } from './export.ts';

const sheetOf = (row) => ({
  name: 'Costs',
  columns: [{ header: 'Note' }, { header: 'Amount', numeric: true }],
  batches: [[row]],
});

it('keeps a formula in a CSV from running', async () => {
  const response = await spreadsheetResponse('csv', sheetOf(['=1+1', '']));

  expect(await response.text()).toContain("\r\n'=1+1,");
});

it('leaves a negative amount in a CSV as a number', async () => {
  const response = await spreadsheetResponse('csv', sheetOf(['Credit', '-5.00']));

  expect(await response.text()).toContain('Credit,-5.00');
});

it.each(['=1+1', '007'])('keeps %s as text in an xlsx', async (text) => {
  const response = await spreadsheetResponse('xlsx', sheetOf([text, '7.5']));

  expect((await readSheet(Buffer.from(await response.arrayBuffer())))[1]).toEqual([text, 7.5]);
});

it('refuses an xlsx of few cells whose text would exhaust the memory', async () => {
  const rows = Array(2001).fill(['x'.repeat(10_000), '']);

  await expect(spreadsheetResponse('xlsx', { ...sheetOf([]), batches: [rows] })).rejects.toThrow(
    'Export it as CSV',
  );
});
