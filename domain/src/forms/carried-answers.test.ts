import { expect, it } from 'vitest';
import { newRows } from '../../../dev/fixtures/forms.ts';
import { dailyReport, preTaskPlan, safetyReport } from '../templates/library.ts';
import { carriedAnswers, isFresh } from './carried-answers.ts';

const SIGNATURE = { id: 'ink', signedAt: '2027-01-06T23:00:00Z' };

it('leaves behind the date, the photos and the signature', () => {
  const earlier = {
    date: '2027-01-06',
    work: 'Pulled feeders',
    photos: [{ id: 'photo', takenAt: '2027-01-06T20:00:00Z' }],
    signature: SIGNATURE,
  };

  expect(carriedAnswers(dailyReport.fields, earlier)).toEqual({ work: 'Pulled feeders' });
});

it('leaves behind a date inside a row', () => {
  const findings = newRows({ finding: 'Loose cover', due: '2027-01-08' });

  expect(carriedAnswers(safetyReport.fields, { findings }).findings).toMatchObject([
    { cells: { finding: 'Loose cover', due: '' } },
  ]);
});

it('brings a crew without its signatures', () => {
  const employee = { id: crypto.randomUUID(), name: 'Alex Kim' };

  expect(
    carriedAnswers(preTaskPlan.fields, { signOn: [{ employee, signature: SIGNATURE }] }),
  ).toEqual({
    signOn: [{ employee, signature: null }],
  });
});

it('leaves behind a choice that the template no longer offers', () => {
  expect(carriedAnswers(dailyReport.fields, { weather: 'Hail' })).toEqual({});
});

it.each([
  [{ date: '2027-01-07' }, true],
  [{ date: '2027-01-07', weather: 'Rain' }, false],
])('takes %o as fresh: %s', (answers, fresh) => {
  expect(isFresh(dailyReport.fields, answers)).toBe(fresh);
});
