import { staffedCompany } from '../dev/fixtures/company.ts';
import { setAirplaneMode, shown, takePhoto, tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

test('a daily report goes from a phone with no signal to the office', async ({
  server,
  openPhone,
  openOffice,
}) => {
  const { foreman, manager } = await staffedCompany(server);
  const office = await openOffice(manager.email);
  const phone = await openPhone(foreman.email);

  await test.step('the foreman submits it offline', async () => {
    await tap(phone, /Harbor View Clinic/);
    await setAirplaneMode(phone, true);
    await tap(phone, /^Forms/, 'New', /Daily report/);
    await phone.getByRole('textbox', { name: 'Work completed' }).fill('Pulled feeders on level 2');
    await takePhoto(phone, 1);
    await takePhoto(phone, 2);
    await tap(phone, 'Submit');

    await expect(shown(phone, 'pending')).toBeVisible();
  });

  await test.step('it syncs when the signal is back', async () => {
    await setAirplaneMode(phone, false);

    await expect(shown(phone, 'synced')).toBeVisible();
  });

  await test.step('the office sees it without a reload', async () => {
    await office.getByRole('link', { name: /Dana Reyes submitted Daily report #1/ }).click();

    await expect(office.getByText('Pulled feeders on level 2')).toBeVisible();
    await office.getByAltText('Photo 2').scrollIntoViewIfNeeded();
    await expect(office.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 480);
    await expect(office.getByAltText('Photo 2')).toHaveJSProperty('naturalWidth', 480);
  });

  await test.step('the team gets an email', async () => {
    const email = await server.inbox.waitFor(manager.email, /Daily report #1/);

    expect(email.text).toContain('Pulled feeders on level 2');
  });
});
