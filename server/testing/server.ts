import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { startScratchServer } from '../../dev/local-server.ts';
import { createLog } from '../src/log.ts';
import { mailWorkerOptions } from '../src/mail/worker.ts';

/** The real server on a database of this test file's own. Each test makes its own company on it. */
export async function testServer() {
  const clock = { aheadMs: 0 };
  const logged: string[] = [];

  const server = await startScratchServer({
    now: () => new Date(Date.now() + clock.aheadMs),
    log: createLog({ write: (line) => logged.push(line) }),
  });
  const { services, inbox } = server;

  beforeEach(({ onTestFailed }) => {
    logged.length = 0;
    onTestFailed(() => logged.forEach((line) => console.error(line)));
  });

  afterEach(async () => {
    clock.aheadMs = 0;
    inbox.switches.down = false;
    await services.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  });

  afterAll(server.close);

  /** Sends all queued mail now, including what is waiting for its next try. */
  async function deliverMail() {
    await services.pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
    );
    await runOnce(mailWorkerOptions(services));

    // The queue notes each job's outcome without waiting for that to be written.
    const lockedJobs = () =>
      services.pool.query('select from graphile_worker.jobs where locked_at is not null');
    await vi.waitUntil(async () => (await lockedJobs()).rowCount === 0, {
      timeout: 10_000,
      interval: 5,
    });
  }

  return { ...server, clock, logged, deliverMail };
}
