import { expect, it } from 'vitest';
import { draftChangeOrder } from '../../../dev/fixtures/change-orders.ts';
import { pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import { linkClient, linkIn } from '../../../dev/fixtures/signing.ts';
import { signedOnSite, ticketingCompany } from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const ANY_PRICE = /\$|582\.5|3\.25|\bpric|\brate\b/i;

async function askedByEmail() {
  const firm = await ticketingCompany(server);
  const ticket = await firm.submit({ requestSignature: true });
  await server.deliverMail();

  const [email] = server.inbox.sentTo(firm.project.clientEmail);
  return { ...firm, ticket, email, link: linkClient(server, linkIn(email)) };
}

it('emails the client a PDF with hours and quantities, but no prices', async () => {
  const { email } = await askedByEmail();

  const [page] = await pagesOfPdf(email.attachments[0].content);

  expect(page).toMatch(/José Peña Electrician 8 2[^]*Square box 10 ea/);
  expect(page + email.text).not.toMatch(ANY_PRICE);
});

it('gives the signing page no prices, even once the ticket is priced', async () => {
  const { manager, ticket, link } = await askedByEmail();
  await draftChangeOrder(manager, [ticket]);

  const page = JSON.stringify(await link.open());

  expect(page).toContain(ticket.reference);
  expect(page).not.toMatch(ANY_PRICE);
});

it('tells the phone when the client has signed by the link', async () => {
  const { foreman, link } = await askedByEmail();
  const { next } = await foreman.pull();

  await link.sign('Ana Petrova');

  expect((await foreman.pull(next)).recordsOf('ticket')).toMatchObject([{ signed: true }]);
});

it('ends the link when the ticket is voided', async () => {
  const { manager, ticket, link } = await askedByEmail();

  await manager.post(`/api/tickets/${ticket.id}/void`, { reason: 'Entered twice' });

  expect((await link.sign('Ana Petrova')).status).toBe(410);
});

it('sends no link for a ticket that was signed on site after all', async () => {
  const { foreman, project, work, submit } = await ticketingCompany(server);
  await submit(await signedOnSite(foreman, work({ requestSignature: true })));

  await server.deliverMail();

  expect(server.inbox.sentTo(project.clientEmail)).toEqual([]);
});
