import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '../dev/demo/seed.ts';
import { sendForm } from '../dev/fixtures/approvals.ts';
import { busyProject } from '../dev/fixtures/busy-project.ts';
import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { staffedCompany, uniqueEmail } from '../dev/fixtures/company.ts';
import { newMaterial } from '../dev/fixtures/lists.ts';
import { WORK_DAY } from '../dev/fixtures/timecards.ts';
import { chooseFile, csvUpload } from './support/lists.ts';
import { loaded, officePages } from './support/office-pages.ts';
import { tap } from './support/phone.ts';
import { signOnPage } from './support/signing.ts';
import { DESK, expect, PHONE, test } from './support/test.ts';

/** Colours that are still fading in would be measured halfway. */
const STILL = { reducedMotion: 'reduce' };

/** In place of axe's own source, which is slow to load and stays until the next address is opened. */
const ALREADY_LOADED = ';';

const PRICE_LIST = csvUpload('quote.csv', [
  'Code;Description;Price',
  'Fittings;;',
  '1;Coupling;2.150',
  '2;Ground rod;18',
  '3;Switchgear;call us',
]);

async function axeOn(page, part) {
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ALREADY_LOADED : undefined;

  return new AxeBuilder({ page, axeSource })
    .include(part)
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
}

/** Only colours differ in the dark, so only contrast is checked there. */
async function expectNoFindings(page, view, part = 'html') {
  await page.emulateMedia({ colorScheme: 'light' });
  const light = await (await axeOn(page, part)).analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await (await axeOn(page, part)).withRules('color-contrast').analyze();

  const findings = [...light.violations, ...dark.violations].flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(findings, view).toEqual([]);
}

/** Each address, with the buttons on it that open a dialog. */
async function dialogsOf({ admin, project, changes, foreman, make }) {
  const toApprove = await sendForm(foreman, await changes.form(), { approverIds: [admin.id] });
  await make.failingMail();
  await make.receipt();
  const { rows: orders } = await admin.get('/api/purchase-orders');

  return {
    [`/forms/${toApprove.id}`]: ['Void', 'Reject', 'Approve', /^Reassign/],
    [`/forms/${await make.rfi()}`]: ['Record answer', 'Send a signing link'],
    [`/timecards/${await make.timecard()}`]: ['Void', 'Reject'],
    [`/timecards?week=${WORK_DAY}`]: ['Approve week'],
    '/follow-up/mail': ['Stop trying'],
    [`/tickets/${await make.ticket()}`]: ['Void'],
    [`/change-orders/${await make.changeOrder()}`]: ['Void', 'Add tickets', 'Send to client'],
    [`/change-orders/${await make.sentChangeOrder()}`]: ['Revise'],
    [`/material-requests/${await make.request()}`]: ['Cancel request'],
    [`/purchase-orders/${orders[0].id}`]: ['Email supplier', 'Void PO', 'Void receipt'],
    '/purchase-orders/suppliers': ['Edit Narrows'],
    '/projects': ['New project'],
    [`/projects/${project.id}`]: ['Close project', 'Edit team', 'Change RFI approvers'],
    [`/lists/employees?project=${project.id}`]: ['Add employee'],
    [`/lists/trades?project=${project.id}`]: ['Add trade'],
    [`/lists/materials?project=${project.id}`]: ['Add material'],
    '/people': ['Invite', 'Deactivate Dana'],
  };
}

test('every page of the demo company passes axe', async ({ server, openOffice }) => {
  test.slow();
  const { admin } = await seedDemo(server);
  const office = await openOffice(admin.email, STILL);
  await office.mouse.move(0, 0);

  for await (const name of officePages(office)) await expectNoFindings(office, name);
});

test('every dialog is accessible', async ({ server, openOffice }) => {
  test.slow();
  const firm = await busyProject(server);
  const office = await openOffice(firm.admin.email, STILL);

  for (const [address, buttons] of Object.entries(await dialogsOf(firm))) {
    await office.goto(address);

    for (const name of buttons) {
      const button = office.getByRole('button', { name, exact: true });
      await button.press('Enter');
      await office.locator('dialog :focus').waitFor();
      await loaded(office);

      await expectNoFindings(office, `${name} on ${address}`, 'dialog');

      await office.keyboard.press('Escape');
      await office.getByRole('dialog').waitFor({ state: 'hidden' });
      await expect(button).toBeFocused();
    }
  }
});

test('the editors pass axe with work under way', async ({ server, openOffice }) => {
  const { company, admin, supplier } = await buyingCompany(server);
  await company.addLists({ materials: [newMaterial('Coupling', { code: '1' })] });
  const office = await openOffice(admin.email, STILL);

  await office.getByText('Set up your company').waitFor();
  await expectNoFindings(office, 'the checklist');

  await office.goto('/lists/materials/import');
  await chooseFile(office, PRICE_LIST);
  await office.getByRole('radio').first().check();
  await office.getByRole('table', { name: 'Rows to update' }).waitFor();
  await expectNoFindings(office, 'the import preview');

  await office.goto('/purchase-orders/new');
  await office.getByLabel('Order from').selectOption(supplier.name);
  await office.getByLabel('Add a material').click();
  await office.getByRole('option', { name: /Coupling/ }).waitFor();
  await expectNoFindings(office, 'the material search');

  await office.getByRole('option', { name: /Coupling/ }).click();
  await office.getByLabel('Quantity of line 1').fill('5');
  await tap(office, 'Review and issue');
  await office.getByRole('dialog').waitFor();
  await expectNoFindings(office, 'the review of a PO');

  await tap(office, 'Cancel');
  await office.getByRole('link', { name: 'Templates' }).click();
  await office.getByRole('dialog').waitFor();
  await expectNoFindings(office, 'leaving without saving');

  await tap(office, 'Leave');
  await office.getByRole('link', { name: 'New template' }).click();
  await tap(office, 'Choice', 'Repeating rows', 'Save template');
  await expectNoFindings(office, 'a new template with problems');
});

test('each step of signing in passes axe', async ({ server, openBrowser }) => {
  const email = uniqueEmail();
  const page = await openBrowser('/', STILL);

  await tap(page, 'Send code');
  await page.getByRole('alert').waitFor();
  await expectNoFindings(page, 'the address, with its error');

  await page.getByLabel('Email').fill(email);
  await tap(page, 'Send code');
  await page.getByLabel('Code').fill(await server.inbox.takeCode(email));
  await expectNoFindings(page, 'the code');

  await tap(page, 'Sign in');
  await page.getByText('Ask your admin for an invite').waitFor();
  await expectNoFindings(page, 'no company');
});

test('pages that can’t be shown pass axe', async ({ server, openOffice }) => {
  const { manager } = await staffedCompany(server);
  const office = await openOffice(manager.email, STILL);
  await office.route(/RfisPage/, (route) => route.abort());
  const titleByAddress = {
    '/nowhere': 'There is no page here',
    '/people': 'You can’t open this page',
    [`/projects/${crypto.randomUUID()}`]: 'You can’t open this project',
    [`/forms/${crypto.randomUUID()}`]: 'This couldn’t be loaded',
    '/rfis': 'This page couldn’t load',
  };

  for (const [address, title] of Object.entries(titleByAddress)) {
    await office.goto(address);
    await office.getByRole('heading', { name: title }).waitFor();

    await expectNoFindings(office, title);
  }
});

test('each step of the signing page passes axe', async ({ server, openBrowser }) => {
  const { make } = await busyProject(server);
  const page = await openBrowser(`/sign/${await make.link()}`, { ...DESK, ...STILL });

  await loaded(page);
  await expectNoFindings(page, 'on a desk');

  await page.setViewportSize(PHONE.viewport);
  await tap(page, 'Sign');
  await expectNoFindings(page, 'on a phone, with its errors');

  await tap(page, 'Decline instead');
  await expectNoFindings(page, 'declining');

  await tap(page, 'Cancel');
  await signOnPage(page, 'Ana Petrova');
  await expectNoFindings(page, 'signed');
});
