import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function twoSites() {
  const { company, project, foreman } = await staffedCompany(server);
  const other = await company.addProject({ name: 'Pier 9' });

  return [
    { project, foreman },
    { project: other, foreman: await company.addUser('Luis Ortega', 'field', [other.id]) },
  ];
}

function pushAtOnce({ project, foreman }, count) {
  return Promise.all(
    Array.from({ length: count }, () => foreman.send(dailyReportChange(project.id))),
  );
}

it('numbers each project’s forms without gaps when pushes arrive at once', async () => {
  const sites = await twoSites();

  const stored = await Promise.all(sites.map((site) => pushAtOnce(site, 5)));

  expect(stored.map((forms) => forms.map((form) => form.number).sort())).toEqual([
    [1, 2, 3, 4, 5],
    [1, 2, 3, 4, 5],
  ]);
});

it('emails each team only its own forms when pushes arrive at once', async () => {
  const sites = await twoSites();
  await Promise.all(sites.map((site) => pushAtOnce(site, 3)));

  await server.deliverMail();

  const subjects = server.inbox.sentTo(sites[1].foreman.email).map((email) => email.subject);
  expect(subjects).toEqual(Array(3).fill(expect.stringContaining('Pier 9')));
});

it('accepts the pushes that arrive together with a refused one', async () => {
  const { project, foreman } = await staffedCompany(server);
  const { id: recordId } = await foreman.send(dailyReportChange(project.id));
  const changes = Array.from({ length: 6 }, () => dailyReportChange(project.id));
  changes[3] = dailyReportChange(project.id, {}, { recordId });

  const answers = await Promise.all(changes.map((change) => foreman.push([change])));

  expect(answers.flat().map(({ status }) => status)).toEqual([200, 200, 200, 409, 200, 200]);
});
