import type { Photo } from '@triplicate/domain/media/photo';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { TINY_PICTURE } from '@/dev/node/device';
import { keepPhotos } from '@/lib/media/photos';
import { collectSignature, type Signing } from '@/lib/signatures/collect';
import type { Turn } from '../world.ts';

export function somePhotos({ phone, dice }: Turn): Promise<Photo[]> {
  return keepPhotos(phone.account(), Array(dice.pick([0, 0, 1, 2])).fill(TINY_PICTURE));
}

export async function maybeSigned(
  { phone, dice }: Turn,
  signing: Signing,
): Promise<Signature | null> {
  return dice.oneIn(3) ? collectSignature(phone.account(), TINY_PICTURE, signing) : null;
}

export function keysOf(...pictures: (Photo | Signature | null)[]): string[] {
  return pictures.flatMap((picture) => picture?.id ?? []);
}
