import { describe, expect, it } from 'vitest';
import { newRows } from '../../../dev/fixtures/forms.ts';
import { column, field } from '../templates/fields.ts';
import { fieldKinds } from '../templates/template.ts';
import { completeAnswersSchema } from './complete-answers.ts';

function check(kind, answer, details = {}) {
  const fields = [field(kind, 'answer', 'Crew', { options: ['Rain', 'Snow'], ...details })];
  return completeAnswersSchema(fields).safeParse({ answer });
}

const problemOf = (result) => result.error?.issues[0].message;

it.each([
  ['text', '  '],
  ['checkbox', false],
  ['multipleChoice', []],
  ['rows', newRows({ step: ' ' })],
  ['crewSignOn', []],
])('refuses a required %s that was touched and left blank', (kind, answer) => {
  expect(check(kind, answer, { required: true }).error.issues).toMatchObject([
    { path: ['answer'], message: 'Crew is required' },
  ]);
});

it.each(fieldKinds)('drops an optional %s that was left blank', (kind) => {
  expect(check(kind, '').data).toEqual({});
});

it.each([
  [{ regHours: '80' }, 'Row 1: One day has at most 24 hours'],
  [{ otHours: '-8' }, 'Row 1: Enter 0 or more'],
  [{ regHours: '16', otHours: '8,5' }, 'Row 1: One day has at most 24 hours'],
  [{ regHours: '16', otHours: '8' }, undefined],
  [{ regHours: '7.333' }, undefined],
  [{ regHours: '80', employee: '' }, undefined],
])('holds a crew row of %o to one employee’s day', (hours, problem) => {
  const columns = [
    column('employee', 'employee', 'Employee'),
    column('number', 'regHours', 'Regular'),
    column('number', 'otHours', 'Overtime'),
  ];
  const cells = { employee: { id: crypto.randomUUID(), name: 'José Peña' }, ...hours };

  expect(problemOf(check('rows', newRows(cells), { columns }))).toBe(problem);
});

it('takes 0 as the answer to a required number', () => {
  expect(check('number', '0', { required: true }).data).toEqual({ answer: '0' });
});

it.each([
  ['currency', '-1', 'Enter 0 or more'],
  ['currency', '1.005', 'Use at most 2 decimals'],
  ['date', '2027-02-30', 'Pick a date'],
  ['time', '24:10', 'Pick a time'],
  ['choice', 'Hail', 'Pick one of the options'],
  ['multipleChoice', ['Rain', 'Hail'], 'Pick one of the options'],
  ['shortText', 'x'.repeat(201), 'Use at most 200 characters'],
])('refuses a bad %s (%#)', (kind, answer, problem) => {
  expect(problemOf(check(kind, answer))).toBe(problem);
});

it.each(['checkbox', 'employee', 'photo', 'signature', 'crewSignOn', 'rows'])(
  'refuses text in place of %s',
  (kind) => {
    expect(check(kind, 'Dana').success).toBe(false);
  },
);

it('never requires a heading', () => {
  expect(check('heading', '', { required: true }).success).toBe(true);
});

it('refuses a sign-on that lists someone twice', () => {
  const member = { employee: { id: crypto.randomUUID(), name: 'Alex Kim' }, signature: null };

  expect(problemOf(check('crewSignOn', [member, member]))).toBe('List each employee once');
});

describe('repeating rows', () => {
  const columns = [
    column('shortText', 'cause', 'Cause', { required: true }),
    column('number', 'hours', 'Hours'),
  ];
  const checkRows = (...rows) => check('rows', newRows(...rows), { columns });

  it('name the row that lacks a required cell', () => {
    expect(problemOf(checkRows({ cause: 'Rain' }, { hours: '2' }))).toBe(
      'Row 2: Cause is required',
    );
  });

  it('lose a row that was added and left empty', () => {
    expect(checkRows({ cause: 'Rain' }, {}).data.answer).toHaveLength(1);
  });

  it('read a number with a decimal comma', () => {
    expect(checkRows({ cause: 'Rain', hours: '7,5' }).data.answer[0].cells.hours).toBe('7.5');
  });
});
