import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, createGzip, gzip, gzipSync } from 'node:zlib';
import { createStreamBody } from '@hono/node-server/utils/stream';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from 'hono/compress';
import { createMiddleware } from 'hono/factory';

/** Handing less than this to another thread takes longer than compressing it. */
const SHORT_BYTES = 16 * 1024;
const STREAM_CHUNK_BYTES = 256 * 1024;

const gzipOnAnotherThread = promisify(gzip);

function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) === 'gzip';
}

async function gzipWhole(response: Response) {
  const bytes = await response.bytes();
  return bytes.length < SHORT_BYTES ? gzipSync(bytes) : gzipOnAnotherThread(bytes);
}

function gzipStream({ body }: Response, type: string) {
  if (!body) return null;

  // At the default level, compressing a large export takes longer than making it.
  const level = type.startsWith('text/csv') ? constants.Z_BEST_SPEED : undefined;
  const compressor = createGzip({ level, chunkSize: STREAM_CHUNK_BYTES });
  return createStreamBody(Readable.from(body, { objectMode: false }).compose(compressor));
}

/**
 * Compresses text responses. Hono's own middleware has no level to set, and streams even a short
 * JSON answer, which slows small pushes.
 */
export const gzipResponses = createMiddleware(async (c, next) => {
  await next();

  const { status, headers } = c.res;
  const type = headers.get('Content-Type') ?? '';
  if (status !== 200 || !COMPRESSIBLE_CONTENT_TYPE_REGEX.test(type)) return;

  headers.append('Vary', 'Accept-Encoding');
  if (!acceptsGzip(c)) return;

  headers.set('Content-Encoding', 'gzip');
  headers.delete('Content-Length');
  const body = type.startsWith('application/json')
    ? await gzipWhole(c.res)
    : gzipStream(c.res, type);

  // Hono would otherwise merge the two responses into a third.
  c.res = undefined;
  c.res = new Response(body, { status, headers });
});
