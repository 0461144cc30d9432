import { expect, it } from 'vitest';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { snapshotOf } from '../signatures/signature.ts';
import { labourLine, materialLine, unlistedLine } from './lines.ts';
import { referenceFrom, referenceSchema } from './reference.ts';
import { signedWorkOf } from './signed-work.ts';
import { writeUp } from './submission.ts';
import { NO_WORK } from './ticket.ts';

const jose = newEmployee('José Peña');
const trade = newTrade('Electrician');
const hours = (regular, overtime = '') => labourLine(jose, trade, regular, overtime);

const ticket = {
  ...NO_WORK,
  reference: 'K7M-2QX',
  workDate: '2027-01-07',
  orderedBy: 'Ana Petrova',
  description: 'Moved the feeders ',
  labour: [hours('7,5')],
  createdAt: '2027-01-07T16:00:00.000Z',
};

const signature = {
  id: crypto.randomUUID(),
  signerName: 'Ana Petrova',
  signerRole: 'client',
  signedAt: ticket.createdAt,
  snapshot: snapshotOf(signedWorkOf(ticket)),
};

it('reads a decimal comma, and blank hours as none', () => {
  expect(writeUp(ticket, 'submit').labour).toMatchObject([{ regHours: '7.5', otHours: '0' }]);
});

it('keeps an unfinished number on an open ticket', () => {
  const materials = [materialLine(newMaterial('Wire'), '1,000')];

  expect(writeUp({ ...ticket, materials }, 'save').materials).toMatchObject([
    { quantity: '1,000' },
  ]);
});

it.each([
  ['Describe the extra work', { description: ' ' }],
  ['Enter who ordered the work', { orderedBy: '' }],
  ['Add labour, material or equipment', { labour: [] }],
  ['Enter the hours', { labour: [hours('')] }],
  ['Enter 0 or more', { labour: [hours('-1')] }],
  ['José Peña has over 24 hours in one day', { labour: [hours('8', '8'), hours('8.25')] }],
  ['Enter more than 0', { materials: [unlistedLine('Putty pads', '0')] }],
  ['Say what it is', { materials: [unlistedLine('', '2')] }],
  ['Only the office can price', { materials: [{ ...unlistedLine('Pads', '2'), unitPrice: '4' }] }],
])('refuses a submit with "%s"', (message, changes) => {
  expect(() => writeUp({ ...ticket, ...changes }, 'submit')).toThrow(message);
});

it('keeps a signature through the tidying that a submit does', () => {
  expect(writeUp({ ...ticket, signature }, 'submit').signed).toBe(true);
});

it('keeps a signature when only the rates change', () => {
  const labour = [{ ...hours('7,5'), regularRate: '60' }];

  expect(writeUp({ ...ticket, labour, signature }, 'submit').signed).toBe(true);
});

it('refuses a signature over other hours', () => {
  expect(() => writeUp({ ...ticket, labour: [hours('9')], signature }, 'save')).toThrow(
    'sign again',
  );
});

it.each(['00000000-0000-4000-8000-000000000000', 'ffffffff-ffff-4fff-bfff-ffffffffffff'])(
  'makes a six-character reference of %s',
  (id) => {
    expect(referenceSchema.safeParse(referenceFrom(id)).success).toBe(true);
  },
);
