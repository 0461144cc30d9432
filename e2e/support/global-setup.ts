import path from 'node:path';
import getPort from 'get-port';
import { build } from 'vite';
import { startMetro } from '../../dev/metro.ts';

/** Builds the office and bundles the phone preview, once for all journeys. */
export default async function globalSetup() {
  const metro = await startMetro({ port: await getPort(), apiUrl: '' });
  const office = path.join(import.meta.dirname, '../../office');
  await Promise.all([metro.bundlePreview(), build({ root: office, logLevel: 'warn' })]);

  process.env.PREVIEW_ORIGIN = metro.origin;
  return metro.stop;
}
