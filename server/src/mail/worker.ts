import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import * as z from 'zod';
import { forgetExpiredSignIns } from '../auth/expired.ts';
import type { Services } from '../services.ts';
import { heartbeat, HEARTBEAT_MS } from './heartbeat.ts';
import { SEND_MAIL } from './queue.ts';
import { sendMails } from './send.ts';
import { workerLogger } from './worker-logger.ts';

const RESTART_MS = 2000;

const jobSchema = z.object({ mailIds: z.array(z.uuid()) });

export function mailWorkerOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.pool,
    logger: workerLogger(services.log),
    concurrency: 2,
    noHandleSignals: true,
    crontab: '17 * * * * forget_expired',
    // Without batching, failing to note a job's outcome is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      [SEND_MAIL]: (job) => sendMails(services, jobSchema.parse(job).mailIds),
      forget_expired: () => forgetExpiredSignIns(services),
    },
  };
}

/** Sends mail until the signal says stop, or until the queue gives up on the database. */
async function work(services: Services, stopping: AbortSignal): Promise<void> {
  const { db, log } = services;
  const events: WorkerEvents = new EventEmitter();
  let pulse: NodeJS.Timeout | undefined;

  events.once('pool:create', ({ workerPool }) => {
    const beat = () =>
      heartbeat(db, workerPool.id).catch((error: unknown) =>
        log.warn({ error }, 'A heartbeat failed'),
      );
    pulse = setInterval(beat, HEARTBEAT_MS);
  });

  try {
    const runner = await run({ ...mailWorkerOptions(services), events });
    const stopOnSignal = addAbortListener(stopping, () => void runner.stop());
    await runner.promise.finally(() => stopOnSignal[Symbol.dispose]());
  } finally {
    clearInterval(pulse);
  }
}

export function startMailWorker(services: Services): { stop(): Promise<void> } {
  const stopping = new AbortController();

  async function keepWorking() {
    while (!stopping.signal.aborted) {
      await work(services, stopping.signal).catch(async (error: unknown) => {
        services.log.warn({ error }, 'The mail worker stopped, and will start again');
        await wait(RESTART_MS);
      });
    }
  }
  const working = keepWorking();

  return {
    stop() {
      stopping.abort();
      return working;
    },
  };
}
