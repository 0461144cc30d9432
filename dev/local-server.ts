import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import type { HttpBindings } from '@hono/node-server';
import { createApp } from '@triplicate/server/app';
import { listen } from '@triplicate/server/http/listen';
import { officeFiles } from '@triplicate/server/http/office-files';
import { createLog } from '@triplicate/server/log';
import { closeServices, openServices } from '@triplicate/server/open-services';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';
import { scratchDatabase } from './database.ts';
import { startInbox } from './inbox.ts';

interface Options {
  databaseUrl: string;
  mediaDir: string;
  secret?: string;
  host?: string;
  port?: number;
  /** Where the office is, if not on this server. */
  publicUrl?: string;
  officeBuild?: string;
  /** The phone preview runs in a browser, so unlike a phone it needs leave to call another origin. */
  previewOrigin?: string;
  now?: () => Date;
  log?: Logger;
}

/** The real server, sending its mail to a local inbox. Whoever wants mail sent starts the worker. */
export async function startLocalServer(options: Options) {
  const inbox = await startInbox();
  const front = new Hono<{ Bindings: HttpBindings }>();
  const http = await listen(front, options.port ?? 0, options.host ?? '127.0.0.1');
  const url = `http://127.0.0.1:${http.port}`;

  const settings = {
    DATABASE_URL: options.databaseUrl,
    JWT_SECRET: options.secret ?? randomUUID(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Triplicate <triplicate@example.test>',
    PUBLIC_URL: options.publicUrl ?? url,
    MEDIA_DIR: options.mediaDir,
    PORT: http.port,
    TRUST_PROXY: false,
  };
  const services = await openServices(settings, options.log ?? createLog(), options.now);

  const app = createApp(services);
  if (options.officeBuild) app.route('/', officeFiles(options.officeBuild));
  if (options.previewOrigin) front.use(cors({ origin: options.previewOrigin }));
  front.all('*', (c) => app.fetch(c.req.raw, c.env));

  async function close() {
    await Promise.all([http.close(), services.live.close()]);
    await closeServices(services);
    await inbox.close();
  }

  return { url, services, inbox, close };
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;

/** The same on an empty database and media folder, which go when it closes. */
export async function startScratchServer(options: Partial<Options> = {}): Promise<LocalServer> {
  const database = await scratchDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'triplicate-media-'));
  const server = await startLocalServer({ ...options, databaseUrl: database.url, mediaDir });

  async function close() {
    await server.close();
    await database.drop();
    await rm(mediaDir, { recursive: true });
  }

  return { ...server, close };
}
