import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PrintedDocument } from '@triplicate/domain/documents/document';
import type { Pictures } from './pictures.ts';

export interface LayoutJob {
  document: PrintedDocument;
  pictures: Pictures;
}

const options = {
  // Left alone, V8 sizes a thread's heap by the machine's memory and is slow to give any back.
  resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 512 },
  // React's development build is the slower one.
  env: { ...process.env, NODE_ENV: 'production' },
};

let thread: Worker | undefined;

/** Laying out pages would hold up every request, so another thread does it, one job at a time. */
export async function layOutInThread(job: LayoutJob): Promise<Buffer> {
  thread ??= new Worker(new URL('./layout/worker.ts', import.meta.url), options);
  thread.ref();
  thread.postMessage(job);

  try {
    const [pdf] = await once(thread, 'message');
    thread.unref();
    return Buffer.from(pdf);
  } catch (error) {
    // An error ends the thread, so the next job starts another.
    thread = undefined;
    throw error;
  }
}
