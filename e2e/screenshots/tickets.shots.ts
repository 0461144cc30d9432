import { seedDemo } from '../../dev/demo/seed.ts';
import { openLinkOf } from '../../dev/fixtures/signing.ts';
import { drawSignature, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

const TALL_DESK = { viewport: { width: 1360, height: 1400 } };

const follow = (page, name) => page.getByRole('link', { name, exact: true }).click();

async function savePdf(page, button, name) {
  const download = page.waitForEvent('download');
  await tap(page, button);
  await (await download).saveAs(`screenshots/pdf/${name}.pdf`);
}

test('tickets on the phone', async ({ server, openPhone }) => {
  const { foreman } = await seedDemo(server);
  const phone = await openPhone(foreman.email);

  await tap(phone, /Harbor View Clinic/, /^T&M tickets/);
  await shoot(phone, 'phone/tickets');
  await tap(phone, /T&M ticket #5/);
  await shoot(phone, 'phone/ticket');
  await tap(phone, 'Show costs');
  await shoot(phone, 'phone/ticket-costs');
  await tap(phone, 'Close', 'Back', /T&M ticket #7/);
  await shoot(phone, 'phone/ticket-editor');
  await tap(phone, 'Copy that day’s timecard', /^Select all/);
  await shoot(phone, 'phone/ticket-crew');
  await tap(phone, 'Close');
  await tap(phone, 'Add material or equipment', 'Add something not listed');
  await phone.getByRole('textbox', { name: 'Item' }).fill('Threaded rod, 3/8"');
  await phone.getByRole('textbox', { name: 'Quantity', exact: true }).fill('12');
  await shoot(phone, 'phone/ticket-editor-lines');
  await phone
    .getByRole('button', { name: /^Trade/ })
    .last()
    .click();
  await shoot(phone, 'phone/trade-picker');
  await tap(phone, 'Close');

  await tap(phone, 'Sign in person');
  await shoot(phone, 'phone/ticket-client-view');
  await tap(phone, 'Sign');
  await drawSignature(phone);
  await shoot(phone, 'phone/ticket-signing');
  await tap(phone, 'Save signature');
  await shown(phone, 'Change the ticket').scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/ticket-signed');

  await tap(phone, 'Keep open', 'New', 'Submit');
  await shoot(phone, 'phone/ticket-editor-blocked');
});

test('tickets in the office', async ({ server, openOffice, openBrowser }) => {
  const { manager } = await seedDemo(server);
  const office = await openOffice(manager.email, TALL_DESK);

  await follow(office, 'T&M tickets');
  await office.getByRole('region', { name: 'Cost to date' }).waitFor();
  await shoot(office, 'office/ticket-costs');
  await follow(office, 'Tickets');
  await office.getByRole('checkbox', { name: /T&M ticket #5/ }).check();
  await shoot(office, 'office/tickets');
  await follow(office, 'T&M ticket #5');
  await savePdf(office, 'Client’s PDF', 'ticket');
  await shoot(office, 'office/ticket');

  await tap(office, 'Create change order request');
  await office.getByRole('region', { name: 'Cover' }).waitFor();
  await shoot(office, 'office/change-order-draft');
  await tap(office, 'Add tickets');
  await office.getByRole('checkbox', { name: /T&M ticket #6/ }).check();
  await shoot(office, 'office/change-order-add-tickets');
  await tap(office, 'Add');
  await office.getByRole('dialog').waitFor({ state: 'hidden' });
  await office.getByRole('textbox', { name: /^Price of/ }).fill('4.15');
  await tap(office, 'Add credit');
  await office.getByRole('textbox', { name: 'Description' }).fill('Boxes already in the contract');
  await office.getByRole('textbox', { name: 'Unit price' }).fill('38.80');
  await tap(office, 'Keep as project defaults');
  await shoot(office, 'office/change-order-markups');
  await tap(office, 'Send to client');
  await office.getByRole('dialog').waitFor();
  await shoot(office, 'office/change-order-send');
  await tap(office, 'Cancel');

  await follow(office, 'Change orders');
  await office.getByRole('table', { name: 'Change order requests' }).waitFor();
  await shoot(office, 'office/change-orders');
  await follow(office, 'Request #2');
  await savePdf(office, 'Download PDF', 'change-order');
  await shoot(office, 'office/change-order');

  const client = await openBrowser(await openLinkOf(server, office.url().split('/').at(-1)));
  await client.getByRole('heading', { name: 'Cost breakdown' }).waitFor();
  await shoot(client, 'client/change-order');
});
