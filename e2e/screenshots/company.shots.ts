import { seedDemo } from '../../dev/demo/seed.ts';
import { emptyCompany } from '../../dev/fixtures/company.ts';
import { chooseLogo, openSection } from '../support/company.ts';
import { tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

test('a new company', async ({ server, openOffice }) => {
  const company = await emptyCompany(server);
  await company.change({ address: '2200 Port of Tacoma Road, Tacoma, WA' });
  const office = await openOffice(company.admin.email);
  await office.getByText('1 of 6 done').waitFor();
  await shoot(office, 'office/checklist');

  await openSection(office, 'Projects');
  await shoot(office, 'office/projects-empty');
  await tap(office, 'New project', 'Create project');
  await shoot(office, 'office/project-new');
});

test('company, people and projects', async ({ server, openOffice }) => {
  const { admin } = await seedDemo(server);
  const office = await openOffice(admin.email);

  await openSection(office, 'Projects');
  await shoot(office, 'office/projects');
  await office.getByRole('link', { name: 'Harbor View Clinic' }).click();
  await office.getByRole('region', { name: 'Team' }).waitFor();
  await shoot(office, 'office/project');
  await tap(office, 'Edit team');
  await shoot(office, 'office/project-team');
  await tap(office, 'Cancel');

  await openSection(office, 'People');
  await tap(office, 'Invite');
  await shoot(office, 'office/people-invite');
  await tap(office, 'Cancel', 'Deactivate Sam Whitaker', 'Deactivate');
  await office.getByText('Sam Whitaker is deactivated').waitFor();
  await shoot(office, 'office/people');

  await office.goto('/company');
  await chooseLogo(office);
  await shoot(office, 'office/company');
});
