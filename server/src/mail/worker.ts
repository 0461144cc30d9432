import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import * as z from 'zod';
import type { Services } from '../services.ts';
import { SEND_MAIL } from './queue.ts';
import { sendMails } from './send.ts';
import { workerLogger } from './worker-logger.ts';

const jobSchema = z.object({ mailIds: z.array(z.uuid()) });

export function mailWorkerOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.pool,
    logger: workerLogger(services.log),
    concurrency: 2,
    noHandleSignals: true,
    crontab: '',
    taskList: { [SEND_MAIL]: (job) => sendMails(services, jobSchema.parse(job).mailIds) },
  };
}

export function startMailWorker(services: Services): Promise<Runner> {
  return run(mailWorkerOptions(services));
}
