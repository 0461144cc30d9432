import type { Photo } from '@triplicate/domain/media/photo';
import { eq, isNull } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { keepPicture } from './storage';
import { photoRequests } from './tables';

export function keepPhotos(account: Account, uris: string[]): Promise<Photo[]> {
  const takenAt = account.device.now().toISOString();
  return Promise.all(
    uris.map(async (uri) => ({ id: await keepPicture(account, uri, 'jpg'), takenAt })),
  );
}

const unanswered = isNull(photoRequests.photos);

/** Opens the camera or gallery, first noting which field asked, in case the app is ended behind it. */
export async function requestPhotos(
  account: Account,
  place: string,
  source: () => Promise<string[] | 'denied'>,
): Promise<Photo[] | 'denied'> {
  account.db.insert(photoRequests).values({ place }).run();

  try {
    const uris = await source();
    return uris === 'denied' ? uris : await keepPhotos(account, uris);
  } finally {
    account.db.delete(photoRequests).where(unanswered).run();
  }
}

/** At start: keeps what the camera took after the app was ended, and gives how many photos that was. */
export async function rescuePhotos(account: Account): Promise<number> {
  const { db, device, changed } = account;
  if (!db.select().from(photoRequests).where(unanswered).get()) return 0;

  try {
    const photos = await keepPhotos(account, await device.camera.interrupted());
    if (photos.length > 0) db.update(photoRequests).set({ photos }).where(unanswered).run();
    changed.emit(['media']);
    return photos.length;
  } finally {
    db.delete(photoRequests).where(unanswered).run();
  }
}

export function rescuedPhotosFor(db: LocalDatabase, place: string): Photo[] {
  const requests = db.select().from(photoRequests).where(eq(photoRequests.place, place)).all();
  return requests.flatMap((request) => request.photos ?? []);
}

export function countRescued(db: LocalDatabase): number {
  const requests = db.select().from(photoRequests).all();
  return requests.flatMap((request) => request.photos ?? []).length;
}

export function forgetRescued({ db, changed }: Account, place: string): void {
  db.delete(photoRequests).where(eq(photoRequests.place, place)).run();
  changed.emit(['media']);
}
