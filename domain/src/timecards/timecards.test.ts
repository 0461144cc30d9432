import { describe, expect, it } from 'vitest';
import { newEmployee, newTrade } from '../../../dev/fixtures/lists.ts';
import { snapshotOf } from '../signatures/signature.ts';
import { crewHoursOf, newWorker, repeatCrew, withSharedHours } from './crew.ts';
import { formatPeriod, weekOf } from './days.ts';
import { labourByTrade } from './labour.ts';
import { signedContentOf, withoutStaleSignatures } from './signing.ts';
import { completeDaySchema } from './submission.ts';

const trade = newTrade('Electrician');
const jose = newEmployee('José Peña', { tradeId: trade.id });
const irina = newEmployee('Irina Volkova');
const day = { projectId: crypto.randomUUID(), date: '2027-01-07' };

function worker(employee, ...lines) {
  const fresh = newWorker(employee, [trade]);
  return { ...fresh, lines: lines.map((line) => ({ ...fresh.lines[0], ...line })) };
}

function signed(signer) {
  const signature = {
    id: crypto.randomUUID(),
    signerName: signer.employeeName,
    signerRole: 'employee',
    signedAt: '2027-01-07T23:00:00.000Z',
    snapshot: snapshotOf(signedContentOf(day, signer)),
  };
  return { ...signer, signature };
}

it('gives a new worker the project’s own version of their trade', () => {
  const override = newTrade('Electrician', { overridesId: trade.id });

  expect(newWorker(jose, [trade, override]).lines).toMatchObject([{ tradeId: override.id }]);
});

describe('a signature', () => {
  const line = { regHours: '7.5', costCode: '26-100' };
  const { signature } = signed(worker(jose, line));

  function signatureAfter(lineChanges, cardChanges = {}) {
    const crew = [{ ...worker(jose, { ...line, ...lineChanges }), signature }];
    return withoutStaleSignatures({ ...day, crew, ...cardChanges })[0].signature;
  }

  it.each([
    ['regular hours', { regHours: '7' }],
    ['overtime', { otHours: '1' }],
    ['cost code', { costCode: '26-200' }],
    ['trade', { tradeId: null }],
  ])('goes with a change of %s', (_what, changes) => {
    expect(signatureAfter(changes)).toBeNull();
  });

  it('goes with a change of date', () => {
    expect(signatureAfter({}, { date: '2027-01-08' })).toBeNull();
  });

  it.each([
    ['the same hours typed another way', { regHours: '07,50', otHours: '0' }],
    ['a space after the cost code', { costCode: '26-100 ' }],
    ['a new name for the trade', { tradeName: 'Wireman' }],
  ])('outlives %s', (_what, changes) => {
    expect(signatureAfter(changes)).toBe(signature);
  });
});

describe('the hours of one day', () => {
  const problemOf = (crew, elsewhere) =>
    completeDaySchema(elsewhere).safeParse({ ...day, crew }).error?.issues[0].message;

  it.each(['0', '24'])('may be %s', (regHours) => {
    expect(problemOf([worker(jose, { regHours })])).toBeUndefined();
  });

  it('are added over a person’s lines', () => {
    const crew = [worker(jose, { regHours: '12' }, { regHours: '8', otHours: '4.01' })];

    expect(problemOf(crew)).toBe('José Peña has 24.01 hours on this day. The most is 24.');
  });

  it('are added over the same person’s other cards', () => {
    const elsewhere = [worker(jose, { regHours: '17' }), worker(irina, { regHours: '8' })];

    expect(problemOf([worker(jose, { regHours: '8' })], elsewhere)).toMatch(
      /25 hours.*17 on other/,
    );
  });
});

describe('repeating a crew', () => {
  it('brings lines without signatures', () => {
    const earlier = worker(
      jose,
      { regHours: '5', costCode: 'A' },
      { regHours: '3', costCode: 'B' },
    );

    expect(repeatCrew([signed(earlier)], [jose], [trade])).toEqual([earlier]);
  });

  it('brings an absentee back with no hours', () => {
    const earlier = { ...worker(jose), absence: 'Sick' };

    expect(repeatCrew([earlier], [jose], [trade])).toEqual([newWorker(jose, [trade])]);
  });

  it('leaves out someone who is no longer employed', () => {
    expect(repeatCrew([worker(jose, {})], [{ ...jose, active: false }], [trade])).toEqual([]);
  });
});

describe('hours for everyone', () => {
  const shared = { regHours: '8', otHours: '1', costCode: '' };

  it('keep each person’s cost code unless one is given', () => {
    const [changed] = withSharedHours([worker(jose, { costCode: 'A' })], shared);

    expect(changed.lines).toMatchObject([{ regHours: '8', otHours: '1', costCode: 'A' }]);
  });

  it('pass over split days and absentees', () => {
    const crew = [worker(jose, {}, {}), { ...worker(irina, {}), absence: 'Sick' }];

    expect(withSharedHours(crew, shared)).toEqual(crew);
  });
});

it('gives the daily report one entry for a person’s lines in one trade', () => {
  const workers = [
    worker(jose, { regHours: '1.1', costCode: 'A' }, { regHours: '2,2', costCode: 'B' }),
    { ...worker(irina, { regHours: '8' }), absence: 'Sick' },
  ];

  expect(crewHoursOf(workers)).toMatchObject([
    { employeeName: 'José Peña', tradeName: 'Electrician', regHours: '3.3', otHours: '0' },
  ]);
});

it('adds labour by trade and day, the busiest trade first', () => {
  const cards = [
    {
      date: '2027-01-06',
      crew: [worker(irina, { regHours: '4' }), worker(jose, { regHours: '8' })],
    },
    { date: '2027-01-08', crew: [worker(jose, { regHours: '6' })] },
  ];

  const labour = labourByTrade(cards, ['2027-01-06', '2027-01-07', '2027-01-08']);

  expect(labour.map((one) => [one.trade, ...one.byDay.map((hours) => hours.regHours)])).toEqual([
    ['Electrician', '8', '0', '6'],
    ['No trade', '4', '0', '0'],
  ]);
});

it.each([
  ['2027-01-10', 1, 'Jan 4 – Jan 10, 2027'],
  ['2027-01-10', 0, 'Jan 10 – Jan 16, 2027'],
  ['2027-01-01', 1, 'Dec 28, 2026 – Jan 3, 2027'],
])('puts %s, with weeks from day %i, in %s', (date, weekStartsOn, week) => {
  expect(formatPeriod(weekOf(date, weekStartsOn))).toBe(week);
});
