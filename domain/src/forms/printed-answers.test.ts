import { expect, it } from 'vitest';
import { newRows } from '../../../dev/fixtures/forms.ts';
import { column, field } from '../templates/fields.ts';
import { answerBlocks } from './printed-answers.ts';

const COMPANY = { currency: 'EUR', timeZone: 'Europe/Dublin' };
const ALEX = { id: crypto.randomUUID(), name: 'Alex Kim' };

function blocksFor(kind, answer, details = {}) {
  const asked = field(kind, 'answer', 'Label', { options: ['Gloves', 'Boots'], ...details });
  return answerBlocks([asked], { answer }, COMPANY);
}

it.each([
  ['currency', '1250.5', '€1,250.50'],
  ['date', '2027-01-07', 'Thu, Jan 7, 2027'],
  ['time', '00:30', '12:30 AM'],
  ['checkbox', true, 'Yes'],
  ['checkbox', '', 'No'],
  ['multipleChoice', ['Gloves', 'Boots'], 'Gloves, Boots'],
  ['employee', ALEX, 'Alex Kim'],
  ['number', '0', '0'],
  ['choice', '', 'Not answered'],
])('prints a %s of %j as %s', (kind, answer, text) => {
  expect(blocksFor(kind, answer)).toEqual([{ type: 'answer', label: 'Label', text }]);
});

it('prints a draft’s unfinished amount as it was typed', () => {
  expect(blocksFor('currency', '12..')).toMatchObject([{ text: '12..' }]);
});

it('prints a heading as a heading', () => {
  expect(blocksFor('heading', '')).toEqual([{ type: 'heading', text: 'Label' }]);
});

it.each(['rows', 'photo', 'signature', 'crewSignOn'])(
  'leaves out a section that holds only an empty %s field',
  (kind) => {
    const fields = [field('heading', 'heading', 'On site'), field(kind, 'answer', 'Label')];

    expect(answerBlocks(fields, {}, COMPANY)).toEqual([]);
  },
);

it('prints repeating rows as a table', () => {
  const columns = [column('employee', 'who', 'Employee'), column('number', 'hours', 'Hours')];

  expect(
    blocksFor('rows', newRows({ who: ALEX, hours: '8' }, { hours: '2' }), { columns }),
  ).toMatchObject([
    {
      type: 'table',
      columns: [{ label: 'Employee' }, { label: 'Hours', numeric: true }],
      rows: [
        ['Alex Kim', '8'],
        ['', '2'],
      ],
    },
  ]);
});

it('prints a crew’s signatures in the company’s time', () => {
  const signature = { id: 'ink', signerName: ALEX.name, signedAt: '2027-07-07T06:00:00Z' };

  expect(blocksFor('crewSignOn', [{ employee: ALEX, signature }])).toMatchObject([
    { signatures: [{ key: 'ink', name: 'Alex Kim', time: expect.stringMatching(/7:00\sAM/) }] },
  ]);
});
