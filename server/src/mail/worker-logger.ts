import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Passes on the job queue's errors, and not its line for every job. */
export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') log.warn(message.split('\n')[0]);
  });
}
