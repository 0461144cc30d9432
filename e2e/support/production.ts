import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { scratchDatabase } from '../../dev/database.ts';
import { clientOf } from '../../dev/fixtures/client.ts';
import { startInbox } from '../../dev/inbox.ts';

const ROOT = path.join(import.meta.dirname, '../..');
const START_MS = 90_000;

const ADMIN = 'admin@ridgeline.test';

export async function untilHealthy(url: string) {
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isHealthy, { timeout: START_MS }).toBe(true);
}

/** A company made by the production command, and production servers in processes of their own. */
export async function productionHost() {
  const database = await scratchDatabase();
  const inbox = await startInbox();
  const children: ChildProcess[] = [];

  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    JWT_SECRET: randomUUID(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'forms@ridgeline.test',
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'triplicate-media-')),
  };

  const command = [
    'run',
    'company:create',
    '--',
    '--name',
    'Ridgeline Electric',
    '--admin-email',
    ADMIN,
  ];
  await promisify(execFile)('npm', command, { cwd: ROOT, env });

  async function startServer() {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const child = spawn(process.execPath, ['server/src/main.ts'], {
      cwd: ROOT,
      env: { ...env, PORT: String(port), PUBLIC_URL: url },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    children.push(child);

    await untilHealthy(url);
    return { url, child };
  }

  async function tokenOfAdmin(url: string) {
    const visitor = clientOf(url);
    await visitor.post('/auth/code', { email: ADMIN });

    const signIn = { email: ADMIN, code: await inbox.takeCode(ADMIN) };
    return (await visitor.post<{ token: string }>('/auth/verify', signIn)).token;
  }

  async function close() {
    children.forEach((child) => child.kill('SIGKILL'));
    await inbox.close();
    await database.drop();
    await rm(env.MEDIA_DIR, { recursive: true, force: true });
  }

  return { env, inbox, startServer, tokenOfAdmin, close };
}
