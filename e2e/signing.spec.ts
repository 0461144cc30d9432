import { staffedCompany, uniqueEmail } from '../dev/fixtures/company.ts';
import { uploadPhoto } from '../dev/fixtures/pictures.ts';
import { linkIn, reportToSignChange } from '../dev/fixtures/signing.ts';
import { drawSignature, setAirplaneMode, sign, tap } from './support/phone.ts';
import { signOnPage } from './support/signing.ts';
import { expect, test } from './support/test.ts';

async function askedToSign(server) {
  const staff = await staffedCompany(server);
  const { foreman, project } = staff;

  const form = await foreman.send(
    reportToSignChange(project.id, { photos: [await uploadPhoto(foreman)] }),
  );
  const link = linkIn(await server.inbox.waitFor(project.clientEmail, /Please sign/));
  return { ...staff, form, link };
}

const heading = (page) => page.getByRole('heading', { level: 1 });

test('a client signs by keyboard alone', async ({ server, openBrowser }) => {
  const page = await openBrowser((await askedToSign(server)).link);
  await page.getByRole('link', { name: 'Go to the signature' }).press('Enter');
  await expect(page.getByLabel('Signature pad')).toBeInViewport();

  await page.keyboard.press('Tab');
  await page.keyboard.type('Ana Petrova');
  for (const key of ['Tab', 'Space', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByRole('heading', { name: 'Signed. Thank you.' })).toBeFocused();
});

test('turning the phone asks for a new signature', async ({ server, openBrowser }) => {
  const page = await openBrowser((await askedToSign(server)).link);
  const pad = page.getByLabel('Signature pad');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Petrova');
  await drawSignature(page);
  const uprightWidth = await pad.getAttribute('width');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(pad).not.toHaveAttribute('width', uprightWidth);
  await tap(page, 'Sign');

  await expect(page.getByRole('alert')).toHaveText('Sign in the box first');
});

test('a signature outlasts a lost connection', async ({ server, openBrowser }) => {
  const page = await openBrowser((await askedToSign(server)).link);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Petrova');
  await drawSignature(page);
  await page.context().setOffline(true);
  await tap(page, 'Sign');
  await expect(page.getByRole('alert')).toContainText('reach the server');

  await page.context().setOffline(false);
  await tap(page, 'Sign');

  await expect(heading(page)).toHaveText('Signed. Thank you.');
});

test('the signing page loads under 120 KB of script', async ({ server, openBrowser }) => {
  const page = await openBrowser((await askedToSign(server)).link);
  await heading(page).waitFor();

  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, script) => sum + script.encodedBodySize, 0),
  );

  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(120_000);
});

test('the office gets a signature by sending a new link', async ({
  server,
  openBrowser,
  openOffice,
}) => {
  const { manager, link } = await askedToSign(server);
  const address = uniqueEmail();
  const office = await openOffice(manager.email);

  await test.step('it goes to another address', async () => {
    await office.getByRole('link', { name: 'Follow-up' }).click();
    await tap(office, 'Send a new link');
    await office.getByRole('textbox', { name: 'Client’s email' }).fill(address);
    await tap(office, 'Send link');
  });
  const newLink = linkIn(await server.inbox.waitFor(address, /Please sign/));

  await test.step('the first link is withdrawn', async () => {
    await expect(heading(await openBrowser(link))).toHaveText('This link was withdrawn');
  });

  await test.step('the new one works once', async () => {
    const page = await openBrowser(newLink);
    await signOnPage(page, 'Ana Petrova');
    await page.reload();

    await expect(heading(page)).toHaveText('This has already been signed');
  });

  await expect(office.getByText('No signatures are outstanding')).toBeVisible();
});

test('a client signs in person with no signal', async ({ server, openPhone, openOffice }) => {
  const { foreman, manager, form } = await askedToSign(server);
  const office = await openOffice(manager.email);
  await office.goto(`/forms/${form.id}`);
  const phone = await openPhone(foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, /Daily report #1/);

  await setAirplaneMode(phone, true);
  await tap(phone, 'Sign in person', 'Continue to sign');
  await phone.getByRole('textbox', { name: 'Signer’s name' }).fill('Ana Petrova');
  await sign(phone);
  await setAirplaneMode(phone, false);

  await expect(office.getByText('Collected by Dana Reyes')).toBeVisible();
});
