import { dailyReport } from '@triplicate/domain/templates/library';
import { PAGE_SIZE } from '@triplicate/server/database/paging';
import { formInApproval } from '../dev/fixtures/approvals.ts';
import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { storeSubmittedForms } from '../dev/fixtures/stored-forms.ts';
import { crewedCompany, sendTimecard, working } from '../dev/fixtures/timecards.ts';
import { openSection } from './support/company.ts';
import { tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

const follow = (office, name) =>
  office.getByRole('main').getByRole('link', { name, exact: true }).click();

test('a record leads back to its list as it was filtered', async ({ server, openOffice }) => {
  const { manager } = await formInApproval(server);
  const office = await openOffice(manager.email);
  await office.goto('/forms?search=feeders');

  await follow(office, 'Daily report #1');
  await follow(office, 'Forms');

  await expect(office).toHaveURL('/forms?search=feeders');
});

test('a record has no link to a list that its reader can’t open', async ({
  server,
  openOffice,
}) => {
  const { foreman, issue } = await buyingCompany(server);
  const office = await openOffice(foreman.email);

  await office.goto(`/purchase-orders/${(await issue()).id}`);

  await expect(office.getByRole('heading', { name: /^PO-0001/ })).toBeVisible();
  await expect(office.getByRole('link', { name: 'Purchase orders' })).toBeHidden();
});

test('a list opened afresh empties its search box', async ({ server, openOffice }) => {
  const { manager } = await staffedCompany(server);
  const office = await openOffice(manager.email);
  await office.goto('/forms?search=feeders');
  await expect(office.getByRole('searchbox')).toHaveValue('feeders');

  await openSection(office, 'Forms');

  await expect(office.getByRole('searchbox')).toBeEmpty();
});

test('a pay period outlasts a trip to approve its last card', async ({ server, openOffice }) => {
  const { project, foreman, manager, jose } = await crewedCompany(server);
  await sendTimecard(foreman, { projectId: project.id, date: '2026-03-10', crew: [working(jose)] });
  const office = await openOffice(manager.email);
  await office.goto('/timecards/payroll');
  await office.getByLabel('First day').fill('2026-03-01');
  await office.getByLabel('Last day').fill('2026-03-15');

  await follow(office, 'See the cards');
  await follow(office, 'Tue, Mar 10, 2026');
  await tap(office, 'Approve');
  await office.locator('main header').getByRole('link').click();
  await follow(office, 'Payroll export');

  await expect(office.getByLabel('First day')).toHaveValue('2026-03-01');
  await expect(office.getByLabel('Last day')).toHaveValue('2026-03-15');
});

test('a list says when its next page can’t be loaded', async ({ server, openOffice }) => {
  const staff = await staffedCompany(server);
  await storeSubmittedForms(staff, dailyReport, Array(PAGE_SIZE + 1).fill({}));
  const office = await openOffice(staff.manager.email);
  await office.route(/before=/, (route) =>
    route.fulfill({ status: 429, json: { message: 'Slow down' } }),
  );
  await openSection(office, 'Forms');

  await tap(office, 'Show more');

  await expect(office.getByRole('alert')).toHaveText('Slow down');
});

test('a mistyped sign-in address comes back to be corrected', async ({ openBrowser }) => {
  const page = await openBrowser('/');
  await page.getByLabel('Email').fill('omra@ridgeline.test');

  await tap(page, 'Send code', 'Use another email');

  await expect(page.getByLabel('Email')).toHaveValue('omra@ridgeline.test');
});

test('a Wi-Fi login page counts as no connection', async ({ openBrowser }) => {
  const page = await openBrowser('/');
  await page.route('**/auth/code', (route) => route.fulfill({ body: '<h1>Guest Wi-Fi</h1>' }));

  await page.getByLabel('Email').fill('omar@ridgeline.test');
  await tap(page, 'Send code');

  await expect(page.getByRole('alert')).toContainText('reach the server');
});
