import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Media } from './tables.ts';

/** Files are named by their content, so the same bytes are stored once per company. */
type FileName = Pick<Media, 'companyId' | 'sha256'>;

export interface MediaStore {
  write(name: FileName, bytes: Uint8Array): Promise<void>;
  read(name: FileName): Promise<Buffer<ArrayBuffer>>;
}

export function folderMediaStore(root: string): MediaStore {
  const pathOf = ({ companyId, sha256 }: FileName) =>
    path.join(root, companyId, sha256.slice(0, 2), sha256);

  return {
    // The phone may free its copy once this answers, so the file must outlive a power cut.
    async write(name, bytes) {
      const file = pathOf(name);
      const unfinished = `${file}.${randomUUID()}.part`;

      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(unfinished, bytes, { flush: true });
      await rename(unfinished, file);

      const folder = await open(path.dirname(file));
      await folder.sync().finally(() => folder.close());
    },
    read: (name) => readFile(pathOf(name)),
  };
}
