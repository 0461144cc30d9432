import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { listen } from '@triplicate/server/http/listen';
import { startMailWorker } from '@triplicate/server/mail/worker';
import { exitOnStartupError, StartupError } from '@triplicate/server/settings';
import getPort from 'get-port';
import { createServer as createVite } from 'vite';
import { ownDatabase } from './database.ts';
import { demoLogins } from './demo/company.ts';
import { seedDemoOnce } from './demo/seed.ts';
import { inboxPage } from './inbox-page.ts';
import { startLocalServer } from './local-server.ts';
import { startMetro } from './metro.ts';

const ROOT = path.join(import.meta.dirname, '..');
const DATA = path.join(ROOT, '.data');
const LOOPBACK = '127.0.0.1';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lan) throw new StartupError('--lan needs a network, and this machine is on none.');
  return lan.address;
}

/** Kept between runs, so that a restart signs nobody out. */
function secretOfThisCheckout(): string {
  const file = path.join(DATA, 'secret');
  mkdirSync(DATA, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomUUID());
  return readFileSync(file, 'utf8');
}

async function startOffice(port: number, apiUrl: string) {
  const proxy = { '^/(api/|auth/|media|me$|signing/)': apiUrl };
  const vite = await createVite({
    root: path.join(ROOT, 'office'),
    server: { host: LOOPBACK, port, proxy },
  });
  await vite.listen();
}

async function main() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const officePort = await getPort({ port: 5173 });
  const metroPort = await getPort({ port: 8081 });
  const officeUrl = `http://${LOOPBACK}:${officePort}`;

  // Named after the secret, so that a database and its media folder come and go together.
  const secret = secretOfThisCheckout();
  const database = await ownDatabase(`triplicate_dev_${secret.slice(0, 8)}`);

  const server = await startLocalServer({
    databaseUrl: database.url,
    mediaDir: path.join(DATA, 'media'),
    secret,
    host: lan ? '0.0.0.0' : LOOPBACK,
    port: await getPort({ port: 3000 }),
    publicUrl: officeUrl,
    previewOrigin: `http://localhost:${metroPort}`,
  });
  await seedDemoOnce(server);
  startMailWorker(server.services);

  const apiUrl = lan ? server.url.replace(LOOPBACK, lanAddress()) : server.url;
  const inbox = await listen(inboxPage(server.inbox), await getPort({ port: 8025 }), LOOPBACK);
  await startOffice(officePort, server.url);
  const metro = await startMetro({ port: metroPort, apiUrl, lan });

  console.log(`
  Office         ${officeUrl}
  Phone preview  ${metro.origin}/preview.html
  Mail inbox     http://${LOOPBACK}:${inbox.port}
  API            ${apiUrl}
  Metro          ${lan ? `http://${lanAddress()}:${metroPort}` : metro.origin}

  Sign in with one of these, and read the code in the mail inbox:
${demoLogins.map(({ email, job }) => `    ${email.padEnd(28)}${job}`).join('\n')}
`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  process.exit();
}

await main().catch(exitOnStartupError);
