import { createHash, randomUUID } from 'node:crypto';
import { MAX_MEDIA_PIXELS } from '@triplicate/domain/limits';
import { builtOnce } from '@triplicate/domain/values/built-once';
import { and, eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { media, type Media } from './tables.ts';

// No picture is worked on twice in a row, so the cache would only hold on to memory.
sharp.cache(false);

interface Upload extends Pick<Media, 'companyId' | 'uploadedBy'> {
  bytes: Uint8Array;
  /** Phones name their files, so that a record can refer to one before it is uploaded. */
  key?: string;
}

async function contentTypeOf(bytes: Uint8Array): Promise<Media['contentType']> {
  const picture =
    bytes.length > 0
      ? await sharp(bytes)
          .metadata()
          .catch(() => null)
      : null;

  if (picture?.format !== 'jpeg' && picture?.format !== 'png') {
    throw refusal(422, 'This file is not a JPEG or PNG picture.');
  }
  if (picture.width * picture.height > MAX_MEDIA_PIXELS) {
    throw refusal(422, `This picture has more than ${MAX_MEDIA_PIXELS / 1e6} megapixels.`);
  }
  return `image/${picture.format}`;
}

async function earlierKeyOf({ db }: Services, sha256: string, uploadedBy: string | null) {
  if (!uploadedBy) return undefined;

  const [earlier] = await db
    .select({ key: media.key })
    .from(media)
    .where(and(eq(media.sha256, sha256), eq(media.uploadedBy, uploadedBy)))
    .limit(1);
  return earlier?.key;
}

const addMediaQuery = builtOnce((db: Database) =>
  db
    .insert(media)
    .values({
      key: sql.placeholder('key'),
      companyId: sql.placeholder('companyId'),
      uploadedBy: sql.placeholder('uploadedBy'),
      sha256: sql.placeholder('sha256'),
      contentType: sql.placeholder('contentType'),
      bytes: sql.placeholder('bytes'),
      uploadedAt: sql.placeholder('uploadedAt'),
    })
    // Changes nothing, and returns the row that already has this key.
    .onConflictDoUpdate({ target: media.key, set: { key: media.key } })
    .returning({ sha256: media.sha256, uploadedBy: media.uploadedBy })
    .prepare('add_media'),
);

/** Stores a picture and gives its key. Uploading it again gives the same key. */
export async function storeUpload(services: Services, upload: Upload): Promise<string> {
  const { db, mediaStore, now } = services;
  const { companyId, uploadedBy, bytes } = upload;

  const contentType = await contentTypeOf(bytes);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const key = upload.key ?? (await earlierKeyOf(services, sha256, uploadedBy)) ?? randomUUID();

  await mediaStore.write({ companyId, sha256 }, bytes);

  const [stored] = await addMediaQuery(db).execute({
    key,
    companyId,
    uploadedBy,
    sha256,
    contentType,
    bytes: bytes.length,
    uploadedAt: now(),
  });
  if (stored?.sha256 !== sha256 || stored.uploadedBy !== uploadedBy) {
    throw refusal(422, 'Another file already has this id.');
  }

  return key;
}
