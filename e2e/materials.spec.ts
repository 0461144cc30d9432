import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { newMaterial } from '../dev/fixtures/lists.ts';
import {
  listedGoods,
  orderLine,
  receiptChange,
  sendRequest,
  unlistedGoods,
} from '../dev/fixtures/purchasing.ts';
import { setAirplaneMode, shown, sign, takePhoto, tap } from './support/phone.ts';
import { fillIn, follow, openTab } from './support/purchasing.ts';
import { expect, test } from './support/test.ts';

test('material goes from a request to a received PO', async ({ server, openPhone, openOffice }) => {
  const { company, project, foreman, manager } = await staffedCompany(server);
  const anchor = newMaterial('Wedge anchor', { unitPrice: '3.25' });
  await company.addLists({ materials: [anchor] });
  const office = await openOffice(manager.email);
  const phone = await openPhone(foreman.email);
  const orderRow = phone.getByRole('button', { name: /^PO-0001/ });

  await test.step('the foreman asks for it with no signal', async () => {
    await tap(phone, /Harbor View Clinic/);
    await setAirplaneMode(phone, true);
    await tap(phone, /^Materials/, 'New request', 'Add material', /Wedge anchor/);
    await fillIn(phone, 'Quantity (ea)', '100');
    await tap(phone, /^Needed by/, 'Done', 'Submit');
    await expect(shown(phone, 'pending')).toBeVisible();

    await setAirplaneMode(phone, false);
    await server.inbox.waitFor(manager.email, /Material request #1/);
  });

  await test.step('the office orders it from a new supplier, at the project’s own price', async () => {
    await company.addLists({
      materials: [
        newMaterial('Wedge anchor', {
          unitPrice: '3',
          projectId: project.id,
          overridesId: anchor.id,
        }),
      ],
    });
    await follow(office, 'Material requests');
    await follow(office, 'Material request #1');
    await follow(office, 'Start a PO');
    await tap(office, 'New supplier');
    await fillIn(office, 'Name', 'Narrows Electric Supply');
    await fillIn(office, 'Email', 'orders@narrows.test');
    await tap(office, 'Add supplier');
    await expect(office.getByRole('dialog')).toBeHidden();
    await fillIn(office, 'Tax (%)', '10');
    await fillIn(office, 'Freight', '25');
    await tap(office, 'Review and issue', 'Issue PO');

    await expect(office.getByRole('heading', { name: /^PO-0001/ })).toBeVisible();
  });

  await test.step('the supplier gets the PDF', async () => {
    const email = await server.inbox.waitFor('orders@narrows.test', /PO-0001/);

    expect(email.text).toContain('$355.00');
    expect(email.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  });

  await test.step('the foreman signs for 60', async () => {
    await setAirplaneMode(phone, true);
    await setAirplaneMode(phone, false);
    await openTab(phone, 'Orders');
    await orderRow.click();
    await fillIn(phone, 'Received now on line 1', '60');
    await takePhoto(phone);
    await tap(phone, 'Sign for the delivery');
    await sign(phone);
    await tap(phone, 'Receive');

    await expect(orderRow).toContainText('Partially received');
    await expect(office.getByAltText('Signature of Dana Reyes')).toBeVisible();
    await expect(office.getByAltText('Photo 1')).toBeVisible();
  });

  await test.step('50 more need a confirmation, and complete the PO', async () => {
    await orderRow.click();
    await fillIn(phone, 'Received now on line 1', '50');
    await tap(phone, 'Receive', 'Receive anyway');

    await expect(orderRow).toContainText('ReceivedOver-received');
    await expect(office.locator('main header')).toContainText('ReceivedOver-received');
  });
});

test('a buyer orders part of a request on the phone', async ({ server, openPhone }) => {
  const { company, project, foreman, manager } = await staffedCompany(server);
  const anchor = newMaterial('Wedge anchor', { unitPrice: '3.25' });
  await company.addLists({ materials: [anchor] });
  await sendRequest(foreman, project.id, {
    lines: [unlistedGoods('Pull string'), listedGoods(anchor, '100')],
  });
  const phone = await openPhone(manager.email);

  await tap(phone, /Harbor View Clinic/, /^Materials/);
  await openTab(phone, 'Requests');
  await tap(
    phone,
    /Material request #1/,
    'Start a PO',
    'Remove Pull string',
    /^Supplier/,
    'New supplier',
  );
  await fillIn(phone, 'Name', 'Narrows Electric Supply');
  await fillIn(phone, 'Email', 'orders@narrows.test');
  await tap(phone, 'Add supplier');
  await expect(phone.getByRole('checkbox', { name: 'Email them the PDF' })).toBeChecked();
  await tap(phone, 'Review', 'Issue PO');

  await expect(shown(phone, '1 of 2 ordered')).toBeVisible();
  expect((await server.inbox.waitFor('orders@narrows.test', /PO-0001/)).text).toContain('$325.00');
});

test('a buyer orders the rest after a colleague takes one line', async ({ server, openOffice }) => {
  const { project, foreman, admin, supplier, issue } = await buyingCompany(server);
  const request = await sendRequest(foreman, project.id);
  const office = await openOffice(admin.email);
  await office.goto(`/material-requests/${request.id}/order`);
  await office.getByLabel('Order from').selectOption(supplier.name);
  await fillIn(office, 'Price of line 2', '0.4');

  await issue({ requestId: request.id, lines: [orderLine({ requestLine: 1 })] });
  await expect(office.getByRole('alert')).toContainText('Already on another PO: Wedge anchor');
  await tap(office, 'Remove line 1', 'Review and issue', 'Issue PO');

  await expect(office.getByRole('heading', { name: /^PO-0002/ })).toBeVisible();
  await expect(office.getByRole('row', { name: /Strut nut/ })).toContainText('$40.00');
});

test('the office voids a receipt that was entered twice', async ({ server, openOffice }) => {
  const { foreman, manager, issue } = await buyingCompany(server);
  const order = await issue();
  await foreman.push([receiptChange(order, ['60']), receiptChange(order, ['60'])]);
  const office = await openOffice(manager.email);

  await follow(office, 'Purchase orders');
  await office.getByLabel('Status').selectOption('Over-received');
  await follow(office, 'PO-0001');
  await office
    .getByRole('region', { name: 'Receipt 2' })
    .getByRole('button', { name: 'Void receipt' })
    .click();
  await fillIn(office, 'Reason', 'Entered twice');
  await office.getByRole('dialog').getByRole('button', { name: 'Void receipt' }).click();

  await expect(shown(office, 'Partially received')).toBeVisible();
  await expect(shown(office, 'Over-received')).toBeHidden();
});
