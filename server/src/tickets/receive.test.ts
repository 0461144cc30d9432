import { labourLine, materialLine, unlistedLine } from '@triplicate/domain/tickets/lines';
import { NO_WORK } from '@triplicate/domain/tickets/ticket';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { uploadPhoto } from '../../../dev/fixtures/pictures.ts';
import {
  sendTicket,
  signedOnSite,
  ticketChange,
  ticketingCompany,
  ticketNow,
} from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';
import { trades } from '../lists/tables.ts';

const server = await testServer();

const OPEN = { intent: 'save' };

it('totals a ticket itself, whatever the phone says', async () => {
  const { submit } = await ticketingCompany(server);

  const ticket = await submit({ costTotal: '1.00', status: 'priced', number: 99, signed: true });

  expect(ticket).toMatchObject({
    costTotal: '582.50',
    status: 'submitted',
    number: 1,
    signed: false,
    flags: [],
  });
});

it('numbers tickets per project', async () => {
  const { company, admin, project, work } = await ticketingCompany(server);
  const other = await company.addProject();

  const results = await admin.push(
    [project, other, project].map(({ id }) => ticketChange(id, work())),
  );

  expect(results.map(({ record }) => record.number)).toEqual([1, 1, 2]);
});

it('makes one ticket of five identical pushes', async () => {
  const { foreman, manager, project, work } = await ticketingCompany(server);
  const change = ticketChange(project.id, work());

  await Promise.all(Array.from({ length: 5 }, () => foreman.send(change)));

  expect((await manager.pull()).recordsOf('ticket')).toMatchObject([{ number: 1 }]);
});

it('refuses a change to a submitted ticket', async () => {
  const { foreman, project, submit } = await ticketingCompany(server);
  const ticket = await submit();

  const [result] = await foreman.push([
    ticketChange(project.id, { ...ticket, materials: [] }, { recordId: ticket.id }),
  ]);

  expect(result).toMatchObject({ status: 409, record: { costTotal: '582.50' } });
});

it('keeps the signature that was made on site', async () => {
  const { foreman, work, submit } = await ticketingCompany(server);
  const signed = await signedOnSite(foreman, work());

  expect(await submit(signed)).toMatchObject({ signed: true, signature: signed.signature });
});

it('refuses work that is not what the client signed', async () => {
  const { foreman, work, submit } = await ticketingCompany(server);
  const signed = await signedOnSite(foreman, work());

  await expect(submit({ ...signed, materials: [] })).rejects.toThrow('sign again');
});

it('flags a ticket that arrives after its project closed', async () => {
  const { company, admin, work } = await ticketingCompany(server);
  const closed = await company.addProject({ status: 'closed' });

  expect((await sendTicket(admin, closed.id, work())).flags).toEqual(['projectClosed']);
});

it.each([
  ['An employee', (ours, theirs) => ({ labour: [labourLine(theirs.employee, ours.trade, '8')] })],
  ['A trade', (ours, theirs) => ({ labour: [labourLine(ours.employee, theirs.trade, '8')] })],
  ['A material', (_ours, theirs) => ({ materials: [materialLine(theirs.box, '1')] })],
])('%s of another company is refused', async (what, linesOf) => {
  const ours = await ticketingCompany(server);
  const theirs = await ticketingCompany(server);

  await expect(ours.submit(linesOf(ours, theirs))).rejects.toThrow(
    `${what} on this ticket is not on`,
  );
});

it('refuses a material of another project', async () => {
  const { company, submit } = await ticketingCompany(server);
  const elsewhere = newMaterial('Floor box', { projectId: (await company.addProject()).id });
  await company.addLists({ materials: [elsewhere] });

  await expect(submit({ materials: [materialLine(elsewhere, '1')] })).rejects.toThrow(
    'not on the project’s list',
  );
});

describe('rates', () => {
  const raiseRate = ({ company, trade }) =>
    company.write(({ tx, stamp }) =>
      tx.update(trades).set({ regularRate: '60', stamp }).where(eq(trades.id, trade.id)),
    );

  async function withProjectRate() {
    const firm = await ticketingCompany(server);
    const override = newTrade('Electrician', {
      projectId: firm.project.id,
      overridesId: firm.trade.id,
      regularRate: '80.00',
    });
    await firm.company.addLists({ trades: [override] });
    return { ...firm, override };
  }

  it('stay as the phone showed them when the list changed before the sync, with a flag', async () => {
    const firm = await ticketingCompany(server);
    const submittedOffline = firm.work();
    await raiseRate(firm);

    await firm.submit(submittedOffline);

    expect((await firm.manager.get('/api/tickets')).rows).toMatchObject([
      { costTotal: '582.50', flags: ['ratesDiffer'] },
    ]);
  });

  it('stay frozen when the list changes later', async () => {
    const firm = await ticketingCompany(server);
    const ticket = await firm.submit();

    await raiseRate(firm);

    expect(await ticketNow(firm.manager, ticket)).toEqual(ticket);
  });

  it('of the project raise no flag', async () => {
    const { employee, override, submit } = await withProjectRate();

    expect((await submit({ labour: [labourLine(employee, override, '8')] })).flags).toEqual([]);
  });

  it('of the company are flagged where the project overrides them', async () => {
    const { submit } = await withProjectRate();

    expect((await submit()).flags).toEqual(['ratesDiffer']);
  });
});

describe('an open ticket', () => {
  it('reaches the rest of the team', async () => {
    const { company, project, submit } = await ticketingCompany(server);
    const teammate = await company.addUser('Maria Kowalski', 'field', [project.id]);

    await submit({}, OPEN);

    expect((await teammate.pull()).recordsOf('ticket')).toMatchObject([
      { status: 'open', costTotal: '582.50' },
    ]);
  });

  it('keeps its number when it is submitted', async () => {
    const { submit } = await ticketingCompany(server);
    const first = await submit({}, OPEN);
    await submit();

    expect(await submit(first, { recordId: first.id })).toMatchObject({
      number: 1,
      status: 'submitted',
    });
  });

  it('keeps a number that is only half typed', async () => {
    const { submit } = await ticketingCompany(server);

    const ticket = await submit({ materials: [unlistedLine('Wire', '1,000')] }, OPEN);

    expect(ticket.materials).toMatchObject([{ quantity: '1,000' }]);
  });

  it('can’t change its reference', async () => {
    const { submit } = await ticketingCompany(server);
    const { id } = await submit({ reference: 'K7M-2QX' }, OPEN);

    await expect(submit({ reference: 'K7M-2QY' }, { recordId: id })).rejects.toThrow(
      'reference can’t change',
    );
  });

  it('can be changed by its author alone', async () => {
    const { manager, project, submit } = await ticketingCompany(server);
    const ticket = await submit({}, OPEN);

    await expect(sendTicket(manager, project.id, ticket, { recordId: ticket.id })).rejects.toThrow(
      'Only its author',
    );
  });

  it('shows the office its photos', async () => {
    const { foreman, manager, submit } = await ticketingCompany(server);
    const photo = await uploadPhoto(foreman);

    await submit({ photos: [photo] }, OPEN);

    expect((await manager.request('GET', `/media/${photo.id}`)).status).toBe(200);
  });

  it('hides its photos again once it is deleted', async () => {
    const { foreman, manager, submit } = await ticketingCompany(server);
    const photo = await uploadPhoto(foreman);
    const ticket = await submit({ photos: [photo] }, OPEN);

    await foreman.send(
      ticketChange(
        ticket.projectId,
        { ...ticket, ...NO_WORK },
        { recordId: ticket.id, intent: 'delete' },
      ),
    );

    expect((await manager.request('GET', `/media/${photo.id}`)).status).toBe(404);
  });
});
