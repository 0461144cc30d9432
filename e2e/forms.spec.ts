import { readFile } from 'node:fs/promises';
import { rfi } from '@triplicate/domain/templates/library';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { dailyReportChange, formChange } from '../dev/fixtures/forms.ts';
import { shown, sign, tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

const HOUR = 3_600_000;

async function startDailyReport(phone) {
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  await phone.getByRole('textbox', { name: 'Work completed' }).fill('Pulled feeders');
}

async function openSubmittedReport(office) {
  await office.getByRole('link', { name: /Dana Reyes submitted Daily report #1/ }).click();
}

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';

for (const [phoneZone, now, officeZone] of [
  [LOS_ANGELES, '2026-03-10T23:30-07:00', AUCKLAND],
  [AUCKLAND, '2026-03-10T00:30+13:00', LOS_ANGELES],
]) {
  test(`a date picked near midnight in ${phoneZone} is the same date in the office`, async ({
    server,
    openPhone,
    openOffice,
  }) => {
    const { foreman, manager } = await staffedCompany(server);
    const phone = await openPhone(foreman.email, { timezoneId: phoneZone });
    await phone.clock.setSystemTime(now);

    await startDailyReport(phone);
    await tap(phone, 'Date: Tue, Mar 10, 2026');
    await phone.getByRole('textbox', { name: 'Type the date' }).fill('2026-03-08');
    await tap(phone, 'Done', 'Submit', /Daily report #1/);
    await expect(shown(phone, 'Sun, Mar 8, 2026')).toBeVisible();

    const office = await openOffice(manager.email, { timezoneId: officeZone });
    await openSubmittedReport(office);
    await expect(office.getByText('Sun, Mar 8, 2026')).toBeVisible();
  });
}

test('a blocked submit scrolls to the first missing field', async ({ server, openPhone }) => {
  const { foreman } = await staffedCompany(server);
  const phone = await openPhone(foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Safety report/);
  await phone.getByRole('button', { name: /^Sign: / }).scrollIntoViewIfNeeded();

  await tap(phone, 'Submit');

  await expect(shown(phone, 'Area inspected is required')).toBeInViewport();
});

test('the office sees that a signature came from a wrong clock', async ({
  server,
  openPhone,
  openOffice,
}) => {
  const { foreman, manager } = await staffedCompany(server);
  const phone = await openPhone(foreman.email);
  await phone.clock.setSystemTime(Date.now() + HOUR);

  await startDailyReport(phone);
  await tap(phone, /^Sign: /);
  await sign(phone);
  await tap(phone, 'Submit');

  const office = await openOffice(manager.email);
  await openSubmittedReport(office);
  await expect(office.getByText('Device clock was over 10 minutes off')).toBeVisible();
});

test('the office finds forms and exports their answers', async ({ server, openOffice }) => {
  const { foreman, manager, project } = await staffedCompany(server);
  await foreman.push([
    dailyReportChange(project.id, { work: 'Hung cable tray' }),
    dailyReportChange(project.id, { work: 'Pulled feeders' }),
    formChange(project.id, rfi, { subject: 'Tray meets a duct', question: 'Go under it?' }),
  ]);
  const office = await openOffice(manager.email);
  await office.getByRole('link', { name: 'Forms', exact: true }).click();

  await office.getByRole('combobox', { name: 'Template' }).selectOption('Daily report');
  await office.getByRole('searchbox').fill('tray');
  await expect(office.getByRole('table').getByRole('link')).toHaveText(['Daily report #1']);

  const download = office.waitForEvent('download');
  await tap(office, 'Export CSV');
  const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining('Hung cable tray')]);
});
