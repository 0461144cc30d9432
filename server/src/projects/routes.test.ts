import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { newProject } from '../../../dev/fixtures/setup.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('gives a new project to its team', async () => {
  const { admin, foreman } = await staffedCompany(server);
  const details = newProject({ teamIds: [foreman.id] });

  const { id } = await admin.post('/api/projects', details);

  expect(await foreman.get('/api/projects')).toContainEqual({ ...details, id, status: 'active' });
});

it('puts an office user on the project that they create', async () => {
  const { manager } = await staffedCompany(server);

  expect((await manager.post('/api/projects', newProject())).teamIds).toEqual([manager.id]);
});

it('makes one project when Create is sent three times at once', async () => {
  const { admin } = await staffedCompany(server);
  const create = () => admin.request('POST', '/api/projects', newProject({ number: '27-001' }));

  const responses = await Promise.all([create(), create(), create()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('lets a project keep its own number when it is renamed', async () => {
  const { manager, project } = await staffedCompany(server);

  const saved = await manager.put(`/api/projects/${project.id}`, { ...project, name: 'Phase 2' });

  expect(saved).toMatchObject({ name: 'Phase 2', number: project.number });
});

it.each([
  [{ name: ' ' }, 'Enter the project’s name'],
  [{ number: '' }, 'Enter the project’s number'],
  [{ clientEmail: 'a@example.test, b@example.test' }, 'Enter one email address, or leave it empty'],
])('refuses %o', async (details, message) => {
  const { admin } = await staffedCompany(server);

  const response = await admin.request('POST', '/api/projects', newProject(details));

  expect(await response.json()).toEqual({ message });
});

it('refuses a team with someone from another company', async () => {
  const { admin, project } = await staffedCompany(server);
  const { foreman: outsider } = await staffedCompany(server);

  const team = { teamIds: [outsider.id] };

  expect((await admin.request('PUT', `/api/projects/${project.id}/team`, team)).status).toBe(422);
});

it('sends those who stay on a changed team only the project itself', async () => {
  const { admin, foreman, project } = await staffedCompany(server);
  await foreman.send(dailyReportChange(project.id));
  const { next } = await foreman.pull();

  await admin.put(`/api/projects/${project.id}/team`, { teamIds: [foreman.id] });

  expect((await foreman.pull(next)).rows).toMatchObject([{ record: { teamIds: [foreman.id] } }]);
});

it('records each change of status once', async () => {
  const { manager, project } = await staffedCompany(server);

  for (const status of ['closed', 'closed', 'active']) {
    await manager.put(`/api/projects/${project.id}/status`, { status });
  }

  const { rows } = await manager.get(`/api/history?recordId=${project.id}`);
  expect(rows.map(({ action }) => action)).toEqual(['reopened', 'closed']);
});
