import { randomUUID } from 'node:crypto';
import type { Device } from '@/lib/device';
import { standInDictation } from '../stand-ins/dictation';
import { standInFiles } from '../stand-ins/files';
import { standInRadio } from '../stand-ins/radio';
import { standInTokenStore } from '../stand-ins/token-store';
import { nodeDatabases } from './databases';

/** A black square of one pixel. */
export const TINY_PICTURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNk+A8AAQUBAScY42YAAAAASUVORK5CYII=';

interface Options {
  apiUrl: string;
  reachServer: Device['fetch'];
  migrationsFolder: string;
}

/** A phone without a screen, for tests and timings under Node. */
export function nodePhone({ apiUrl, reachServer, migrationsFolder }: Options) {
  const { network, fetch, setOnline } = standInRadio(reachServer);
  const databases = nodeDatabases(migrationsFolder);
  const disk = new Map<string, string>();
  const reportedErrors: unknown[] = [];

  const device: Device = {
    apiUrl,
    appVersion: '1.0.0',
    now: () => new Date(),
    newId: randomUUID,
    fetch,
    reportError: (error) => reportedErrors.push(error),
    openSettings: async () => {},
    databases,
    files: standInFiles(disk, fetch),
    tokenStore: standInTokenStore(new Map()),
    network,
    camera: {
      take: async () => [TINY_PICTURE],
      pickFromGallery: async () => [TINY_PICTURE],
      interrupted: async () => [],
    },
    captureView: async () => TINY_PICTURE,
    dictation: standInDictation(),
    haptics: { success() {}, tap() {} },
    printing: { async preview() {}, async sharePdf() {} },
    DatePicker: () => null,
    SignaturePad: () => null,
  };

  return { device, setOnline, databases, disk, reportedErrors };
}
