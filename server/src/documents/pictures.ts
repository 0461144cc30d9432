import { pictureKeysOf, type PrintedDocument } from '@triplicate/domain/documents/document';
import { and, eq, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import type { Database } from '../database/connect.ts';
import { media, type Media } from '../media/tables.ts';
import type { Services } from '../services.ts';

/** Email makes a file a third larger, and many mail servers refuse a message over 10 MB. */
const BYTES_FOR_ALL_PICTURES = 6_400_000;
/**
 * 190 dots an inch at the size that a photo is printed. At a third of a phone’s photo or less, sharp
 * shrinks it while decoding, which nearly halves the work.
 */
const LONGEST_SIDE = 680;
const SHORTEST_LONG_SIDE = 250;
const JPEG_QUALITY = 75;

/** Node has four threads for such work, and one is left for other requests. */
const PICTURES_AT_ONCE = 3;

/** JPEGs by key. A picture that can't be decoded is left out. */
export type Pictures = Map<string, Uint8Array>;

/** An upright JPEG on white, without the camera's notes of place and time. */
export async function printable(
  original: Uint8Array,
  maxBytes = Infinity,
  side = LONGEST_SIDE,
): Promise<Buffer> {
  const jpeg = await sharp(original, { autoOrient: true, failOn: 'none' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  if (jpeg.length <= maxBytes || side <= SHORTEST_LONG_SIDE) return jpeg;

  return printable(original, maxBytes, Math.floor(side * Math.SQRT1_2));
}

export function filesOf(db: Database, document: PrintedDocument): Promise<Media[]> {
  return db
    .select()
    .from(media)
    .where(
      and(eq(media.companyId, document.company.id), inArray(media.key, pictureKeysOf(document))),
    );
}

export async function picturesOf(
  { db, mediaStore, log }: Services,
  document: PrintedDocument,
): Promise<Pictures> {
  const files = await filesOf(db, document);
  const pictures: Pictures = new Map();
  const waiting = files.values();

  async function shrinkWaiting() {
    for (const file of waiting) {
      const original = await mediaStore.read(file);
      try {
        pictures.set(file.key, await printable(original, BYTES_FOR_ALL_PICTURES / files.length));
      } catch (error) {
        log.warn({ error, key: file.key }, 'A damaged picture was left out of a PDF');
      }
    }
  }

  await Promise.all(Array.from({ length: PICTURES_AT_ONCE }, shrinkWaiting));
  return pictures;
}
