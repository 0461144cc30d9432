import { Worker } from 'node:worker_threads';
import type { Reading } from '@triplicate/domain/lists/import/reading';
import { HTTPException } from 'hono/http-exception';
import { takingTurns } from '../../turns.ts';
import type { ListFile } from './read.ts';
import { notSpreadsheet, tooMuchInside } from './refusals.ts';
import type { WorkerAnswer } from './worker.ts';

const WORKER_HEAP_MB = 512;
const TIME_LIMIT_MS = 60_000;

/**
 * Reads a file on a thread of its own. A large one takes seconds, during which phones must still
 * be answered, and one that exhausts the memory ends only that thread.
 */
function startReading(file: ListFile): Promise<Reading> {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), {
    workerData: file,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });

  let timer: NodeJS.Timeout;
  const reading = new Promise<Reading>((resolve, reject) => {
    worker.on('message', (answer: WorkerAnswer) => {
      if ('reading' in answer) resolve(answer.reading);
      else reject(new HTTPException(answer.status, { message: answer.message }));
    });
    worker.on('error', (error: NodeJS.ErrnoException) => {
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooMuchInside() : error);
    });
    // A zip that is cut short leaves its reader waiting for the rest, and the thread just ends.
    worker.on('exit', () => reject(notSpreadsheet()));
    timer = setTimeout(() => reject(tooMuchInside()), TIME_LIMIT_MS);
  });

  return reading.finally(() => {
    clearTimeout(timer);
    void worker.terminate();
  });
}

const inTurn = takingTurns();

/** Files take turns, so that ten sent at once need the memory of one. */
export function readInWorker(file: ListFile): Promise<Reading> {
  return inTurn(() => startReading(file));
}
