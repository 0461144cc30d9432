import { expect, it } from 'vitest';
import { listActivePeople } from '@/lib/company/queries';
import { forms } from '@/lib/forms/tables';
import { findProject, listProjects } from '@/lib/projects/queries';
import { retry } from '@/lib/sync/outbox';
import { readState } from '@/lib/sync/state';
import { staffedCompany, uniqueEmail } from '../dev/fixtures/company.ts';
import { dailyReportChange } from '../dev/fixtures/forms.ts';
import { companySettings, newInvitation } from '../dev/fixtures/setup.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf, submitReport } from './phone.ts';

const server = await testServer();

const rowsOn = ({ account }, table) => account.db.select().from(table).all();
const projectsOn = ({ account }) => listProjects(account.db);

it('lets in a waiting phone once its user is invited', async () => {
  const { company, admin, project } = await staffedCompany(server);
  const email = uniqueEmail();
  const phone = await phoneOf(server, await company.signIn({ email }));

  await admin.post('/api/people', newInvitation({ email, projectIds: [project.id] }));
  await phone.sync();

  expect(projectsOn(phone)).toMatchObject([{ id: project.id }]);
});

it('brings a project’s earlier records to someone who joins its team', async () => {
  const { company, manager, foreman, project } = await staffedCompany(server);
  const report = await foreman.send(dailyReportChange(project.id));
  const newcomer = await company.addUser('Sam Whitaker', 'field');
  const phone = await phoneOf(server, newcomer);

  await manager.put(`/api/projects/${project.id}/team`, { teamIds: [manager.id, newcomer.id] });
  await phone.sync();

  expect(rowsOn(phone, forms)).toMatchObject([{ id: report.id }]);
});

it('removes a project’s records from someone who is taken off it', async () => {
  const { admin, foreman, project } = await staffedCompany(server);
  await foreman.send(dailyReportChange(project.id));
  const phone = await phoneOf(server, foreman);

  await admin.put(`/api/people/${foreman.id}`, { name: 'Dana', role: 'field', projectIds: [] });
  await phone.sync();

  expect(rowsOn(phone, forms)).toEqual([]);
});

it('brings every project to someone who becomes an admin', async () => {
  const { company, admin, foreman } = await staffedCompany(server);
  await company.addProject();
  const phone = await phoneOf(server, foreman);

  await admin.put(`/api/people/${foreman.id}`, { name: 'Dana', role: 'admin', projectIds: [] });
  await phone.sync();

  expect(projectsOn(phone)).toHaveLength(2);
});

it('leaves a demoted admin only the projects that they are on', async () => {
  const { company, admin, project } = await staffedCompany(server);
  await company.addProject();
  const second = await company.addUser('Lena Fischer', 'admin');
  const phone = await phoneOf(server, second);

  const demoted = { name: second.name, role: 'office', projectIds: [project.id] };
  await admin.put(`/api/people/${second.id}`, demoted);
  await phone.sync();

  expect(projectsOn(phone)).toMatchObject([{ id: project.id }]);
});

it('stops offering a deactivated colleague', async () => {
  const { admin, manager, foreman } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);

  await admin.put(`/api/people/${manager.id}/active`, { active: false });
  await phone.sync();

  expect(listActivePeople(phone.account.db)).toMatchObject([{ id: foreman.id }, { id: admin.id }]);
});

it('lets a reactivated user send the work that was refused meanwhile', async () => {
  const { admin, foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const report = submitReport(phone, project);
  await admin.put(`/api/people/${foreman.id}/active`, { active: false });
  await phone.sync();

  await admin.put(`/api/people/${foreman.id}/active`, { active: true });
  retry(phone.account, report.id);
  await phone.sync();

  expect(phone.syncStateOf(report)).toBe('synced');
});

it('tells a phone that its project closed', async () => {
  const { manager, foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);

  await manager.put(`/api/projects/${project.id}/status`, { status: 'closed' });
  await phone.sync();

  expect(findProject(phone.account.db, project.id).status).toBe('closed');
});

it('gives a phone the company’s new settings', async () => {
  const { admin, foreman } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const settings = companySettings({ currency: 'CAD', modules: { pm: true, procurement: false } });

  await admin.put('/api/company', settings);
  await phone.sync();

  expect(readState(phone.account.db).viewer.company).toMatchObject(settings);
});
