import { beforeAll, describe, expect, it } from 'vitest';
import { pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import {
  absent,
  approveTimecards,
  crewedCompany,
  rejectTimecard,
  sendTimecard,
  signed,
  voidTimecard,
  working,
} from '../../../dev/fixtures/timecards.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

/** José signed, Irina didn't, and Marcus was sick. */
async function submittedCard() {
  const crewed = await crewedCompany(server);
  const { foreman, manager, project, jose, irina, marcus } = crewed;
  const projectId = project.id;
  const crew = [
    await signed(foreman, { projectId }, working(jose, { otHours: '1.5' })),
    working(irina),
    absent(marcus),
  ];
  const card = await sendTimecard(foreman, { projectId, crew });

  return {
    ...crewed,
    card,
    stored: async ({ id } = card) => (await manager.get(`/api/timecards/${id}`)).timecard,
    resubmit: () => sendTimecard(foreman, card, { recordId: card.id }),
  };
}

it('lists a card with its hours and missing signatures', async () => {
  const { manager } = await submittedCard();

  expect((await manager.get('/api/timecards')).rows).toMatchObject([
    { regHours: '16', otHours: '1.5', present: 2, unsigned: 1 },
  ]);
});

it('filters the list by status', async () => {
  const { manager } = await submittedCard();

  expect((await manager.get('/api/timecards?status=approved')).rows).toEqual([]);
});

it('approves a card', async () => {
  const { manager, card, stored } = await submittedCard();

  await approveTimecards(manager, [card]);

  expect((await stored()).status).toBe('approved');
});

it('approves none of a week if one of its cards changed meanwhile', async () => {
  const { foreman, manager, card, stored } = await submittedCard();
  const friday = await sendTimecard(foreman, { ...card, date: '2027-01-08', crew: [card.crew[1]] });
  await rejectTimecard(manager, friday);

  await expect(approveTimecards(manager, [card, friday])).rejects.toThrow(/409.*already rejected/);

  expect((await stored()).status).toBe('submitted');
});

it('refuses to approve a round that the office has not seen', async () => {
  const { manager, card, resubmit } = await submittedCard();
  await rejectTimecard(manager, card);
  await resubmit();

  await expect(approveTimecards(manager, [card])).rejects.toThrow(/409.*submitted again/);
});

it('takes only one of an approval and a rejection in the same instant', async () => {
  const { manager, admin, card } = await submittedCard();

  const outcomes = await Promise.allSettled([
    approveTimecards(manager, [card]),
    rejectTimecard(admin, card),
  ]);

  expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it.each([
  ['rejecting', rejectTimecard],
  ['voiding', voidTimecard],
])('needs a reason for %s', async (_what, decide) => {
  const { manager, card } = await submittedCard();

  await expect(decide(manager, card, ' ')).rejects.toThrow(/422.*Give a reason/);
});

it('emails the reason for a rejection to the author', async () => {
  const { foreman, manager, card } = await submittedCard();

  await rejectTimecard(manager, card, 'Irina left at noon');
  await server.deliverMail();

  expect(server.inbox.sentTo(foreman.email)).toMatchObject([
    { text: expect.stringContaining('Irina left at noon') },
  ]);
});

describe('a correction that is saved but not resubmitted', () => {
  async function halfCorrected() {
    const submitted = await submittedCard();
    const { foreman, manager, card } = submitted;
    await rejectTimecard(manager, card, 'Irina was not there');

    const crew = card.crew.slice(0, 1);
    await sendTimecard(foreman, { ...card, crew }, { recordId: card.id, intent: 'save' });
    return { ...submitted, crew };
  }

  it('reaches its author’s devices', async () => {
    const { foreman, crew } = await halfCorrected();

    expect((await foreman.pull()).recordsOf('timecard')).toMatchObject([
      { status: 'rejected', reason: 'Irina was not there', crew },
    ]);
  });

  it('reaches nobody else’s', async () => {
    const { manager, card } = await halfCorrected();

    expect((await manager.pull()).recordsOf('timecard')).toMatchObject([{ crew: card.crew }]);
  });

  it('leaves the office’s copy as it was', async () => {
    const { stored, card } = await halfCorrected();

    expect((await stored()).crew).toEqual(card.crew);
  });
});

it('keeps the crew of a voided card', async () => {
  const { manager, card, stored } = await submittedCard();
  await approveTimecards(manager, [card]);

  await voidTimecard(manager, card, 'Entered twice');

  expect(await stored()).toMatchObject({
    status: 'void',
    reason: 'Entered twice',
    crew: card.crew,
  });
});

it('tells the author why a card was voided', async () => {
  const { foreman, manager, card } = await submittedCard();

  await voidTimecard(manager, card, 'Wrong project');

  expect(await deliveredTo(server, foreman.email, /was voided/)).toMatchObject([
    { text: expect.stringContaining('Wrong project') },
  ]);
});

it('records who did what', async () => {
  const { manager, card, resubmit } = await submittedCard();
  await rejectTimecard(manager, card);
  await approveTimecards(manager, [await resubmit()]);

  const { rows } = await manager.get(`/api/history?recordId=${card.id}`);

  expect(rows.map((event) => `${event.actorName} ${event.action}`)).toEqual([
    'Omar Haddad approved',
    'Dana Reyes resubmitted',
    'Omar Haddad rejected',
    'Dana Reyes submitted',
  ]);
});

describe('the PDF', () => {
  async function firstPageOf({ manager, card }) {
    const response = await manager.request('GET', `/api/timecards/${card.id}/pdf`);
    return (await pagesOfPdf(await response.bytes()))[0];
  }

  let page;
  beforeAll(async () => {
    page = await firstPageOf(await submittedCard());
  });

  it.each([
    ['hours', /José Peña\s+Electrician\s+26-100\s+8\s+1.5/],
    ['absences', /Marcus Bell: Sick/],
    ['who didn’t sign', /Not signed\s+Irina Volkova/],
    ['signatures', /Signatures\s+José Peña/],
  ])('prints %s', (_part, printed) => {
    expect(page).toMatch(printed);
  });

  it('prints why a card is void', async () => {
    const { manager, card } = await submittedCard();

    await voidTimecard(manager, card, 'Wrong project');

    expect(await firstPageOf({ manager, card })).toMatch(/Voided by the office\s+Wrong project/);
  });
});

it('lets nobody decide on a draft', async () => {
  const { admin, project, jose } = await submittedCard();
  const crew = [working(jose)];
  const draft = await sendTimecard(admin, { projectId: project.id, crew }, { intent: 'save' });

  const answer = await admin.request('POST', '/api/timecards/approve', { cards: [draft] });

  expect(answer.status).toBe(404);
});
