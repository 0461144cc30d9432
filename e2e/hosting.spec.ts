import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { SESSION_COOKIE } from '@triplicate/server/auth/cookie';
import pg from 'pg';
import { clientOf } from '../dev/fixtures/client.ts';
import { dailyReportChange } from '../dev/fixtures/forms.ts';
import { uploadPhoto } from '../dev/fixtures/pictures.ts';
import { productionHost, untilHealthy } from './support/production.ts';
import { test as base, expect } from './support/test.ts';

const test = base.extend({
  async host({}, provide) {
    const host = await productionHost();
    await provide(host);
    await host.close();
  },
});

async function twoServers(host) {
  const [first, second] = await Promise.all([host.startServer(), host.startServer()]);
  const token = await host.tokenOfAdmin(first.url);

  const details = {
    name: 'Pier 9',
    number: '1',
    address: '',
    clientName: '',
    clientEmail: '',
    teamIds: [],
  };
  const project = await clientOf(first.url, token).post('/api/projects', details);

  return { first, second, token, project };
}

async function dropEveryConnection(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await client.end();
}

test('live updates and photos cross between servers that lost the database', async ({
  host,
  page,
}) => {
  const { first, second, token, project } = await twoServers(host);
  await page.context().addCookies([{ name: SESSION_COOKIE, value: token, url: first.url }]);
  await Promise.all([page.waitForResponse('**/api/events'), page.goto(first.url)]);

  await dropEveryConnection(host.env.DATABASE_URL);
  await untilHealthy(second.url);
  const phone = clientOf(second.url, token);
  await phone.send(dailyReportChange(project.id, { photos: [await uploadPhoto(phone)] }));

  await page.getByRole('link', { name: /submitted Daily report #1/ }).click();
  await page.getByAltText('Photo 1').scrollIntoViewIfNeeded();
  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 480);
});

test('nothing acknowledged is lost when a server is killed under load', async ({ host }) => {
  const { first, second, token, project } = await twoServers(host);
  const acknowledged = [];

  async function sendTwenty() {
    for (let count = 0; count < 20; count++) {
      const change = dailyReportChange(project.id);
      const sendTo = (server) => clientOf(server.url, token).send(change);

      acknowledged.push((await sendTo(first).catch(() => sendTo(second))).id);
      if (acknowledged.length === 50) first.child.kill('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 6 }, sendTwenty));

  const stored = (await clientOf(second.url, token).pull()).recordsOf('form');
  expect(stored.map((form) => form.id).sort()).toEqual(acknowledged.sort());
});

test('SIGTERM lets a request in flight finish', async ({ host }) => {
  const { first, token, project } = await twoServers(host);
  const exited = once(first.child, 'exit');
  const push = request(`${first.url}/sync/push`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(push, 'continue');

  first.child.kill('SIGTERM');
  await expect(() => expect(fetch(`${first.url}/health`)).rejects.toThrow()).toPass();
  const changes = [dailyReportChange(project.id)];
  push.end(JSON.stringify({ deviceId: crypto.randomUUID(), sentAt: new Date(), changes }));

  const [response] = await once(push, 'response');
  expect(await json(response)).toMatchObject({ results: [{ status: 200 }] });
  expect(await exited).toEqual([0, null]);
});
