import type { Device, Files } from '@/lib/device';

/** A Map will do. The preview hands in one that outlives a reload. */
export interface Shelf {
  get(path: string): string | undefined;
  set(path: string, dataUri: string): void;
  delete(path: string): void;
  keys(): Iterable<string>;
}

const base64Of = (dataUri: string) => dataUri.slice(dataUri.indexOf(',') + 1);

function bytesOf(dataUri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64Of(dataUri)), (byte) => byte.charCodeAt(0));
}

async function dataUriOf(response: Response): Promise<string> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

  return `data:${response.headers.get('content-type')};base64,${btoa(binary)}`;
}

/** Keeps each file as a data address. */
export function standInFiles(shelf: Shelf, fetch: Device['fetch']): Files {
  function read(path: string): string {
    const dataUri = shelf.get(path);
    if (!dataUri) throw new Error(`There is no file at ${path}`);
    return dataUri;
  }

  async function keep(dataUri: string, path: string): Promise<number> {
    shelf.set(path, dataUri);
    return bytesOf(dataUri).length;
  }

  return {
    keep,
    exists: (path) => shelf.get(path) !== undefined,
    uriOf: read,
    readBase64: async (path) => base64Of(read(path)),

    async upload(path, { url, headers, signal }, fields) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new File([bytesOf(read(path))], 'picture'));

      const response = await fetch(url, { method: 'POST', headers, signal, body });
      return { status: response.status, body: await response.text() };
    },

    async download(path, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`The download answered ${response.status}`);

      return keep(await dataUriOf(response), path);
    },

    remove: (path) => shelf.delete(path),
    removeFolder(folder) {
      [...shelf.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .forEach((path) => shelf.delete(path));
    },
  };
}
