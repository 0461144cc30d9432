import { staffedCompany } from '../../dev/fixtures/company.ts';
import { takePhoto, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test as base } from '../support/test.ts';

const test = base.extend({
  /** In a new daily report. */
  async phone({ server, openPhone }, provide) {
    const phone = await openPhone((await staffedCompany(server)).foreman.email);
    await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
    await provide(phone);
  },
});

test('adding and marking up photos', async ({ phone }) => {
  await takePhoto(phone);
  await takePhoto(phone, 1);
  await tap(phone, 'Add photo');
  await shoot(phone, 'phone/photo-source');
  await tap(phone, 'Close', 'Photo 1');
  await shoot(phone, 'phone/photo');
  await phone.getByLabel('The photo').dblclick();
  await shoot(phone, 'phone/photo-zoomed');
  await tap(phone, 'Remove photo');
  await shoot(phone, 'phone/photo-removing');
  await tap(phone, 'Cancel', 'Mark up');
  await phone.getByLabel('Drawing area').click();
  await shoot(phone, 'phone/photo-markup');
  await tap(phone, 'Cancel markup');
  await shoot(phone, 'phone/photo-markup-discarding');
});

test('dictating, and permissions that are denied', async ({ phone }) => {
  await tap(phone, 'Dictate Work completed');
  await shoot(phone, 'phone/dictating');

  await phone.getByLabel('Deny permissions').check();
  await tap(phone, 'Back', 'New', /^\W*RFI/, 'Dictate Subject');
  await shoot(phone, 'phone/microphone-denied');
  await tap(phone, 'Add photo', 'Camera');
  await shoot(phone, 'phone/camera-denied');
});
