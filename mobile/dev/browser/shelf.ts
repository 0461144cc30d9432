import { createStore, del, entries, set } from 'idb-keyval';
import type { Shelf } from '../stand-ins/files';

/** Read into memory once, and written through to IndexedDB. */
export async function browserShelf(): Promise<Shelf> {
  const store = createStore('triplicate-files', 'files');
  const loaded = new Map(await entries<string, string>(store));

  return {
    get: (path) => loaded.get(path),
    keys: () => loaded.keys(),
    set(path, content) {
      loaded.set(path, content);
      void set(path, content, store);
    },
    delete(path) {
      loaded.delete(path);
      void del(path, store);
    },
  };
}
