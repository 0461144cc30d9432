import { workingDaysAgo } from '../../dev/demo/days.ts';
import { seedDemo } from '../../dev/demo/seed.ts';
import { sendTimecard, working } from '../../dev/fixtures/timecards.ts';
import { drawSignature, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';
import { signInTurn } from '../support/timecards.ts';

test('timecards in the field', async ({ server, openPhone }) => {
  const { foreman } = await seedDemo(server);
  const phone = await openPhone(foreman.email);

  await shown(phone, 'Up to date').waitFor();
  await tap(phone, /Pier 9/, /^Timecards/);
  await shoot(phone, 'phone/timecards-empty');
  await tap(phone, 'Back', 'Back', /Cedar Ridge/, /^Timecards/, /Rejected/);
  await shoot(phone, 'phone/timecard');

  await tap(phone, 'Back', 'Back', 'Back', /Harbor View Clinic/, /^Timecards/);
  await shoot(phone, 'phone/timecards');
  await phone.getByRole('tab', { name: 'Labour' }).click();
  await tap(phone, 'Previous week');
  await shoot(phone, 'phone/timecards-labour');

  await phone.getByRole('tab', { name: 'Cards' }).click();
  await tap(phone, 'New');
  await shoot(phone, 'phone/timecard-new');
  await tap(phone, /Same as last time/);
  await shoot(phone, 'phone/timecard-editor');
  await tap(phone, /Set hours for everyone/);
  await shoot(phone, 'phone/timecard-shared-hours');

  await tap(phone, 'Close', 'Expand José Peña');
  const overtime = phone.getByRole('textbox', { name: 'Overtime hours' }).first();
  await overtime.fill('18');
  await tap(phone, 'Submit');
  await shoot(phone, 'phone/timecard-editor-blocked');
  await overtime.fill('1');
  await tap(phone, 'Expand Siobhán O’Neill');
  await phone.getByRole('button', { name: 'Mark absent' }).last().click();
  await phone.getByRole('button', { name: 'Add line' }).scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/timecard-absence');

  await tap(phone, 'Sick', /Collect signatures/);
  await signInTurn(phone, 1);
  await shown(phone, /^Signature 2 of/).waitFor();
  await drawSignature(phone);
  await shoot(phone, 'phone/timecard-signing');
  await tap(phone, 'Close', 'Expand Dana Reyes');
  await shoot(phone, 'phone/timecard-signed');
  await tap(phone, 'Submit');
  await shoot(phone, 'phone/timecard-signatures-missing');
});

test('timecards in the office', async ({ server, openOffice }) => {
  const { manager, superintendent, school, employees } = await seedDemo(server);
  const { date } = workingDaysAgo(5);
  const crew = [working(employees[2], { regHours: '8', otHours: '9' })];
  await sendTimecard(superintendent, { projectId: school.id, date, crew });
  const office = await openOffice(manager.email);

  async function shootPage(address, name) {
    await office.goto(address);
    await office.getByRole('table').waitFor();
    await shoot(office, `office/${name}`);
  }

  await shootPage(`/timecards?week=${workingDaysAgo(2).date}`, 'timecards-week');
  await shootPage(`/timecards?week=${date}`, 'timecards-week-marks');
  await tap(office, 'Approve week');
  await shoot(office, 'office/timecards-approve-week');

  await shootPage('/timecards/cards', 'timecards-cards');
  await office
    .getByRole('row', { name: /Harbor.*not signed/ })
    .getByRole('link')
    .click();
  await office.getByRole('table', { name: 'Crew' }).waitFor();
  await shoot(office, 'office/timecard');
  await office
    .getByAltText(/^Signature of/)
    .last()
    .scrollIntoViewIfNeeded();
  await shoot(office, 'office/timecard-signatures');

  await office.goto('/timecards/payroll');
  await office.getByLabel('First day').fill(workingDaysAgo(12).date);
  await office.getByRole('table').waitFor();
  await shoot(office, 'office/timecards-payroll');
});
