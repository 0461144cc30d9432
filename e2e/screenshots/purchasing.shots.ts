import { seedDemo } from '../../dev/demo/seed.ts';
import { drawSignature, takePhoto, tap } from '../support/phone.ts';
import { fillIn, follow, openTab } from '../support/purchasing.ts';
import { shoot } from '../support/shoot.ts';
import { test as base } from '../support/test.ts';

const test = base.extend({
  async demo({ server }, provide) {
    await provide(await seedDemo(server));
  },
});

test('requesting', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.foreman.email);

  await tap(phone, /Pier 9/, /^Materials/);
  await shoot(phone, 'phone/materials-empty');
  await tap(phone, 'Back', 'Back', /Harbor View Clinic/, /^Materials/);
  await openTab(phone, 'Requests');
  await tap(phone, /Material request #3/);
  await shoot(phone, 'phone/material-request');
  await tap(phone, 'Back', 'New request', 'Add material');
  await shoot(phone, 'phone/material-picker');
  await tap(phone, /EMT conduit/, 'Add material', 'Add something not listed');
  await fillIn(phone, 'Quantity (ft)', '500');
  await shoot(phone, 'phone/material-request-editor');
  await tap(phone, 'Submit');
  await shoot(phone, 'phone/material-request-blocked');
  await tap(phone, 'Save draft');
  await shoot(phone, 'phone/material-requests');
});

test('receiving', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.foreman.email);

  await tap(phone, /Harbor View Clinic/, /^Materials/);
  await shoot(phone, 'phone/orders');
  await tap(phone, /^PO-0004/, 'View PO');
  await shoot(phone, 'phone/order');
  await tap(phone, /Dana Reyes/);
  await phone.getByText('Delivery ticket').last().waitFor();
  await shoot(phone, 'phone/receipt');
  await tap(phone, 'Back', 'Back', 'Back', /^PO-0005/, 'Receive all that is left');
  await fillIn(phone, 'Received now on line 2', '2000');
  await shoot(phone, 'phone/receive');
  await takePhoto(phone);
  await tap(phone, 'Sign for the delivery');
  await drawSignature(phone);
  await shoot(phone, 'phone/receive-signing');
  await tap(phone, 'Save signature', 'Receive');
  await shoot(phone, 'phone/receive-over');
});

test('ordering on the phone', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager.email);

  await tap(phone, /Cedar Ridge/, /^Materials/);
  await openTab(phone, 'Requests');
  await tap(phone, /Material request #3/, 'Start a PO', /^Supplier/);
  await shoot(phone, 'phone/order-suppliers');
  await tap(phone, 'New supplier');
  await shoot(phone, 'phone/order-new-supplier');
  await tap(phone, /^Supplier/, /Narrows/);
  await shoot(phone, 'phone/order-editor');
  await fillIn(phone, 'Price', '54');
  await fillIn(phone, 'Tax (%)', '10.3');
  await shoot(phone, 'phone/order-editor-totals');
  await tap(phone, 'Review');
  await shoot(phone, 'phone/order-review');
});

test('purchasing in the office', async ({ demo, openOffice }) => {
  const office = await openOffice(demo.manager.email, { viewport: { width: 1360, height: 1280 } });
  const shootOnce = async (text, name) => {
    await office.getByText(text).first().waitFor();
    await shoot(office, `office/${name}`);
  };

  await follow(office, 'Material requests');
  await shootOnce('3 of 4 ordered', 'material-requests');
  await follow(office, 'Material request #3');
  await shootOnce('Not ordered yet', 'material-request');
  await office.goBack();
  await office.getByRole('link', { name: 'Material request #3' }).last().click();
  await follow(office, 'Start a PO');
  await office.getByLabel('Order from').selectOption('Narrows Electric Supply');
  await tap(office, 'Review and issue');
  await shootOnce('Enter a price', 'order-editor');
  await fillIn(office, 'Price of line 3', '54');
  await tap(office, 'Review and issue');
  await shootOnce('Issue this PO?', 'order-review');
  await tap(office, 'Issue PO');
  await office.getByRole('heading', { name: /^PO-0006/ }).waitFor();
  await follow(office, 'Purchase orders');
  await shootOnce('PO-0001', 'orders');
  await follow(office, 'PO-0004');
  await shootOnce('Receipt 1', 'order');
  await office.goBack();
  await follow(office, 'New PO');
  await shootOnce('Which project is it for?', 'order-project');
  await office.goBack();
  await follow(office, 'Cost by project');
  await shootOnce('Share received', 'order-costs');
  await follow(office, 'Suppliers');
  await tap(office, 'Edit Foss Lighting Sales');
  await shootOnce('Edit supplier', 'order-suppliers');
});
