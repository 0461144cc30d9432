import { seedDemo } from '../../dev/demo/seed.ts';
import { drawSignature, shown, takePhoto, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { expect, test } from '../support/test.ts';

function scrollTo(page, text) {
  return shown(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start', container: 'nearest' }));
}

test('forms', async ({ server, openPhone, openOffice }) => {
  const { foreman, manager } = await seedDemo(server);
  const phone = await openPhone(foreman.email);

  await test.step('the list and a submitted form', async () => {
    await tap(phone, /Harbor View Clinic/, /^Forms/);
    await shoot(phone, 'phone/forms');
    await tap(phone, 'Search', 'Type: any');
    await phone.getByRole('radio', { name: 'Daily' }).click();
    await tap(phone, 'Date: any');
    await phone.getByRole('searchbox').fill('tugger');
    await shoot(phone, 'phone/forms-filtered');
    await tap(phone, /Daily report #/);
    await shoot(phone, 'phone/form');
    await scrollTo(phone, 'End of day');
    await shoot(phone, 'phone/form-end');
  });

  await test.step('a daily report', async () => {
    await tap(phone, 'Back', 'New');
    await shoot(phone, 'phone/template-picker');
    await tap(phone, /Daily report/);
    await shoot(phone, 'phone/form-editor');
    await tap(phone, 'Add a row to Crew and hours');
    await phone.getByRole('textbox', { name: 'Regular hours' }).fill('8');
    await takePhoto(phone);
    await scrollTo(phone, 'End of day');
    await shoot(phone, 'phone/form-editor-end');
    await tap(phone, 'Submit');
    await expect(shown(phone, 'Employee is required')).toBeInViewport();
    await shoot(phone, 'phone/form-editor-blocked');
  });

  await test.step('an RFI', async () => {
    await tap(phone, 'Back', 'New', /RFI/);
    await shoot(phone, 'phone/form-editor-rfi');
    await phone.getByRole('textbox', { name: 'Estimated cost' }).fill('1850');
    await scrollTo(phone, 'Cost and schedule');
    await shoot(phone, 'phone/form-editor-numbers');
  });

  await test.step('a pre-task plan and its sign-on', async () => {
    await tap(phone, 'Back', 'New', /Pre-task plan/, /Start from my last one/);
    await scrollTo(phone, 'Hazards and controls');
    await shoot(phone, 'phone/form-editor-rows');
    await tap(phone, 'Sign as José Peña');
    await drawSignature(phone);
    await shoot(phone, 'phone/form-editor-signing');
    await tap(phone, 'Save signature');
    await shown(phone, '1 of 4 signed').waitFor();
    await tap(phone, 'Close');
    await scrollTo(phone, 'First aider');
    await shoot(phone, 'phone/form-editor-sign-on');
    await phone.getByRole('checkbox', { name: 'Tools and equipment inspected' }).click();
    await shoot(phone, 'phone/form-editor-signed-change');
  });

  await test.step('the office', async () => {
    const office = await openOffice(manager.email);
    await office.getByRole('link', { name: 'Forms', exact: true }).click();
    await office.getByRole('table').waitFor();
    await shoot(office, 'office/forms');
    await office
      .getByRole('link', { name: /Pre-task plan #/ })
      .first()
      .click();
    await scrollTo(office, 'Hazards and controls');
    await shoot(office, 'office/form-sign-on');

    await office.goto('/forms?search=tugger');
    await office.getByRole('combobox', { name: 'Template' }).selectOption('Daily report');
    await shoot(office, 'office/forms-export');
    await office.getByRole('link', { name: /Daily report #/ }).click();
    await office.getByRole('table', { name: 'Crew and hours' }).waitFor();
    await shoot(office, 'office/form');
  });
});
