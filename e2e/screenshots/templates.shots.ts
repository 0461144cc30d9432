import { seedDemo } from '../../dev/demo/seed.ts';
import { openSection } from '../support/company.ts';
import { setAirplaneMode, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

test('templates', async ({ server, openOffice, openPhone }) => {
  const demo = await seedDemo(server);

  const office = await openOffice(demo.manager.email);
  await openSection(office, 'Templates');
  await shoot(office, 'office/templates');
  await office.getByRole('link', { name: 'Lift inspection', exact: true }).click();
  await office.getByLabel('Label').nth(1).focus();
  await shoot(office, 'office/builder');
  await tap(office, 'Remove Photos', 'Choice', 'Save template');
  await shoot(office, 'office/builder-blocked');
  await office.getByRole('listitem', { name: 'Defect', exact: true }).getByLabel('Label').focus();
  await shoot(office, 'office/builder-rows');

  const phone = await openPhone(demo.admin.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', 'Build or edit templates');
  await shoot(phone, 'phone/templates');
  await tap(phone, /Lift inspection/);
  await shoot(phone, 'phone/builder');
  await tap(phone, 'Reorder');
  await shoot(phone, 'phone/builder-reorder');
  await tap(phone, 'Done', 'Expand Defects', 'Expand Defect');
  await shoot(phone, 'phone/builder-rows');
  await tap(phone, 'Add field');
  await shoot(phone, 'phone/builder-kinds');
  await tap(phone, 'Choice', 'Save');
  await shown(phone, 'Add at least one option').scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/builder-blocked');

  await setAirplaneMode(phone, true);
  await tap(phone, 'Remove Choice', 'Remove', 'Save');
  await shown(phone, 'Saving a template needs a connection').scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/builder-offline');
});
