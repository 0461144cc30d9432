import { eq, inArray, sum, type SQL } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { Device, LocalDatabase } from '@/lib/device';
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

function removePictures(device: Device, tx: LocalDatabase, which: SQL, except: string[]): void {
  const kept = new Set(except);
  const files = tx.select().from(media).where(which).all();

  for (const { key, path } of files.filter((file) => !kept.has(file.key))) {
    device.files.remove(path);
    tx.delete(media).where(eq(media.key, key)).run();
  }
}

/** Removes this device's copy of files that the server has. They download again when opened. */
export function freeSpace({ db, device, changed }: Account): void {
  db.transaction((tx) =>
    removePictures(device, tx, eq(media.freeable, true), keysOnlyOnDevice(tx)),
  );
  changed.emit(['media']);
}

/** For after records have left this device. A picture that isn't uploaded may be in an open editor. */
export function removePicturesOfGoneRecords(device: Device, tx: LocalDatabase): void {
  removePictures(device, tx, eq(media.uploaded, true), keysInUse(tx));
}

/** Pictures that were taken and then removed or given up. No editor may be open. */
export function removeAbandonedPictures(device: Device, db: LocalDatabase): void {
  db.transaction((tx) =>
    removePictures(device, tx, eq(media.uploaded, false), keysOnlyOnDevice(tx)),
  );
}
