import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createApp } from './app.ts';
import { listen } from './http/listen.ts';
import { OFFICE_BUILD, officeFiles } from './http/office-files.ts';
import { createLog } from './log.ts';
import { startMailWorker } from './mail/worker.ts';
import { closeServices, openServices } from './open-services.ts';
import { exitOnStartupError, readSettings, settingsSchema, StartupError } from './settings.ts';

async function main() {
  const settings = readSettings(settingsSchema, process.env);
  if (!existsSync(OFFICE_BUILD)) throw new StartupError('Run "npm run build" first.');

  const services = await openServices(settings, createLog());

  // Node's own report would print the error's message, which may quote a form.
  process.on('uncaughtException', (error) => {
    services.log.fatal({ error }, 'The server crashed');
    process.exit(1);
  });

  const app = createApp(services).route('/', officeFiles(OFFICE_BUILD));
  const server = await listen(app, settings.PORT);
  const worker = startMailWorker(services);
  services.log.info({ port: server.port }, 'Triplicate is listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  // Live streams never finish by themselves, so they are ended while the other requests finish.
  await Promise.all([server.close(), services.live.close(), worker.stop()]);
  await closeServices(services);
}

await main().catch(exitOnStartupError);
