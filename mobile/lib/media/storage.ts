import { eq, inArray, sum, type SQL } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { keysInUse, keysOnlyOnDevice } from './in-use';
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

function removePictures({ db, device, changed }: Account, which: SQL, except: string[]): void {
  const kept = new Set(except);
  const files = db.select().from(media).where(which).all();

  db.transaction((tx) => {
    for (const { key, path } of files.filter((file) => !kept.has(file.key))) {
      device.files.remove(path);
      tx.delete(media).where(eq(media.key, key)).run();
    }
  });
  changed.emit(['media']);
}

/** Removes this device's copy of files that the server has. They download again when opened. */
export function freeSpace(account: Account): void {
  removePictures(account, eq(media.freeable, true), keysOnlyOnDevice(account.db));
}

/** For after records have left this device. A picture that isn't uploaded may be in an open editor. */
export function removePicturesOfGoneRecords(account: Account): void {
  removePictures(account, eq(media.uploaded, true), keysInUse(account.db));
}

/** Pictures that were taken and then removed or given up. No editor may be open. */
export function removeAbandonedPictures(account: Account): void {
  try {
    removePictures(account, eq(media.uploaded, false), keysOnlyOnDevice(account.db));
  } catch (error) {
    // Tidying up must never keep a user from opening their records.
    account.device.reportError(error);
  }
}
