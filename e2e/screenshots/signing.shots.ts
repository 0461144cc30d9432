import { signingLinks } from '@triplicate/server/signatures/tables';
import {
  draftChangeOrder,
  OVERHEAD_AND_PROFIT,
  setDefaultMarkups,
} from '../../dev/fixtures/change-orders.ts';
import { staffedCompany } from '../../dev/fixtures/company.ts';
import { uploadPhoto } from '../../dev/fixtures/pictures.ts';
import { linkIn, reportToSignChange } from '../../dev/fixtures/signing.ts';
import { ticketingCompany } from '../../dev/fixtures/tickets.ts';
import { drawSignature, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { DESK, test } from '../support/test.ts';

async function askedToSign(server) {
  const staff = await staffedCompany(server);
  const { foreman, project } = staff;

  const photos = [
    { ...(await uploadPhoto(foreman, 1)), caption: 'Level 2 corridor' },
    await uploadPhoto(foreman, 2),
  ];
  const form = await foreman.send(reportToSignChange(project.id, { photos }));
  const email = await server.inbox.waitFor(project.clientEmail, /Please sign/);
  return { ...staff, form, email };
}

async function shootLink(page, link, name) {
  await page.goto(link);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await shoot(page, `client/${name}`);
}

test('signing by link', async ({ server, openBrowser }) => {
  const { email, project } = await askedToSign(server);
  const inbox = await openBrowser('about:blank');
  await inbox.setContent(email.html);
  await shoot(inbox, 'client/email-please-sign');

  await shootLink(await openBrowser('about:blank', DESK), linkIn(email), 'document-desk');
  const page = await openBrowser('about:blank');
  await shootLink(page, linkIn(email), 'document');
  await tap(page, 'Sign');
  await shoot(page, 'client/sign-blocked');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Petrova');
  await drawSignature(page);
  await shoot(page, 'client/sign-drawn');
  await page.getByRole('checkbox').check();
  await shoot(page, 'client/sign-typed');
  await tap(page, 'Sign');
  await page.getByRole('heading', { name: 'Signed. Thank you.' }).waitFor();
  await shoot(page, 'client/signed');
  await shootLink(page, linkIn(email), 'link-used');

  await inbox.setContent((await server.inbox.waitFor(project.clientEmail, /signed copy/)).html);
  await shoot(inbox, 'client/email-signed-copy');
});

test('declining by link', async ({ server, openBrowser }) => {
  const { manager, project, submit } = await ticketingCompany(server);
  await setDefaultMarkups(manager, project.id, OVERHEAD_AND_PROFIT);
  await (await draftChangeOrder(manager, [await submit()])).send();
  const email = await server.inbox.waitFor(project.clientEmail, /Please sign/);
  const page = await openBrowser('about:blank');
  await page.setContent(email.html);
  await shoot(page, 'client/email-change-order');

  await shootLink(await openBrowser('about:blank', DESK), linkIn(email), 'tables-desk');
  await page.goto(linkIn(email));
  await page.getByRole('listitem').first().scrollIntoViewIfNeeded();
  await shoot(page, 'client/tables');
  await tap(page, 'Decline instead');
  await page.getByRole('dialog').getByLabel('Your name').fill('Ana Petrova');
  await page.getByLabel('Reason').fill('This is in the base contract.');
  await shoot(page, 'client/decline');
  await tap(page, 'Decline');
  await page.getByRole('heading', { name: 'You declined' }).waitFor();
  await shoot(page, 'client/declined');
});

test('following up', async ({ server, openBrowser, openOffice }) => {
  const { email, form, foreman, manager, project } = await askedToSign(server);
  const page = await openBrowser('about:blank');
  await server.services.db.update(signingLinks).set({ expiresAt: new Date() });
  await shootLink(page, linkIn(email), 'link-expired');
  await shootLink(page, linkIn(email).slice(0, -1), 'link-incomplete');

  const office = await openOffice(manager.email);
  server.inbox.switches.down = true;
  await foreman.send(reportToSignChange(project.id));
  await office.goto(`/forms/${form.id}`);
  await office.getByText('Link expired').waitFor();
  await shoot(office, 'office/client-signature');
  await office.getByRole('link', { name: 'Follow-up' }).click();
  await office.getByRole('table', { name: 'Yet to sign' }).waitFor();
  await shoot(office, 'office/follow-up');
  await office.getByRole('button', { name: 'Send a new link' }).last().click();
  await shoot(office, 'office/follow-up-new-link');
  await tap(office, 'Send link');
  await office.getByRole('dialog').waitFor({ state: 'hidden' });
  await shootLink(page, linkIn(email), 'link-withdrawn');

  await office.getByRole('link', { name: /Failing mail/ }).click();
  await office.getByRole('table', { name: 'Failing mail' }).waitFor();
  await shoot(office, 'office/follow-up-mail');
});

test('signing in person', async ({ server, openPhone }) => {
  const phone = await openPhone((await askedToSign(server)).foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, /Daily report #1/, 'Sign in person');
  await shoot(phone, 'phone/client-reads');
  await tap(phone, 'Continue to sign');
  await phone.getByRole('textbox', { name: 'Signer’s name' }).fill('Ana Petrova');
  await drawSignature(phone);
  await shoot(phone, 'phone/client-signs');
  await tap(phone, 'Save signature');
  await phone.getByText('Client signature', { exact: true }).last().scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/client-signed');

  const opening = phone.waitForEvent('popup');
  await tap(phone, 'Preview PDF');
  const preview = await opening;
  await preview.setViewportSize({ width: 816, height: 1056 });
  await shoot(preview, 'pdf/phone-preview');
});
