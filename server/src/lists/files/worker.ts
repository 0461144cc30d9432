import { parentPort, workerData } from 'node:worker_threads';
import type { Reading } from '@triplicate/domain/lists/import/reading';
import { HTTPException } from 'hono/http-exception';
import { readListFile, type ListFile } from './read.ts';

/** A refusal crosses to the main thread as plain data. */
export type WorkerAnswer = { reading: Reading } | Pick<HTTPException, 'status' | 'message'>;

async function answerFor(file: ListFile): Promise<WorkerAnswer> {
  try {
    return { reading: await readListFile(file) };
  } catch (error) {
    if (!(error instanceof HTTPException)) throw error;
    return { status: error.status, message: error.message };
  }
}

void answerFor(workerData).then((answer) => parentPort?.postMessage(answer));
