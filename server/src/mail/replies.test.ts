import { expect, it, vi } from 'vitest';
import { routed } from '../../../dev/fixtures/approvals.ts';
import { buyingCompany } from '../../../dev/fixtures/buying-company.ts';
import { draftChangeOrder } from '../../../dev/fixtures/change-orders.ts';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { ticketingCompany } from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();
const send = vi.spyOn(server.services.mailer, 'send');

async function replyAddressesGiven(recipient) {
  await server.deliverMail();
  return send.mock.calls.filter(([{ to }]) => to === recipient).map(([{ replyTo }]) => replyTo);
}

it('sends a supplier’s reply to the buyer', async () => {
  const { issue, manager, supplier } = await buyingCompany(server);

  await issue();

  expect(await replyAddressesGiven(supplier.email)).toEqual([manager.email]);
});

it('sends a client’s reply to whoever wrote the change order request', async () => {
  const { manager, project, submit } = await ticketingCompany(server);
  const order = await draftChangeOrder(manager, [await submit()]);

  await order.send();

  expect(await replyAddressesGiven(project.clientEmail)).toEqual([manager.email]);
});

it('sends a copied client’s reply to the form’s author', async () => {
  const { foreman, project } = await staffedCompany(server);

  await foreman.send(routed(dailyReportChange(project.id), { copyClient: true }));

  expect(await replyAddressesGiven(project.clientEmail)).toEqual([foreman.email]);
});

it('sends no reply to an author who has left the company', async () => {
  const { company, foreman, project, submit } = await ticketingCompany(server);
  await submit({ requestSignature: true });

  await company.changeUser(foreman.id, { active: false });

  expect(await replyAddressesGiven(project.clientEmail)).toEqual([undefined]);
});
