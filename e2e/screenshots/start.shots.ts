import { seedDemo } from '../../dev/demo/seed.ts';
import { setAirplaneMode, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { DESK, previewUrl, test } from '../support/test.ts';

test('signing in', async ({ server, openBrowser, openPhone }) => {
  const phone = await openBrowser(previewUrl(server));
  await shown(phone, 'Send code').waitFor();
  await shoot(phone, 'phone/sign-in');
  await phone.getByRole('textbox', { name: 'Email' }).fill('dana@ridgeline.test');
  await setAirplaneMode(phone, true);
  await tap(phone, 'Send code');
  await phone.getByRole('alert').waitFor();
  await shoot(phone, 'phone/sign-in-offline');
  await setAirplaneMode(phone, false);
  await tap(phone, 'Send code');
  await phone.getByRole('textbox', { name: 'Code' }).waitFor();
  await shoot(phone, 'phone/sign-in-code');

  await shoot(await openBrowser('/', DESK), 'office/sign-in');
  await shoot(await openPhone('stranger@example.test'), 'phone/no-company');
});

test('the first screens', async ({ server, openPhone, openOffice }) => {
  const { foreman, manager } = await seedDemo(server);
  await shoot(await openOffice(manager.email), 'office/activity');

  const phone = await openPhone(foreman.email);
  await shown(phone, 'Up to date').waitFor();
  await shoot(phone, 'phone/projects');
  await tap(phone, /Harbor View Clinic/);
  await shoot(phone, 'phone/project-home');

  await setAirplaneMode(phone, true);
  await tap(phone, /^Forms/, 'New', /Daily report/, 'Save draft', 'Back', /^Sync:/);
  await shoot(phone, 'phone/settings');
});
