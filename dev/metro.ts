import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { StartupError } from '@triplicate/server/settings';

const ROOT = path.join(import.meta.dirname, '..');
const EXPO = path.join(ROOT, 'node_modules/.bin/expo');
const POLL_MS = 250;

interface Options {
  port: number;
  apiUrl: string;
  lan?: boolean;
}

/** Starts the bundler that serves both development builds and the browser preview. */
export async function startMetro({ port, apiUrl, lan }: Options) {
  const metro = spawn(EXPO, ['start', '--port', String(port), lan ? '--lan' : '--localhost'], {
    cwd: path.join(ROOT, 'mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const stop = () => void metro.kill();
  process.on('exit', stop);

  const origin = `http://localhost:${port}`;
  const isUp = () =>
    fetch(`${origin}/status`).then(
      ({ ok }) => ok,
      () => false,
    );

  while (!(await isUp())) {
    if (metro.exitCode !== null) throw new StartupError('Metro stopped. Its reason is above.');
    await wait(POLL_MS);
  }

  return {
    origin,
    stop,
    /** The first bundle is slow. This makes it before anyone is waiting for it. */
    async bundlePreview() {
      const response = await fetch(`${origin}/mobile/dev/preview.bundle?platform=web&dev=true`);
      const body = await response.text();
      if (!response.ok) throw new StartupError(`The phone preview doesn’t bundle: ${body}`);
    },
  };
}
