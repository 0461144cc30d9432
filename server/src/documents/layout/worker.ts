import { parentPort } from 'node:worker_threads';
import { renderToBuffer } from '@react-pdf/renderer';
import type { LayoutJob } from '../layout-thread.ts';
import { registerFonts } from './fonts.ts';
import { pagesOf } from './pages.ts';

registerFonts();

parentPort?.on('message', async ({ document, pictures }: LayoutJob) => {
  parentPort?.postMessage(await renderToBuffer(pagesOf(document, pictures)));
});
