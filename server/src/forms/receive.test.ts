import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('numbers forms per project', async () => {
  const { company, admin, project } = await staffedCompany(server);
  const other = await company.addProject();

  const results = await admin.push(
    [project, other, project].map(({ id }) => dailyReportChange(id)),
  );

  expect(results.map((result) => result.record.number)).toEqual([1, 1, 2]);
});

it('ignores what only the server may set', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const change = dailyReportChange(project.id);
  Object.assign(change.content, { status: 'approved', createdBy: manager.id, number: 99 });

  expect(await foreman.send(change)).toMatchObject({
    status: 'submitted',
    createdBy: foreman.id,
    number: 1,
  });
});

it('flags a form that arrives after its project closed', async () => {
  const { company, admin } = await staffedCompany(server);
  const closed = await company.addProject({ status: 'closed' });

  expect((await admin.send(dailyReportChange(closed.id))).flags).toEqual(['projectClosed']);
});

it('emails the team a link to the form', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const form = await foreman.send(dailyReportChange(project.id));

  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toMatchObject([
    { text: expect.stringContaining(`/forms/${form.id}`) },
  ]);
});

it('emails nobody about a draft', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  await foreman.send(dailyReportChange(project.id, {}, { intent: 'save' }));

  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toEqual([]);
});
