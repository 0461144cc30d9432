import { rfi } from '@triplicate/domain/templates/library';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange, formChange, newRows } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function summariesFor(user, filter = {}) {
  const { rows } = await user.get(`/api/forms?${new URLSearchParams(filter)}`);
  return rows.map((form) => form.summary).sort();
}

async function reportAndRfi() {
  const staffed = await staffedCompany(server);
  const { company, foreman, admin, project } = staffed;
  const other = await company.addProject();

  await foreman.send(
    dailyReportChange(project.id, { work: 'Feeders', visitors: newRows({ name: 'José Peña' }) }),
  );
  await admin.send(
    formChange(other.id, rfi, { subject: 'Beam clash', question: 'Is 50% fill allowed?' }),
  );
  return { ...staffed, other };
}

it('lists forms across projects', async () => {
  const { admin } = await reportAndRfi();

  expect(await summariesFor(admin)).toEqual(['Beam clash', 'Feeders']);
});

it('leaves out projects that the viewer is not on', async () => {
  const { manager } = await reportAndRfi();

  expect(await summariesFor(manager, { search: 'beam' })).toEqual([]);
});

it('filters by project', async () => {
  const { admin, other } = await reportAndRfi();

  expect(await summariesFor(admin, { projectId: other.id })).toEqual(['Beam clash']);
});

it.each([
  [{ templateId: rfi.id }, ['Beam clash']],
  [{ status: 'submitted' }, ['Beam clash', 'Feeders']],
  [{ status: 'approved' }, []],
  [{ search: 'PENA jose' }, ['Feeders']],
  [{ search: 'dana' }, ['Feeders']],
  [{ search: 'rfi #1' }, ['Beam clash']],
  [{ search: '%' }, ['Beam clash']],
  [{ search: 'visitors' }, []],
])('finds for %j: %j', async (filter, summaries) => {
  const { admin } = await reportAndRfi();

  expect(await summariesFor(admin, filter)).toEqual(summaries);
});

it('never lists a draft', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  await foreman.send(dailyReportChange(project.id, {}, { intent: 'save' }));

  expect(await summariesFor(manager, { status: 'draft' })).toEqual([]);
});

it('takes days in the company’s time zone', async () => {
  const { company, foreman, manager, project } = await staffedCompany(server);
  await company.change({ timeZone: 'America/Los_Angeles' });
  const reportAt = (work, updatedAt) => dailyReportChange(project.id, { work }, { updatedAt });
  await foreman.push([
    reportAt('23:30 on the 4th', '2026-01-05T07:30:00Z'),
    reportAt('23:30 on the 5th', '2026-01-06T07:30:00Z'),
    reportAt('00:30 on the 6th', '2026-01-06T08:30:00Z'),
  ]);

  expect(await summariesFor(manager, { from: '2026-01-05', to: '2026-01-05' })).toEqual([
    '23:30 on the 5th',
  ]);
});
