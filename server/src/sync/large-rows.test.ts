import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';
import { PULL_PAGE_CHARACTERS } from './pull.ts';

const server = await testServer();

async function withLongReports() {
  const { foreman, manager, project } = await staffedCompany(server);
  const { next } = await manager.pull();
  const work = 'Pulled wire. '.repeat(700);
  await foreman.push(Array.from({ length: 40 }, () => dailyReportChange(project.id, { work })));

  return { manager, next };
}

it('ends a page early when its records are long', async () => {
  const { manager, next } = await withLongReports();

  const { rows } = await manager.get(`/sync/pull?since=${next}`);

  expect(JSON.stringify(rows).length).toBeLessThan(1.2 * PULL_PAGE_CHARACTERS);
});

it('brings every long record over several pages', async () => {
  const { manager, next } = await withLongReports();

  const forms = (await manager.pull(next)).recordsOf('form');

  expect(new Set(forms.map((form) => form.id)).size).toBe(40);
});
