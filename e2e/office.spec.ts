import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { addSupplier, orderLine, receiptChange, sendRequest } from '../dev/fixtures/purchasing.ts';
import {
  approveTimecards,
  crewedCompany,
  sendTimecard,
  WORK_DAY,
  working,
} from '../dev/fixtures/timecards.ts';
import { tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

test('a timecard that was entered twice reaches payroll once', async ({ server, openOffice }) => {
  const { project, foreman, manager, jose } = await crewedCompany(server);
  const card = { projectId: project.id, crew: [working(jose)] };
  await sendTimecard(foreman, card);
  await sendTimecard(foreman, card);
  const office = await openOffice(manager.email);
  const dialog = office.getByRole('dialog');

  await test.step('approving the week warns of it', async () => {
    await office.goto(`/timecards?week=${WORK_DAY}`);
    await tap(office, 'Approve week');

    await expect(dialog).toContainText('1 employee on two cards');
    await tap(office, 'Cancel');
  });

  await test.step('one card is voided', async () => {
    await office.getByRole('row', { name: jose.name }).getByRole('link').first().click();
    await tap(office, 'Void');
    await dialog.getByLabel('Reason').fill('Entered twice');
    await tap(dialog, 'Void');

    await expect(dialog).toBeHidden();
  });

  await test.step('the other is approved from Activity', async () => {
    await office.getByRole('link', { name: 'Activity' }).click();
    await office.getByRole('link', { name: 'Timecards to approve 1' }).click();
    await office.getByRole('table', { name: 'Timecards' }).getByRole('link').click();
    await tap(office, 'Approve');

    await expect(office.locator('main header')).toContainText('Approved');
  });

  await test.step('payroll says what its file covers', async () => {
    await office.goto(`/timecards/payroll?week=${WORK_DAY}`);

    await expect(office.getByText('The file will hold 8 regular hours.')).toBeVisible();
    await expect(office.getByText(`${project.name}. An admin can add you`)).toBeVisible();
  });
});

test('an export whose download fails says where the file is', async ({ server, openOffice }) => {
  const { project, foreman, manager, jose } = await crewedCompany(server);
  const card = await sendTimecard(foreman, { projectId: project.id, crew: [working(jose)] });
  await approveTimecards(manager, [card]);
  const office = await openOffice(manager.email);
  await office.goto(`/timecards/payroll?week=${WORK_DAY}`);
  await office.route(/format=csv/, (route) => route.abort());

  await tap(office, 'Export CSV');

  await expect(office.getByRole('alert')).toContainText('Earlier exports');
  await expect(office.getByRole('region', { name: 'Earlier exports' })).toBeVisible();
});

test('a new PO starts with the project’s last tax rate', async ({ server, openOffice }) => {
  const { manager, issue } = await buyingCompany(server);
  await issue({ taxRate: '8.25' });
  const office = await openOffice(manager.email);

  await office.goto('/purchase-orders/new');

  await expect(office.getByLabel('Tax (%)')).toHaveValue('8.25');
});

test('emailing a PO asks for a missing address', async ({ server, openOffice }) => {
  const { manager, issue } = await buyingCompany(server);
  const supplier = await addSupplier(manager, { name: 'Foss Lighting', email: '' });
  const order = await issue({ supplierId: supplier.id });
  const office = await openOffice(manager.email);
  await office.goto(`/purchase-orders/${order.id}`);

  await tap(office, 'Email supplier');
  await office.getByRole('textbox', { name: 'Email' }).fill('orders@foss.test');
  await tap(office, 'Save', 'Send');

  expect((await server.inbox.waitFor('orders@foss.test', /PO-0001/)).attachments).toHaveLength(1);
});

test('a PO for part of a request leads on to the rest', async ({ server, openOffice }) => {
  const { project, foreman, manager, issue } = await buyingCompany(server);
  const request = await sendRequest(foreman, project.id);
  const order = await issue({ requestId: request.id, lines: [orderLine({ requestLine: 1 })] });
  const office = await openOffice(manager.email);
  await office.goto(`/purchase-orders/${order.id}`);

  await office.getByRole('link', { name: 'Order the rest' }).click();

  await expect(office.getByLabel('Description of line 1')).toHaveValue('Strut nut');
});

test('a project that got all that it ordered shows 100%', async ({ server, openOffice }) => {
  const { foreman, manager, issue } = await buyingCompany(server);
  const order = await issue({ lines: [orderLine({ qty: '1', unitPrice: '327.72' })] });
  await foreman.send(receiptChange(order, ['1']));
  const office = await openOffice(manager.email);

  await office.goto('/purchase-orders/costs');

  await expect(office.getByRole('table')).toContainText('100%');
});

test('a record that arrives while its page is first loading shows up', async ({
  server,
  openOffice,
}) => {
  const { project, foreman, manager, jose } = await crewedCompany(server);
  const office = await openOffice(manager.email);
  await office.clock.setFixedTime(`${WORK_DAY}T20:00:00Z`);
  await office.reload();

  async function answerLate(route) {
    const response = await route.fetch();
    const heard = office.waitForResponse('**/me');
    await sendTimecard(foreman, { projectId: project.id, crew: [working(jose)] });
    await heard;
    await route.fulfill({ response });
  }
  await office.route('**/api/timecards/week*', answerLate, { times: 1 });
  await office.getByRole('link', { name: 'Timecards', exact: true }).click();

  await expect(office.getByRole('row', { name: jose.name })).toBeVisible();
});
