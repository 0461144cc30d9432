import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { StartupError } from '../settings.ts';

const SWEEP_MS = 50;

interface App {
  fetch: Parameters<typeof getRequestListener>[0];
}

export async function listen(app: App, port: number, host?: string) {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Can't listen on port ${port} (${error.message}).`);
  });

  const address = server.address();

  return {
    port: typeof address === 'object' && address ? address.port : port,
    /** Takes no more requests, and waits for those in flight. */
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
    },
  };
}
