import { addHistory } from '@triplicate/server/history/record';
import { expect, it } from 'vitest';
import { historyOf } from '@/lib/history/queries';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf } from './phone.ts';

const STEPS = Array.from({ length: 70 }, (_, index) => `step ${index}`);
const actionsOf = (events) => events.map((event) => event.action);

const server = await testServer();

async function withStepsInOneWrite() {
  const staffed = await staffedCompany(server);
  const { id } = staffed.project;
  const about = {
    kind: 'project',
    recordId: id,
    projectId: id,
    title: 'Clinic',
    actorName: 'Omar',
  };
  const events = STEPS.map((action) => ({ ...about, action }));

  await staffed.company.write((write) => addHistory(write, events));
  return staffed;
}

it('lists one write’s events newest first across the office’s pages', async () => {
  const { manager } = await withStepsInOneWrite();

  const first = await manager.get('/api/history');
  const second = await manager.get(`/api/history?before=${first.next}`);

  expect(actionsOf([...first.rows, ...second.rows])).toEqual(STEPS.toReversed());
});

it('lists one write’s events newest first on the phone', async () => {
  const { foreman, project } = await withStepsInOneWrite();

  const phone = await phoneOf(server, foreman);

  expect(actionsOf(historyOf(phone.account.db, project.id))).toEqual(STEPS.toReversed());
});
