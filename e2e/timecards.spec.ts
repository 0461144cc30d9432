import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { crewedCompany } from '../dev/fixtures/timecards.ts';
import { setAirplaneMode, shown, tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';
import { addEmployees, signInTurn } from './support/timecards.ts';

/** Each employee's regular and overtime hours, as the week grid shows them. */
async function hoursInGrid(office, names) {
  const hours = {};

  for (const name of names) {
    const cells = office.getByRole('row', { name }).getByRole('cell');
    hours[name] = (await cells.allInnerTexts()).slice(-3, -1).map(Number);
  }
  return hours;
}

function hoursInExport(csv) {
  const { data: lines } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  const hours = {};

  for (const line of lines) {
    const [regular, overtime] = hours[line.Name] ?? [0, 0];
    hours[line.Name] = [regular + Number(line.Regular), overtime + Number(line.Overtime)];
  }
  return hours;
}

test('hours go from a crew with no signal to payroll', async ({
  server,
  openPhone,
  openOffice,
}) => {
  const { foreman, manager } = await crewedCompany(server);
  const worked = { 'José Peña': [8, 1.5], 'Irina Volkova': [8, 0], 'Marcus Bell': [4, 0] };
  const office = await openOffice(manager.email);
  const phone = await openPhone(foreman.email, { timezoneId: 'UTC' });
  const lastField = (name) => phone.getByRole('textbox', { name }).last();

  await test.step('the foreman enters the day offline', async () => {
    await shown(phone, 'Up to date').waitFor();
    await tap(phone, /Harbor View Clinic/);
    await setAirplaneMode(phone, true);
    await tap(phone, /^Timecards/, 'New');
    await addEmployees(phone, Object.keys(worked));

    await tap(phone, /Set hours for everyone/);
    await lastField('Cost code').fill('26-0533');
    await tap(phone, 'Apply', 'Expand José Peña', 'Add line');
    await shown(phone, 'Line 2').waitFor();
    await lastField('Overtime hours').focus();
    // A browser selects the field's text one timer after the focus, sooner than a person can type.
    await phone.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await lastField('Overtime hours').pressSequentially('1,5');

    await expect(phone.getByLabel('Total hours: 25.5')).toBeVisible();
  });

  await test.step('two of the three sign, and it is submitted', async () => {
    await tap(phone, /Collect signatures/);
    await signInTurn(phone, 2);
    await shown(phone, 'Signature 3 of 3').waitFor();
    await tap(phone, 'Close', 'Submit', 'Submit anyway');

    await expect(shown(phone, 'pending')).toBeVisible();
  });

  await test.step('the office sees whose signature is missing, and rejects it', async () => {
    await office.getByRole('link', { name: 'Timecards', exact: true }).click();
    await setAirplaneMode(phone, false);
    await office
      .getByRole('row', { name: 'Marcus Bell' })
      .getByRole('link', { name: 'Not signed' })
      .click();
    await expect(office.getByText('Not signed by Marcus Bell')).toBeVisible();

    await setAirplaneMode(phone, true);
    await tap(office, 'Reject');
    await office.getByLabel('Reason').fill('Marcus left at noon');
    await office.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

    await expect(office.getByText('Rejected by the office')).toBeVisible();
  });

  await test.step('the foreman corrects it, and Marcus signs', async () => {
    await setAirplaneMode(phone, false);
    await tap(phone, /Rejected/, 'Edit', 'Expand Marcus Bell');
    await expect(shown(phone, 'Marcus left at noon')).toBeVisible();

    await lastField('Regular hours').fill('4');
    await tap(phone, 'Sign now');
    await signInTurn(phone, 1);
    await shown(phone, 'No signatures are missing').waitFor();
    await tap(phone, 'Submit');

    await expect(office.getByAltText(/^Signature of/)).toHaveCount(3);
  });

  await test.step('the office approves the week', async () => {
    await office.getByRole('link', { name: 'Week', exact: true }).click();
    await shown(office, '21.5').first().waitFor();
    await tap(office, 'Approve week', 'Approve');

    await expect(office.getByRole('img', { name: 'Approved' })).toHaveCount(3);
  });

  await test.step('the export’s hours equal the grid’s', async () => {
    const inGrid = await hoursInGrid(office, Object.keys(worked));

    await office.getByRole('link', { name: 'Payroll export' }).click();
    const download = office.waitForEvent('download');
    await tap(office, 'Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');

    expect(inGrid).toEqual(worked);
    expect(hoursInExport(csv)).toEqual(inGrid);
    await expect(office.getByText('Include the 21.5 hours exported before')).toBeVisible();
  });
});
