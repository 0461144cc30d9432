import { pagesOfPdf } from '../dev/fixtures/documents.ts';
import { linkIn } from '../dev/fixtures/signing.ts';
import { sendTicket, ticketingCompany } from '../dev/fixtures/tickets.ts';
import { draftChangeOrder } from '../dev/fixtures/change-orders.ts';
import { setAirplaneMode, shown, sign, takePhoto, tap } from './support/phone.ts';
import { signOnPage } from './support/signing.ts';
import { expect, test } from './support/test.ts';

const fill = (within, name, text) => within.getByRole('textbox', { name, exact: true }).fill(text);

test('a ticket signed with no signal becomes an accepted change order request', async ({
  server,
  openPhone,
  openOffice,
  openBrowser,
}) => {
  const { foreman, manager, project } = await ticketingCompany(server);
  const office = await openOffice(manager.email);
  const phone = await openPhone(foreman.email);
  const amount = office.getByRole('region', { name: 'Amount' });
  await office.getByRole('link', { name: 'T&M tickets' }).click();

  await test.step('the foreman writes the ticket offline', async () => {
    await tap(phone, /Harbor View Clinic/);
    await setAirplaneMode(phone, true);
    await tap(phone, /^T&M tickets/, 'New');
    await fill(phone, 'Ordered by', 'Ana Petrova');
    await fill(phone, 'Extra work', 'Moved the feeders around a new duct');
    await tap(phone, 'Add labour');
    await phone.getByRole('checkbox', { name: /José Peña/ }).click();
    await tap(phone, 'Add 1 employee');
    await fill(phone, 'Regular hours', '8');
    await fill(phone, 'Overtime hours', '2');
    await tap(phone, 'Add material or equipment', /^Square box/);
    await fill(phone, 'Quantity (ea)', '10');
    await expect(phone.getByLabel('Total: $582.50')).toBeVisible();

    await tap(phone, 'Add material or equipment', 'Add something not listed');
    await fill(phone, 'Item', 'Putty pads');
    await fill(phone, 'Quantity', '5');
    await takePhoto(phone);
  });

  await test.step('the client signs it without seeing a price', async () => {
    await tap(phone, 'Sign in person');
    await expect(shown(phone, '8 h + 2 h OT')).toBeVisible();
    await expect(shown(phone, /\$/)).toHaveCount(0);
    await tap(phone, 'Sign');
    await sign(phone);
    await tap(phone, 'Submit');

    await expect(shown(phone, 'pending')).toBeVisible();
  });

  await test.step('the office sees the cost without a reload', async () => {
    await setAirplaneMode(phone, false);

    await expect(office.getByRole('row', { name: /Harbor View Clinic/ })).toContainText('$582.50');
  });

  await test.step('the office prices it', async () => {
    await office.getByRole('link', { name: 'See unpriced tickets' }).click();
    await office.getByRole('checkbox', { name: /T&M ticket #1/ }).check();
    await tap(office, 'Create change order request');
    await expect(office.getByRole('button', { name: 'Send to client' })).toBeDisabled();

    await fill(office, 'Price of Putty pads', '3.50');
    for (const name of ['Overhead', 'Profit']) {
      await tap(office, 'Add markup');
      const markup = office.getByRole('group', { name: /^Markup/ }).last();
      await fill(markup, 'Name', name);
      await fill(markup, 'Percent', '10');
    }

    await expect(amount).toContainText('Total$726.00');
    await tap(office, 'Send to client', 'Send');
  });

  await test.step('the client reads the PDF and accepts', async () => {
    const email = await server.inbox.waitFor(project.clientEmail, /Change order request #1/);
    const [cover, breakdown, ticket] = await pagesOfPdf(email.attachments[0].content);
    expect(cover).toContain('Total $726.00');
    expect(breakdown).toContain('$17.50');
    expect(ticket).toMatch(/confirmed by\s+Ana Petrova/);

    await signOnPage(await openBrowser(linkIn(email)), 'Walter Nakamura');
  });

  await test.step('the log shows it accepted', async () => {
    await expect(office.getByAltText('Signature of Walter Nakamura')).toBeVisible();
    await office.getByRole('link', { name: 'Change orders' }).click();

    await expect(office.getByRole('row', { name: /Request #1/ })).toContainText(
      /Accepted.*\$726\.00/,
    );
  });
});

test('a declined request is revised and sent again', async ({
  server,
  openOffice,
  openBrowser,
}) => {
  const { manager, project, submit } = await ticketingCompany(server);
  const order = await draftChangeOrder(manager, [await submit()]);
  await submit({ materials: [] });
  await order.send();
  const office = await openOffice(manager.email);
  await office.goto(`/change-orders/${order.id}`);

  await test.step('the client declines with a reason', async () => {
    const client = await openBrowser(linkIn(await server.inbox.waitFor(project.clientEmail, /#1/)));
    await tap(client, 'Decline instead');
    const dialog = client.getByRole('dialog');
    await fill(dialog, 'Your name', 'Walter Nakamura');
    await fill(dialog, 'Reason', 'That is the wrong ticket');
    await tap(dialog, 'Decline');

    await expect(office.getByText('Declined by Walter Nakamura')).toBeVisible();
  });

  await test.step('the revision keeps that reason in sight', async () => {
    await tap(office, 'Revise', 'Start revision');

    await expect(office.getByText('Why Walter Nakamura declined #1')).toBeVisible();
  });

  await test.step('the office swaps the ticket and adds a credit', async () => {
    await tap(office, 'Add tickets');
    await office.getByRole('checkbox', { name: /T&M ticket #2/ }).check();
    await tap(office, 'Add', 'Take out T&M ticket #1', 'Add credit');
    await fill(office, 'Description', 'Overtime premium');
    await fill(office, 'Unit price', '50');

    await expect(office.getByRole('region', { name: 'Amount' })).toContainText('Total$500.00');
  });

  await test.step('leaving with unsaved changes asks first', async () => {
    await office.getByRole('link', { name: 'Change orders' }).click();
    await expect(office.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
    await tap(office, 'Cancel', 'Save draft');
    await office.getByText('Draft saved').waitFor();
  });

  await test.step('the log keeps both', async () => {
    await office.getByRole('link', { name: 'Change orders' }).click();

    await expect(office.getByRole('row', { name: /Request #1/ })).toHaveText([
      /rev\. 1.*Draft.*\$500\.00/,
      /Declined.*\$582\.50/,
    ]);
  });

  await test.step('the client gets the revision', async () => {
    await office.getByRole('link', { name: 'Request #1 rev. 1' }).click();
    await tap(office, 'Send to client', 'Send');

    expect((await server.inbox.waitFor(project.clientEmail, /#1 rev\. 1/)).text).toContain(
      '$500.00',
    );
  });
});

test('Select all ticks the rest of one project’s tickets', async ({ server, openOffice }) => {
  const { company, admin, submit, work } = await ticketingCompany(server);
  await submit();
  await submit();
  await sendTicket(admin, (await company.addProject()).id, work());
  const office = await openOffice(admin.email);
  await office.goto('/tickets/list');
  await office.getByRole('checkbox', { name: /T&M ticket #2/ }).check();

  await tap(office, 'Select all 2');

  await expect(office.getByRole('status')).toHaveText('2 tickets selected');
});

test('the office submits a ticket that a departed foreman left open', async ({
  server,
  openOffice,
}) => {
  const { company, project, foreman, manager, submit } = await ticketingCompany(server);
  const ticket = await submit({}, { intent: 'save' });
  await company.leave(foreman.id, project.id);
  const office = await openOffice(manager.email);
  await office.goto(`${server.url}/tickets/${ticket.id}`);

  await office.getByRole('button', { name: 'Submit' }).click();
  await office.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();

  await expect(office.getByRole('button', { name: 'Create change order request' })).toBeVisible();
});
