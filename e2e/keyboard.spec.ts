import { formInApproval } from '../dev/fixtures/approvals.ts';
import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { draftChangeOrder } from '../dev/fixtures/change-orders.ts';
import { newMaterial } from '../dev/fixtures/lists.ts';
import { ticketingCompany } from '../dev/fixtures/tickets.ts';
import { expect, test } from './support/test.ts';

const MOST_TABS = 40;

async function tabTo(within, role, name) {
  const target = within.getByRole(role, { name, exact: true });
  await target.waitFor();

  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element.matches(':focus-visible'))) return target;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

async function choose(within, role, name) {
  await (await tabTo(within, role, name)).press('Enter');
}

test('an approver rejects a form by keyboard alone', async ({ server, openOffice }) => {
  const { manager } = await formInApproval(server);
  const office = await openOffice(manager.email);

  await choose(office, 'link', 'Forms to approve 1');
  await choose(office, 'link', 'Daily report #1');
  await expect(office.getByRole('main')).toBeFocused();

  await choose(office, 'button', 'Reject');
  await expect(office.getByRole('textbox', { name: 'Reason' })).toBeFocused();
  await office.keyboard.type('Which level?');
  await choose(office.getByRole('dialog'), 'button', 'Reject');

  await expect(office.getByRole('alert')).toContainText('Which level?');
});

test('a buyer issues a PO with no request by keyboard alone', async ({ server, openOffice }) => {
  const { company, manager } = await buyingCompany(server);
  await company.addLists({
    materials: [newMaterial('EMT conduit', { unit: 'ft', unitPrice: '142.6', per: 100 })],
  });
  const office = await openOffice(manager.email);

  await choose(office, 'link', 'Purchase orders');
  await choose(office, 'link', 'New PO');
  await tabTo(office, 'combobox', 'Order from');
  await office.keyboard.type('Narrows');
  await tabTo(office, 'combobox', 'Add a material');
  await office.keyboard.press('ArrowDown');
  await office.getByRole('option', { name: /EMT conduit/ }).waitFor();
  await office.keyboard.press('Enter');
  await expect(office.getByLabel('Quantity of line 1')).toBeFocused();
  await office.keyboard.type('500');
  await choose(office, 'button', 'Review and issue');
  await choose(office, 'button', 'Issue PO');

  await expect(office.getByRole('row', { name: /500 ft to come/ })).toContainText('$713.00');
});

test('Esc gives the focus back to a button that saved before it asked', async ({
  server,
  openOffice,
}) => {
  const { manager, submit } = await ticketingCompany(server);
  const order = await draftChangeOrder(manager, [await submit()]);
  const office = await openOffice(manager.email);
  await office.goto(`/change-orders/${order.id}`);
  const send = office.getByRole('button', { name: 'Send to client' });
  await send.press('Enter');
  await expect(office.getByLabel('Client’s email')).toBeFocused();

  await office.keyboard.press('Escape');

  await expect(send).toBeFocused();
});

test('a half-filled dialog closes only on a second Esc', async ({ server, openOffice }) => {
  const { manager, submit } = await ticketingCompany(server);
  const office = await openOffice(manager.email);
  await office.goto(`${server.url}/tickets/${(await submit()).id}`);
  await office.getByRole('button', { name: 'Void' }).click();
  await office.getByLabel('Reason').fill('Entered twice');

  await office.keyboard.press('Escape');
  await expect(office.getByText('Press Esc again')).toBeVisible();
  await office.keyboard.press('Escape');

  await expect(office.getByRole('dialog')).toHaveCount(0);
});
