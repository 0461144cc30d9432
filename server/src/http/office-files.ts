import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

export const OFFICE_BUILD = path.join(import.meta.dirname, '../../../office/dist');

function cacheControl(policy: string) {
  return createMiddleware(async (c, next) => {
    await next();
    if (c.res.ok) c.header('Cache-Control', policy);
  });
}

/** The built web app. Every address that is not a file is one of its pages. */
export function officeFiles(root: string) {
  return new Hono()
    .get('/assets/*', cacheControl('max-age=31536000, immutable'), serveStatic({ root }), (c) =>
      c.notFound(),
    )
    .use(cacheControl('no-cache'))
    .get('/sign/*', serveStatic({ root, path: 'sign.html' }))
    .get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
}
