import { eq, inArray, sum } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { outbox } from '@/lib/sync/tables';
import { media } from './tables';

/** Copies a picture out of a cache that the system may clear, and gives its key. */
export async function keepPicture(
  account: Account,
  uri: string,
  type: 'jpg' | 'png',
): Promise<string> {
  const key = account.device.newId();
  const path = `${account.id}/${key}.${type}`;
  const bytes = await account.device.files.keep(uri, path);

  account.db.insert(media).values({ key, path, bytes, uploaded: false, freeable: false }).run();
  account.changed.emit(['media']);
  return key;
}

export function allowFreeing(tx: LocalDatabase, keys: string[]): void {
  if (keys.length > 0) {
    tx.update(media).set({ freeable: true }).where(inArray(media.key, keys)).run();
  }
}

export function storageUsed(db: LocalDatabase): { bytes: number; freeableBytes: number } {
  const total = () => db.select({ bytes: sum(media.bytes).mapWith(Number) }).from(media);

  return {
    bytes: total().get()?.bytes ?? 0,
    freeableBytes: total().where(eq(media.freeable, true)).get()?.bytes ?? 0,
  };
}

/** Removes this device's copy of files that the server has. They download again when opened. */
export function freeSpace({ db, device, changed }: Account): void {
  const unsent = db.select({ keys: outbox.mediaKeys }).from(outbox).all();
  const inUse = new Set(unsent.flatMap(({ keys }) => keys));
  const freeable = db.select().from(media).where(eq(media.freeable, true)).all();

  db.transaction((tx) => {
    for (const { key, path } of freeable.filter((file) => !inUse.has(file.key))) {
      device.files.remove(path);
      tx.delete(media).where(eq(media.key, key)).run();
    }
  });
  changed.emit(['media']);
}
