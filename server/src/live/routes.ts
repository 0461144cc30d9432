import { Hono } from 'hono';
import { streamSSE } from 'hono/streaming';
import type { MemberEnv } from '../http/env.ts';

// The browser reconnects by itself, which checks its access again and outlasts proxies' timeouts.
const STREAM_MS = 55_000;
const RECONNECT_MS = 500;

/** Events say only that something changed. The page then asks again for what it may see. */
export const liveRoutes = new Hono<MemberEnv>().get('/', (c) => {
  const { services, viewer } = c.var;
  c.header('X-Accel-Buffering', 'no');

  return streamSSE(c, async (stream) => {
    const { promise: over, resolve: ended } = Promise.withResolvers<void>();
    const changed = () => void stream.writeSSE({ data: 'changed' });
    const unsubscribe = services.live.subscribe(viewer.company.id, { changed, ended });
    const timer = setTimeout(ended, STREAM_MS);
    stream.onAbort(ended);

    await stream.writeSSE({ data: 'listening', retry: RECONNECT_MS });
    await over;

    clearTimeout(timer);
    unsubscribe();
  });
});
