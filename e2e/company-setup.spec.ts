import { field } from '@triplicate/domain/templates/fields';
import { emptyCompany, staffedCompany } from '../dev/fixtures/company.ts';
import { firstVersion, publish } from '../dev/fixtures/templates.ts';
import { chooseLogo, fillIn, openSection } from './support/company.ts';
import { csvUpload, importList } from './support/lists.ts';
import { shown, tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

const FOREMAN = 'dana@ridgeline.test';

const TRADES = ['Trade,Regular rate,Overtime rate', 'Journeyman,50,75'];
const EMPLOYEES = ['Employee number,Name,Trade', '007,José Peña,Journeyman'];
const MATERIALS = ['Code,Description,Unit,Price', '00412,EMT conduit 3/4 in,ft,1.25'];

test('a new company gets as far as a foreman’s phone with its project and lists', async ({
  server,
  openOffice,
  openPhone,
}) => {
  const { admin } = await emptyCompany(server);
  const office = await openOffice(admin.email, { timezoneId: 'America/Vancouver' });
  const phone = await openPhone(FOREMAN);
  await expect(shown(phone, 'Ask your admin for an invite')).toBeVisible();

  await test.step('the admin describes the company', async () => {
    await office.getByRole('link', { name: /Describe your company/ }).click();
    await fillIn(office, { Address: '14 Dock Road, Nanaimo' });
    await chooseLogo(office);
    await office.getByLabel('Currency').selectOption('CAD');
    await office.getByLabel('First day of the week').selectOption('Sunday');
    await tap(office, 'Save settings');
    await expect(office.getByText('Settings saved')).toBeVisible();

    expect((await admin.get('/me')).company).toMatchObject({
      address: '14 Dock Road, Nanaimo',
      logoKey: expect.any(String),
      timeZone: 'America/Vancouver',
      currency: 'CAD',
      weekStartsOn: 0,
    });
  });

  await test.step('adds a project', async () => {
    await openSection(office, 'Projects');
    await tap(office, 'New project');
    await fillIn(office, { 'Project name': 'Ferry Terminal', Number: '27-001' });
    await tap(office, 'Create project');

    await expect(office.getByRole('heading', { name: 'Ferry Terminal' })).toBeVisible();
  });

  await test.step('imports the lists', async () => {
    await importList(office, 'trades', csvUpload('rates.csv', TRADES));
    await importList(office, 'employees', csvUpload('payroll.csv', EMPLOYEES));
    await importList(office, 'materials', csvUpload('prices.csv', MATERIALS));
    await openSection(office, 'Activity');

    await expect(office.getByText('5 of 6 done')).toBeVisible();
  });

  await test.step('invites the foreman', async () => {
    await office.getByRole('link', { name: /Invite your foremen/ }).click();
    await tap(office, 'Invite');
    await fillIn(office, { Name: 'Dana Reyes', Email: FOREMAN });
    await office.getByRole('checkbox', { name: /Ferry Terminal/ }).check();
    await tap(office, 'Send invite');

    expect((await server.inbox.waitFor(FOREMAN, /invited you/)).text).toContain(FOREMAN);
  });

  await test.step('the foreman’s phone has the project and its lists', async () => {
    const fields = [field('employee', 'who', 'Who'), field('material', 'what', 'What')];
    await publish(admin, firstVersion({ name: 'Stock sign-out', fields }));

    await tap(phone, 'Check again', /Ferry Terminal/, /^Forms/, 'New', /Stock sign-out/);
    await tap(phone, /Pick an employee/);
    await expect(shown(phone, 'Journeyman · 007')).toBeVisible();

    await tap(phone, /José Peña/, /Pick a material/);
    await expect(shown(phone, 'EMT conduit 3/4 in')).toBeVisible();
  });
});

test('a module that is switched off leaves the office and the phone', async ({
  server,
  openOffice,
  openPhone,
}) => {
  const { admin, foreman } = await staffedCompany(server);
  const office = await openOffice(admin.email);
  await openSection(office, 'Company');

  await office.getByRole('checkbox', { name: /Procurement/ }).uncheck();
  await tap(office, 'Save settings');
  await expect(office.getByRole('link', { name: 'Purchase orders' })).toBeHidden();

  const phone = await openPhone(foreman.email);
  await tap(phone, /Harbor View Clinic/);
  await expect(phone.getByRole('button', { name: /^Forms/ })).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Materials/ })).toBeHidden();
});

async function openProject(server, openOffice, options) {
  const { company, manager, project } = await staffedCompany(server);
  const office = await openOffice(manager.email, options);
  await office.goto(`/projects/${project.id}`);
  return { company, office };
}

test('the office edits a project', async ({ server, openOffice }) => {
  const { office } = await openProject(server, openOffice);

  await tap(office, 'Edit project');
  await fillIn(office, { 'Client name': 'Sound Health' });
  await tap(office, 'Save');

  await expect(office.getByRole('region', { name: 'Details' })).toContainText('Sound Health');
});

test('a dialog’s refusal is in view in a short window', async ({ server, openOffice }) => {
  const viewport = { width: 1024, height: 400 };
  const { company, office } = await openProject(server, openOffice, { viewport });
  const taken = await company.addProject();

  await tap(office, 'Edit project');
  await fillIn(office, { Number: taken.number });
  await office.keyboard.press('Enter');

  await expect(office.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the office takes someone off a team', async ({ server, openOffice }) => {
  const { office } = await openProject(server, openOffice);

  await tap(office, 'Edit team');
  await office.getByRole('checkbox', { name: /Dana Reyes/ }).uncheck();
  await tap(office, 'Save team');

  await expect(office.getByRole('region', { name: 'Team' })).not.toContainText('Dana Reyes');
});

test('the office reopens a project that it closed', async ({ server, openOffice }) => {
  const { office } = await openProject(server, openOffice);
  await tap(office, 'Close project');
  await tap(office.getByRole('dialog'), 'Close project');

  await tap(office, 'Reopen project');

  await expect(office.getByRole('link', { name: /Omar Haddad reopened/ })).toBeVisible();
});

test('the only admin hands over before leaving', async ({ server, openOffice }) => {
  const { admin } = await staffedCompany(server);
  const office = await openOffice(admin.email);
  await openSection(office, 'People');

  await tap(office, 'Deactivate Priya Shah', 'Deactivate');
  await expect(office.getByRole('alert')).toContainText('last admin');

  await tap(office, 'Cancel', 'Edit Omar Haddad');
  await office.getByLabel('Role').selectOption('Admin');
  await tap(office, 'Save', 'Deactivate Priya Shah', 'Deactivate');

  await expect(office.getByText('Ask your admin for an invite')).toBeVisible();
});
