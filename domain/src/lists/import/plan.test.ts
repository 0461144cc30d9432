import { expect, it } from 'vitest';
import { planImport } from './plan.ts';

function planOf(file, stored) {
  const rows = file.map((values, index) => ({ row: index + 2, values }));
  return planImport(rows, stored);
}

const elbow = { code: '0041', name: 'Elbow', unit: 'ea', unitPrice: '2' };

it('matches by code, even under a new name', () => {
  const { updated } = planOf([{ code: '0041', name: 'Bend' }], [elbow]);

  expect(updated).toMatchObject([{ before: elbow, values: { name: 'Bend' } }]);
});

it('keeps what a row says nothing of', () => {
  const { updated } = planOf([{ name: 'Elbow', unitPrice: '3' }], [elbow]);

  expect(updated[0].values).toEqual({ ...elbow, unitPrice: '3' });
});

it('gives a code to the entry of that name that has none', () => {
  const { updated } = planOf([elbow], [{ ...elbow, code: '' }]);

  expect(updated[0].values).toEqual(elbow);
});

it('gives that entry to only one of two rows', () => {
  const plan = planOf([elbow, { ...elbow, code: '0042' }], [{ ...elbow, code: '' }]);

  expect(plan).toMatchObject({ updated: [{ row: 2 }], added: [{ row: 3 }] });
});

it('adds a known name under another code', () => {
  expect(planOf([{ ...elbow, code: '0042' }], [elbow]).added).toHaveLength(1);
});

it('recognises an entry whose code lost its zeros', () => {
  expect(planOf([{ ...elbow, code: '41' }], [elbow]).unchanged).toBe(1);
});

it('does not guess between two entries of one name', () => {
  const { problems } = planOf([{ name: 'Elbow' }], [elbow, { ...elbow, code: '0042' }]);

  expect(problems).toEqual([{ row: 2, cause: expect.stringContaining('Several entries') }]);
});
