import { Hono } from 'hono';
import sharp from 'sharp';
import * as z from 'zod';
import type { MemberEnv } from '../http/env.ts';
import { found } from '../http/refusals.ts';
import { valid, validId, validMultipart } from '../http/validate.ts';
import { findVisibleMedia } from './links.ts';
import { storeUpload } from './upload.ts';

const THUMBNAIL_SIDE = 480;

const uploadSchema = z.object({
  file: z.instanceof(Uint8Array, { error: 'Send the picture in a field named "file".' }),
  id: z.uuid().optional(),
});

const sizeSchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

function thumbnailOf(bytes: Uint8Array): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

export const mediaRoutes = new Hono<MemberEnv>()
  .post('/', async (c) => {
    const { services, viewer } = c.var;
    const { file, id } = await validMultipart(c.req, uploadSchema);

    const remoteKey = await storeUpload(services, {
      companyId: viewer.company.id,
      uploadedBy: viewer.user.id,
      bytes: file,
      key: id,
    });
    return c.json({ remoteKey });
  })
  .get('/:id', validId, valid('query', sizeSchema), async (c) => {
    const { services, viewer } = c.var;
    const { size } = c.req.valid('query');
    const file = found(
      await findVisibleMedia(services.db, viewer, c.req.valid('param').id),
      'file',
    );

    // The browser may keep a copy, but has to ask each time whether it may still show it.
    const headers = { 'Cache-Control': 'private, no-cache', ETag: `"${file.sha256}-${size}"` };
    if (c.req.header('if-none-match') === headers.ETag) return c.body(null, 304, headers);

    const original = await services.mediaStore.read(file);
    const bytes = size === 'full' ? original : new Uint8Array(await thumbnailOf(original));
    return c.body(bytes, 200, { ...headers, 'Content-Type': file.contentType });
  });
