import { meOf } from '@triplicate/domain/auth/access';
import { MAX_MEDIA_BYTES, MAX_REQUEST_BYTES } from '@triplicate/domain/limits';
import { sql } from 'drizzle-orm';
import { Hono, type Context } from 'hono';
import { except } from 'hono/combine';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import { apiRoutes } from './api.ts';
import { renewCookie } from './auth/cookie.ts';
import { inCompany, signedIn } from './auth/guards.ts';
import { authRoutes } from './auth/routes.ts';
import type { PublicEnv } from './http/env.ts';
import { gzipResponses } from './http/gzip.ts';
import { answerError } from './http/refusals.ts';
import { limitBody } from './http/validate.ts';
import { mediaRoutes } from './media/routes.ts';
import type { Services } from './services.ts';
import { linkRoutes } from './signatures/link-routes.ts';
import { syncRoutes } from './sync/routes.ts';

const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** These take files, and set their own limits. */
const UPLOAD_PATHS = ['/media', '/api/imports/*'];

/** Another site can make a browser send its cookie, but never a bearer token. */
const hasBearerToken = (c: Context) => c.req.header('authorization') !== undefined;

export function createApp(services: Services) {
  const app = new Hono<PublicEnv>();

  app.use(async (c, next) => {
    c.set('services', services);
    await next();
  });
  app.use(secureHeaders({ contentSecurityPolicy }), gzipResponses);
  app.use(except(hasBearerToken, csrf({ origin: services.settings.PUBLIC_URL })));
  app.use(except(UPLOAD_PATHS, limitBody(MAX_REQUEST_BYTES)));

  app.get('/health', async (c) => {
    await services.db.execute(sql`select 1`);
    return c.json({ ok: true });
  });
  app.route('/auth', authRoutes);
  app.route('/signing', linkRoutes);
  app.get('/me', signedIn, renewCookie, (c) => c.json(meOf(c.var.session.viewer)));

  app.use('/sync/*', signedIn, inCompany).route('/sync', syncRoutes);
  app.use('/media/*', signedIn, inCompany, limitBody(MAX_MEDIA_BYTES)).route('/media', mediaRoutes);
  app.use('/api/*', signedIn, inCompany).route('/api', apiRoutes);

  app.notFound((c) => c.json({ message: 'There is nothing at this address.' }, 404));
  app.onError(answerError);

  return app;
}
