import type { Photo } from '@triplicate/domain/media/photo';
import type { Account } from '@/lib/auth/account';
import { keepPicture } from './storage';

export function keepPhotos(account: Account, uris: string[]): Promise<Photo[]> {
  const takenAt = account.device.now().toISOString();
  return Promise.all(
    uris.map(async (uri) => ({ id: await keepPicture(account, uri, 'jpg'), takenAt })),
  );
}
