import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newEmployee } from '../../../dev/fixtures/lists.ts';
import {
  absent,
  crewedCompany,
  rejectTimecard,
  sendTimecard,
  signed,
  timecardChange,
  voidTimecard,
  working,
} from '../../../dev/fixtures/timecards.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function setUp() {
  const crewed = await crewedCompany(server);
  const { foreman, project } = crewed;
  const projectId = project.id;

  return {
    ...crewed,
    sign: (worker) => signed(foreman, { projectId }, worker),
    send: (crew, change) => sendTimecard(foreman, { projectId, crew }, change),
    answerTo: async (crew, change) =>
      (await foreman.push([timecardChange({ projectId, crew }, change)]))[0],
  };
}

it('reads hours as a keypad types them', async () => {
  const { send, jose } = await setUp();

  const card = await send([working(jose, { regHours: '7,5', otHours: '' })]);

  expect(card.crew[0].lines).toMatchObject([{ regHours: '7.5', otHours: '0' }]);
});

it('keeps several lines of one person in order', async () => {
  const { send, jose } = await setUp();
  const lines = [
    { costCode: '26-500', regHours: '5' },
    { costCode: '26-100', regHours: '3' },
  ];

  expect((await send([working(jose, ...lines)])).crew[0].lines).toMatchObject(lines);
});

it('keeps the blanks of a draft', async () => {
  const { send, jose } = await setUp();

  const draft = await send([working(jose, { regHours: '', otHours: '' })], { intent: 'save' });

  expect(draft.crew[0].lines).toMatchObject([{ regHours: '', otHours: '' }]);
});

it('drops the hours of someone marked absent', async () => {
  const { send, jose } = await setUp();

  const card = await send([{ ...working(jose), absence: 'Sick' }]);

  expect(card.crew).toMatchObject([{ absence: 'Sick', lines: [] }]);
});

it('takes names from the lists, not from the phone', async () => {
  const { send, jose } = await setUp();

  const card = await send([{ ...working(jose, { tradeName: 'Boss' }), employeeName: 'Nobody' }]);

  expect(card.crew).toMatchObject([
    { employeeName: 'José Peña', lines: [{ tradeName: 'Electrician' }] },
  ]);
});

it('ignores what only the server may set', async () => {
  const { foreman, manager, project, jose } = await setUp();
  const change = timecardChange({ projectId: project.id, crew: [working(jose)] });
  Object.assign(change.content, { status: 'approved', createdBy: manager.id, round: 9 });

  expect(await foreman.send(change)).toMatchObject({
    status: 'submitted',
    createdBy: foreman.id,
    round: 1,
  });
});

it('shows a draft to nobody but its author', async () => {
  const { send, manager, jose } = await setUp();

  await send([working(jose)], { intent: 'save' });

  expect((await manager.pull()).recordsOf('timecard')).toEqual([]);
});

it('gives a signed card whole to the rest of the team', async () => {
  const { send, sign, manager, jose, irina } = await setUp();

  const card = await send([await sign(working(jose)), absent(irina)]);

  expect((await manager.pull()).recordsOf('timecard')).toEqual([card]);
});

it('lets the office fetch the picture of a signature', async () => {
  const { send, sign, manager, jose } = await setUp();

  const card = await send([await sign(working(jose))]);

  expect((await manager.request('GET', `/media/${card.crew[0].signature.id}`)).status).toBe(200);
});

it('flags a card that arrives after its project closed', async () => {
  const { company, admin, jose } = await setUp();
  const closed = await company.addProject({ status: 'closed' });

  const card = await sendTimecard(admin, { projectId: closed.id, crew: [working(jose)] });

  expect(card.flags).toEqual(['projectClosed']);
});

describe('refuses', () => {
  it.each([
    ['an empty crew', () => [], /at least one employee/],
    ['negative hours', (jose) => [working(jose, { regHours: '-1' })], /from 0 to 24/],
    ['blank hours', (jose) => [working(jose, { regHours: '', otHours: '' })], /Enter the hours/],
    [
      'someone present with no line',
      (jose) => [{ ...working(jose), lines: [] }],
      /Enter the hours/,
    ],
    ['lines that pass 24 hours', (jose) => [working(jose, {}, { otHours: '8.25' })], /24.25 hours/],
    ['an absence with no reason', (jose) => [absent(jose, ' ')], /Give a reason/],
    ['an employee listed twice', (jose) => [working(jose), working(jose)], /twice/],
    ['more than 500 lines', (jose) => [working(jose, ...Array(501).fill({}))], /at most 500/],
  ])('%s', async (_what, crewOf, message) => {
    const { answerTo, jose } = await setUp();

    expect(await answerTo(crewOf(jose))).toMatchObject({
      status: 422,
      message: expect.stringMatching(message),
    });
  });

  it('an employee of another company', async () => {
    const { answerTo } = await setUp();
    const { jose: outsider } = await setUp();

    expect((await answerTo([working(outsider, { tradeId: null })])).status).toBe(422);
  });

  it('a trade of another company', async () => {
    const { answerTo, jose } = await setUp();
    const { trade } = await setUp();

    expect((await answerTo([working(jose, { tradeId: trade.id })])).status).toBe(422);
  });

  it('an employee who is listed only for another project', async () => {
    const { answerTo, company } = await setUp();
    const local = newEmployee('Alex Kim', { projectId: (await company.addProject()).id });
    await company.addLists({ employees: [local] });

    expect((await answerTo([working(local)])).message).toMatch(/Alex Kim.*not on this project/);
  });

  it('a signature that was made for other hours', async () => {
    const { answerTo, sign, jose } = await setUp();
    const { signature } = await sign(working(jose));

    const answer = await answerTo([{ ...working(jose, { regHours: '6' }), signature }]);

    expect(answer.message).toMatch(/José Peña signed for other hours/);
  });

  it('one picture as the signature of two people', async () => {
    const { answerTo, sign, jose, irina } = await setUp();
    const crew = [await sign(working(jose)), await sign(working(irina))];
    crew[1].signature.id = crew[0].signature.id;

    expect((await answerTo(crew)).message).toBe('Each employee signs for themselves.');
  });

  it('a signature whose picture was never uploaded', async () => {
    const { answerTo, sign, jose } = await setUp();
    const worker = await sign(working(jose));
    worker.signature.id = randomUUID();

    expect((await answerTo([worker])).message).toMatch(/not been uploaded/);
  });

  it('a change to a submitted card', async () => {
    const { answerTo, send, jose } = await setUp();
    const card = await send([working(jose)]);

    const answer = await answerTo([working(jose, { otHours: '4' })], { recordId: card.id });

    expect(answer).toMatchObject({ status: 409, record: card });
  });

  it('deleting a rejected card', async () => {
    const { answerTo, send, manager, jose } = await setUp();
    const card = await send([working(jose)]);
    await rejectTimecard(manager, card);

    expect((await answerTo([], { recordId: card.id, intent: 'delete' })).status).toBe(409);
  });
});

describe('when two projects each give one employee a long shift', () => {
  async function twoShifts(secondHours = '13') {
    const { send, company, admin, foreman, project, jose } = await setUp();
    const elsewhere = await company.addProject();
    const first = await send([working(jose, { regHours: '12' })]);
    const second = await sendTimecard(admin, {
      projectId: elsewhere.id,
      crew: [working(jose, { regHours: secondHours })],
    });
    const flags = async () => (await admin.get('/api/timecards')).rows.map((card) => card.flags);

    return { admin, foreman, project, first, second, flags };
  }

  it('flags both cards', async () => {
    const { flags } = await twoShifts();

    expect(await flags()).toEqual([['over24Hours'], ['over24Hours']]);
  });

  it('flags nothing at exactly 24 hours', async () => {
    const { flags } = await twoShifts('12');

    expect(await flags()).toEqual([[], []]);
  });

  it('clears the flags when one is voided', async () => {
    const { admin, second, flags } = await twoShifts();

    await voidTimecard(admin, second);

    expect(await flags()).toEqual([[], []]);
  });

  it('clears the flags when one is corrected to another date', async () => {
    const { admin, foreman, first, flags } = await twoShifts();
    await rejectTimecard(admin, first);

    await sendTimecard(foreman, { ...first, date: '2027-01-06' }, { recordId: first.id });

    expect(await flags()).toEqual([[], []]);
  });
});
