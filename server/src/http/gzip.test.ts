import { gunzipSync } from 'node:zlib';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { gzipResponses } from './gzip.ts';

const SHORT = '{"ok":true}';
const LONG = JSON.stringify(Array(50_000).fill('Pulled feeders'));

function ask({ body = SHORT, type = 'application/json', accepts = 'gzip, deflate, br' }) {
  const app = new Hono().use(gzipResponses);
  app.get('/', (c) => c.body(body, 200, { 'Content-Type': type, 'Set-Cookie': 'session=1' }));

  return app.request('/', { headers: { 'Accept-Encoding': accepts } });
}

it.each([
  ['short JSON', SHORT, 'application/json'],
  ['long JSON', LONG, 'application/json'],
  ['a CSV file', LONG, 'text/csv; charset=utf-8'],
  ['a script', LONG, 'text/javascript'],
])('compresses %s', async (_name, body, type) => {
  const response = await ask({ body, type });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(gunzipSync(await response.bytes()).toString()).toBe(body);
});

it.each(['image/jpeg', 'text/event-stream'])('leaves %s as it is', async (type) => {
  const response = await ask({ type });

  expect(await response.text()).toBe(SHORT);
});

it.each(['', 'br', 'gzip;q=0'])(
  'sends plain text to a client that accepts "%s"',
  async (accepts) => {
    const response = await ask({ accepts });

    expect(await response.text()).toBe(SHORT);
  },
);

it('keeps the headers that the route set', async () => {
  const response = await ask({});

  expect(response.headers.getSetCookie()).toEqual(['session=1']);
});

it('fails a download whose source fails, so that half a file never looks whole', async () => {
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(Buffer.from('Project,Hours\r\n')),
    pull: (controller) => controller.error(new Error('The database went away')),
  });

  const response = await ask({ body, type: 'text/csv' });

  await expect(response.bytes()).rejects.toThrow();
});
