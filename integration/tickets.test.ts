import { signedWorkOf } from '@triplicate/domain/tickets/signed-work';
import { trades } from '@triplicate/server/lists/tables';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { collectSignature } from '@/lib/signatures/collect';
import { release } from '@/lib/sync/outbox';
import { deleteTicket, saveTicket, startTicket, submitTicket } from '@/lib/tickets/drafts';
import { findTicket, listTickets } from '@/lib/tickets/queries';
import { signaturePicture } from '../dev/fixtures/pictures.ts';
import { ticketingCompany, ticketNow } from '../dev/fixtures/tickets.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf } from './phone.ts';

const server = await testServer();

/** Edits an open ticket and closes its editor. */
function edit({ account }, ticket, entered) {
  const saved = saveTicket(account, ticket, entered);
  release(account, ticket.id);
  return saved;
}

async function sign(phone, ticket) {
  const ink = `data:image/png;base64,${(await signaturePicture('Ana')).toString('base64')}`;
  const signing = {
    signerName: 'Ana Petrova',
    signerRole: 'client',
    content: signedWorkOf(ticket),
  };
  return edit(phone, ticket, { signature: await collectSignature(phone.account, ink, signing) });
}

async function openOnPhone() {
  const firm = await ticketingCompany(server);
  const phone = await phoneOf(server, firm.foreman);
  const started = startTicket(phone.account, firm.project.id);
  const ticket = edit(phone, started, firm.work({ reference: started.reference }));

  const ticketsOn = ({ account }) =>
    listTickets(account.db, { projectId: firm.project.id }, 10).sort(
      (one, other) => one.number - other.number,
    );
  return { ...firm, phone, ticket, ticketsOn };
}

async function openOnTwoDevices() {
  const opened = await openOnPhone();
  await opened.phone.sync();
  return { ...opened, tablet: await phoneOf(server, await opened.company.signIn(opened.foreman)) };
}

it('gets a number when it syncs, under the same reference', async () => {
  const { phone, ticket, ticketsOn } = await openOnPhone();

  await phone.sync();

  expect(ticketsOn(phone)).toMatchObject([
    { number: 1, reference: ticket.reference, syncState: 'synced' },
  ]);
});

it('brings the office a ticket that was signed offline', async () => {
  const { manager, phone, ticket } = await openOnPhone();
  submitTicket(phone.account, await sign(phone, ticket), {});

  await phone.sync();

  expect(await manager.get(`/api/tickets/${ticket.id}`)).toMatchObject({
    ticket: { status: 'submitted', costTotal: '582.50' },
    signatures: [{ signerName: 'Ana Petrova', collectorName: 'Dana Reyes', clockFlagged: false }],
  });
});

it('keeps the phone’s total when a rate changes between an offline submit and its sync', async () => {
  const { company, manager, trade, phone, ticket } = await openOnPhone();
  submitTicket(phone.account, ticket, {});
  await company.write(({ tx, stamp }) =>
    tx.update(trades).set({ regularRate: '60', stamp }).where(eq(trades.id, trade.id)),
  );

  await phone.sync();

  expect(findTicket(phone.account.db, ticket.id).costTotal).toBe('582.50');
  expect(await ticketNow(manager, ticket)).toMatchObject({
    costTotal: '582.50',
    flags: ['ratesDiffer'],
  });
});

it('recovers its own signed version when the ticket was submitted elsewhere', async () => {
  const { phone, tablet, ticket, ticketsOn } = await openOnTwoDevices();
  submitTicket(tablet.account, ticket, { description: 'From the tablet' });
  await tablet.sync();
  await sign(phone, edit(phone, ticket, { description: 'From the phone' }));

  await phone.sync();

  expect(ticketsOn(phone)).toMatchObject([
    { description: 'From the tablet', status: 'submitted', recovered: false },
    {
      description: 'From the phone',
      status: 'open',
      recovered: true,
      signed: true,
      syncState: 'synced',
    },
  ]);
});

it('recovers nothing when both devices submitted the same work', async () => {
  const { phone, tablet, ticket, ticketsOn } = await openOnTwoDevices();
  submitTicket(tablet.account, ticket, {});
  await tablet.sync();
  submitTicket(phone.account, ticket, {});

  await phone.sync();

  expect(ticketsOn(phone)).toMatchObject([{ status: 'submitted', syncState: 'synced' }]);
});

it('removes a deleted open ticket from a teammate’s phone', async () => {
  const { manager, phone, ticket, ticketsOn } = await openOnPhone();
  await phone.sync();
  const teammates = await phoneOf(server, manager);
  expect(ticketsOn(teammates)).toHaveLength(1);

  deleteTicket(phone.account, ticket);
  await phone.sync();
  await teammates.sync();

  expect(ticketsOn(teammates)).toEqual([]);
});

it('keeps an unsent ticket when the module is turned off', async () => {
  const { company, phone, ticket, ticketsOn } = await openOnPhone();
  submitTicket(phone.account, ticket, {});
  await company.change({ pm: false });

  await phone.sync();

  expect(ticketsOn(phone)).toMatchObject([{ costTotal: '582.50', syncState: 'error' }]);
});
