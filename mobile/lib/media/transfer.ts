import { uploadedSchema } from '@triplicate/domain/media/photo';
import { and, eq, inArray } from 'drizzle-orm';
import { Refused, Unreachable } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { readState } from '@/lib/sync/state';
import { media } from './tables';

function pathOnDevice({ db, device }: Account, key: string): string | null {
  const file = db.select().from(media).where(eq(media.key, key)).get();
  return file && device.files.exists(file.path) ? file.path : null;
}

/** The smallest first, so that signatures get through a link that photos don't. */
export function filesToUpload(db: LocalDatabase, keys: string[]) {
  if (keys.length === 0) return [];

  const waiting = and(inArray(media.key, keys), eq(media.uploaded, false));
  return db.select().from(media).where(waiting).orderBy(media.bytes).all();
}

export async function upload(account: Account, key: string): Promise<void> {
  const path = pathOnDevice(account, key);
  if (!path) {
    throw new Refused(422, 'A photo is missing from this device. Remove it and send again.');
  }

  await account.api.upload('/media', path, { id: key }, uploadedSchema);
  account.db.update(media).set({ uploaded: true }).where(eq(media.key, key)).run();
}

async function download({ id, api, db, changed }: Account, key: string): Promise<string> {
  // A download can't tell a picture from a Wi-Fi login page, so first see who is answering.
  await api.checkInReach();

  const path = `${id}/${key}`;
  const file = {
    key,
    path,
    bytes: await api.download(`/media/${key}`, path),
    uploaded: true,
    freeable: true,
  };

  db.insert(media).values(file).onConflictDoUpdate({ target: media.key, set: file }).run();
  changed.emit(['media']);
  return path;
}

/** A picture's path on this device, after downloading it if it isn't here. */
export async function picturePath(account: Account, key: string): Promise<string> {
  return pathOnDevice(account, key) ?? download(account, key);
}

export async function pictureUri(account: Account, key: string): Promise<string> {
  return account.device.files.uriOf(await picturePath(account, key));
}

/** Fetched ahead of need, so that a PDF made with no signal has the company's logo. */
export async function fetchLogo(account: Account): Promise<void> {
  const logoKey = readState(account.db).viewer?.company.logoKey;

  try {
    if (logoKey) await picturePath(account, logoKey);
  } catch (error) {
    // Records are what a sync is for. The next one tries the logo again.
    if (!(error instanceof Unreachable)) throw error;
  }
}
