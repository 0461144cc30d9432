import { expect, type Locator, type Page } from '@playwright/test';

/** Each section of the sidebar, then links and buttons that each lead to one more view. */
const TOURS: [section: string, ...steps: (string | RegExp)[]][] = [
  ['Forms', /^Pre-task plan/],
  ['Approvals', 'Waiting on anyone', /^Daily report/, 'Void'],
  ['RFIs', /^RFI #/],
  ['Timecards', 'Payroll export', 'Cards', /, \d{4}$/],
  ['Follow-up', 'Failing mail'],
  ['T&M tickets', 'Tickets', 'T&M ticket #5'],
  ['Change orders', /rev\. 1/, '#1'],
  ['Material requests', 'Material request #3', 'Start a PO'],
  ['Purchase orders', 'PO-0004'],
  ['Projects', /^Cedar Ridge/, 'Edit team'],
  ['Purchase orders', 'Cost by project', 'Suppliers', 'Log', 'New PO'],
  ['Lists', 'Trades', 'Materials', 'Import'],
  ['Templates', 'Lockout and tagout'],
  ['People', 'Invite'],
  ['Company'],
  ['Activity'],
];

/** The focus has moved to a new page, is on a tab that is now current, or is in a dialog. */
const ARRIVED = 'main:focus, main [aria-current]:focus, dialog :focus';

export async function loaded(page: Page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function pressEnterOn(within: Locator, name: string | RegExp) {
  const link = within.getByRole('link', { name, exact: true });
  const button = within.getByRole('button', { name, exact: true });

  await link.or(button).first().press('Enter');
  await within.page().locator(ARRIVED).waitFor();
  await loaded(within.page());
}

/** Takes the demo company's admin to every page by keyboard, and gives a name for each. */
export async function* officePages(office: Page) {
  for (const [section, ...steps] of TOURS) {
    await pressEnterOn(office.getByRole('navigation', { name: 'Main' }), section);
    yield section;

    for (const step of steps) {
      await pressEnterOn(office.getByRole('main'), step);
      yield `${section}, then ${step}`;
    }

    await office.keyboard.press('Escape');
    await expect(office.getByRole('dialog')).toBeHidden();
  }
}
