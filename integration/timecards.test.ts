import { signedContentOf } from '@triplicate/domain/timecards/signing';
import { describe, expect, it } from 'vitest';
import { TINY_PICTURE } from '@/dev/node/device';
import { collectSignature } from '@/lib/signatures/collect';
import { release } from '@/lib/sync/outbox';
import {
  blankTimecard,
  deleteTimecard,
  saveTimecard,
  submitTimecard,
} from '@/lib/timecards/drafts';
import { crewHoursOn, earlierCostCodes, lastCrew, listTimecards } from '@/lib/timecards/queries';
import {
  crewedCompany,
  rejectTimecard,
  sendTimecard,
  voidTimecard,
  working,
} from '../dev/fixtures/timecards.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf } from './phone.ts';

const MINUTE = 60_000;

const server = await testServer();

async function setUp() {
  const crewed = await crewedCompany(server);
  const phone = await phoneOf(server, crewed.foreman);
  const card = blankTimecard(phone.account, crewed.project.id);

  async function sign(worker) {
    const signer = { signerName: worker.employeeName, signerRole: 'employee' };
    const content = signedContentOf(card, worker);
    const signature = await collectSignature(phone.account, TINY_PICTURE, { ...signer, content });
    return { ...worker, signature };
  }

  return {
    ...crewed,
    phone,
    card,
    sign,
    submit: ({ account }, crew) => submitTimecard(account, card, { date: card.date, crew }),
    save({ account }, crew) {
      saveTimecard(account, card, { date: card.date, crew });
      release(account, card.id);
    },
    cardsOn: ({ account }) => listTimecards(account.db, card.projectId, 10),
    inOffice: () => crewed.manager.get(`/api/timecards/${card.id}`),
  };
}

it('brings the office a signature that was made over hours as typed', async () => {
  const { phone, sign, submit, inOffice, jose } = await setUp();
  const typed = { regHours: '7,5', otHours: '', costCode: ' 26\0-100\ud83d ' };
  submit(phone, [await sign(working(jose, typed))]);

  await phone.sync();

  expect((await inOffice()).signatures).toMatchObject([
    { signerName: 'José Peña', collectorName: 'Dana Reyes', clockFlagged: false },
  ]);
});

it('flags a signature from a phone whose clock is off', async () => {
  const { phone, sign, submit, inOffice, jose } = await setUp();
  phone.device.now = () => new Date(Date.now() + 11 * MINUTE);
  submit(phone, [await sign(working(jose))]);

  await phone.sync();

  expect((await inOffice()).signatures).toMatchObject([{ clockFlagged: true }]);
});

it('keeps the others’ signatures through a rejection and its correction', async () => {
  const { phone, manager, sign, submit, cardsOn, inOffice, jose, irina } = await setUp();
  submit(phone, [await sign(working(jose)), await sign(working(irina))]);
  await phone.sync();
  await rejectTimecard(manager, cardsOn(phone)[0]);
  await phone.sync();

  const [rejected] = cardsOn(phone);
  const crew = [rejected.crew[0], working(irina, { regHours: '4' })];
  submitTimecard(phone.account, rejected, { date: rejected.date, crew });
  await phone.sync();

  expect(await inOffice()).toMatchObject({
    timecard: { status: 'submitted', round: 2, reason: null },
    signatures: [{ signerName: 'José Peña' }],
  });
});

it('keeps an unsent card whole when its author is taken off the project', async () => {
  const { phone, company, foreman, project, submit, cardsOn, jose } = await setUp();
  const { crew } = submit(phone, [working(jose)]);

  await company.leave(foreman.id, project.id);
  await phone.sync();

  expect(cardsOn(phone)).toMatchObject([{ syncState: 'error', crew }]);
});

describe('a draft on two devices', () => {
  async function onTwoDevices() {
    const context = await setUp();
    const { phone, company, foreman, save, jose } = context;
    save(phone, [working(jose)]);
    await phone.sync();

    return { ...context, tablet: await phoneOf(server, await company.signIn(foreman)) };
  }

  async function submittedOnTablet() {
    const context = await onTwoDevices();
    context.submit(context.tablet, [working(context.jose)]);
    await context.tablet.sync();
    return context;
  }

  it('leaves both when it is deleted on one', async () => {
    const { phone, tablet, card, cardsOn } = await onTwoDevices();

    deleteTimecard(phone.account, card);
    await phone.sync();
    await tablet.sync();

    expect(cardsOn(tablet)).toEqual([]);
  });

  it('is recovered if it holds a signature that the submitted card lacks', async () => {
    const { phone, sign, save, cardsOn, jose } = await submittedOnTablet();
    const { signature } = await sign(working(jose));

    save(phone, [{ ...working(jose), signature }]);
    await phone.sync();

    expect(cardsOn(phone).filter((card) => card.recovered)).toMatchObject([
      { status: 'draft', syncState: 'synced', crew: [{ signature }] },
    ]);
  });

  it('is not recovered if it says the same as the submitted card', async () => {
    const { phone, save, cardsOn, jose } = await submittedOnTablet();

    save(phone, [working(jose, { regHours: '8,0', otHours: '' })]);
    await phone.sync();

    expect(cardsOn(phone)).toMatchObject([{ status: 'submitted' }]);
  });

  it('does not replace a rejected submission that its device never saw', async () => {
    const { phone, tablet, manager, submit, cardsOn, inOffice, irina } = await submittedOnTablet();
    await rejectTimecard(manager, cardsOn(tablet)[0]);

    submit(phone, [working(irina)]);
    await phone.sync();

    expect((await inOffice()).timecard).toMatchObject({
      status: 'rejected',
      crew: [{ employeeName: 'José Peña' }],
    });
  });

  it('does not count twice in the daily report once recovered', async () => {
    const { phone, card, save, jose } = await submittedOnTablet();

    save(phone, [working(jose, { regHours: '9' })]);
    await phone.sync();

    expect(crewHoursOn(phone.account.db, card.projectId, card.date)).toMatchObject([
      { regHours: '8' },
    ]);
  });
});

describe('with cards from three earlier days', () => {
  async function withHistory() {
    const context = await setUp();
    const { phone, foreman, manager, project, jose, irina, marcus } = context;
    const send = (author, date, employee, costCode) =>
      sendTimecard(author, {
        projectId: project.id,
        date,
        crew: [working(employee, { costCode })],
      });

    await send(foreman, '2027-01-04', jose, 'Conduit');
    await voidTimecard(manager, await send(foreman, '2027-01-05', marcus, ''));
    await send(manager, '2027-01-06', irina, 'Wire');
    await phone.sync();
    return context;
  }

  it('repeats the foreman’s own last crew that is not void', async () => {
    const { phone, card } = await withHistory();

    expect(lastCrew(phone.account.db, card).crew).toMatchObject([{ employeeName: 'José Peña' }]);
  });

  it('offers the latest cost code first', async () => {
    const { phone, card } = await withHistory();

    expect(earlierCostCodes(phone.account.db, card)).toEqual(['Wire', 'Conduit']);
  });
});
