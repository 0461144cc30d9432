import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';
import { heartbeat } from './heartbeat.ts';

const server = await testServer();
const { db, pool } = server.services;

async function mailTakenBy(workerId) {
  const { foreman, manager, project } = await staffedCompany(server);
  await foreman.send(dailyReportChange(project.id));
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - interval '2 minutes'`,
    [workerId],
  );
  return manager.email;
}

it('frees mail that a killed server had taken', async () => {
  const recipient = await mailTakenBy('killed');

  await heartbeat(db, 'survivor');
  await server.deliverMail();

  expect(server.inbox.sentTo(recipient)).toHaveLength(1);
});

it('leaves mail with a server that is only slow', async () => {
  await mailTakenBy('slow');

  await heartbeat(db, 'slow');
  await heartbeat(db, 'other');

  const { rows } = await pool.query('select locked_by from graphile_worker.jobs');
  expect(rows).toEqual([{ locked_by: 'slow' }]);
});
