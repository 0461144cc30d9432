import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { staffedCompany, uniqueEmail } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';
import { users } from '../company/tables.ts';
import { projects } from '../projects/tables.ts';
import { PULL_PAGE_SIZE } from './pull.ts';

const server = await testServer();

it('brings a slow write that committed after the last pull', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  let pulledMeanwhile;

  await company.write(async ({ tx, stamp }) => {
    await tx.update(projects).set({ name: 'Renamed', stamp }).where(eq(projects.id, project.id));
    pulledMeanwhile = await foreman.pull();
  });

  expect((await foreman.pull(pulledMeanwhile.next)).recordsOf('project')).toMatchObject([
    { name: 'Renamed' },
  ]);
});

it('misses nothing while eight phones write', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const seen = new Set();
  let since = '';
  let writing = true;

  async function writeTen() {
    for (let count = 0; count < 10; count++) await foreman.send(dailyReportChange(project.id));
  }
  async function pullMore() {
    const pulled = await manager.pull(since);
    pulled.recordsOf('form').forEach((form) => seen.add(form.id));
    since = pulled.next;
  }

  const writers = Promise.all(Array.from({ length: 8 }, writeTen)).finally(() => (writing = false));
  while (writing) await pullMore();
  await writers;
  await pullMore();

  expect(seen.size).toBe(80);
});

it('skips no row when pages end inside one stamp', async () => {
  const { company, foreman } = await staffedCompany(server);
  const { next } = await foreman.pull();
  const emails = Array.from({ length: 2 * PULL_PAGE_SIZE + 7 }, uniqueEmail);

  await company.write(({ tx, companyId, stamp }) =>
    tx
      .insert(users)
      .values(emails.map((email) => ({ companyId, email, name: email, role: 'field', stamp }))),
  );

  const pulled = (await foreman.pull(next)).recordsOf('person');
  expect(pulled.map((person) => person.email).sort()).toEqual(emails.sort());
});

it('brings a project’s old records to someone who joins it', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const old = await foreman.send(dailyReportChange(project.id));
  const newcomer = await company.addUser('Sam Whitaker', 'field');
  const { next } = await newcomer.pull();

  await company.join(newcomer.id, project.id);

  expect((await newcomer.pull(next)).recordsOf('form')).toEqual([old]);
});

it('brings every project’s records to someone who becomes an admin', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const old = await foreman.send(dailyReportChange(project.id));
  const clerk = await company.addUser('Lee Park', 'office');
  const { next } = await clerk.pull();

  await company.changeUser(clerk.id, { role: 'admin' });

  expect((await clerk.pull(next)).recordsOf('form')).toEqual([old]);
});

it('sends a draft to its author’s other device', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const draft = await foreman.send(dailyReportChange(project.id, {}, { intent: 'save' }));

  const tablet = await company.signIn(foreman);

  expect((await tablet.pull()).recordsOf('form')).toEqual([draft]);
});

it('keeps a draft even from an admin', async () => {
  const { admin, foreman, project } = await staffedCompany(server);

  await foreman.send(dailyReportChange(project.id, {}, { intent: 'save' }));

  expect((await admin.pull()).recordsOf('form')).toEqual([]);
});

it('refuses a position that it did not issue', async () => {
  const { foreman } = await staffedCompany(server);

  expect((await foreman.request('GET', '/sync/pull?since=2027-01-07')).status).toBe(422);
});
