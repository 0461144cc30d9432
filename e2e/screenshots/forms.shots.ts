import { seedDemo } from '../../dev/demo/seed.ts';
import { takePhoto, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

test('forms', async ({ server, openPhone, openOffice }) => {
  const { foreman, manager } = await seedDemo(server);

  const phone = await openPhone(foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/);
  await shoot(phone, 'phone/forms');
  await tap(phone, /Daily report #3/);
  await shoot(phone, 'phone/form');
  await tap(phone, 'Back', 'New');
  await shoot(phone, 'phone/template-picker');
  await tap(phone, /Daily report/);
  await shoot(phone, 'phone/form-editor');
  await takePhoto(phone);
  await tap(phone, 'Submit');
  await shoot(phone, 'phone/form-editor-blocked');

  const office = await openOffice(manager.email);
  await office.getByRole('link', { name: 'Forms', exact: true }).click();
  await office.getByRole('table').waitFor();
  await shoot(office, 'office/forms');
  await office.getByRole('link', { name: 'Daily report #3' }).click();
  await office.getByAltText('Photo 1').waitFor();
  await shoot(office, 'office/form');
});
