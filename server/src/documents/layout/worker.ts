import { parentPort } from 'node:worker_threads';
import { renderToBuffer } from '@react-pdf/renderer';
import type { LayoutJob } from '../layout-thread.ts';
import { loadFonts } from './fonts.ts';
import { pagesOf } from './pages.ts';

await loadFonts();

parentPort?.on('message', async ({ document, pictures }: LayoutJob) => {
  parentPort?.postMessage(await renderToBuffer(pagesOf(document, pictures)));
});
