import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf, submitReport } from './phone.ts';

const server = await testServer();

const noAnswer = () => Promise.reject(new TypeError('Network request failed'));
const page = (status) => async () => new Response('<html>Welcome to Site Wi-Fi</html>', { status });

async function reportOnPhone() {
  const { foreman, manager, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const report = submitReport(phone, project);

  return { phone, report, manager, project };
}

async function syncTimes(phone, count) {
  for (let sync = 0; sync < count; sync++) await phone.sync();
}

describe('a push whose reply is lost', () => {
  async function loseReplyThenSync() {
    const { phone, ...rest } = await reportOnPhone();
    phone.link = (url, init) => fetch(url, init).then(noAnswer);
    await phone.sync();

    phone.link = fetch;
    await phone.sync();
    return { phone, ...rest };
  }

  it('ends synced', async () => {
    const { phone, report } = await loseReplyThenSync();

    expect(phone.syncStateOf(report)).toBe('synced');
  });

  it('makes one record', async () => {
    const { manager } = await loseReplyThenSync();

    expect((await manager.get('/api/forms')).rows).toHaveLength(1);
  });

  it('sends one email', async () => {
    const { manager } = await loseReplyThenSync();

    await server.deliverMail();

    expect(server.inbox.sentTo(manager.email)).toHaveLength(1);
  });
});

it.each([200, 401, 403])(
  'stays pending behind a Wi-Fi login page that answers %i',
  async (status) => {
    const { phone, report } = await reportOnPhone();
    phone.link = page(status);

    await syncTimes(phone, 6);

    expect(phone.syncStateOf(report)).toBe('pending');
  },
);

it('uses up no tries while offline', async () => {
  const { phone, report } = await reportOnPhone();
  phone.setOnline(false);

  await syncTimes(phone, 6);

  expect(phone.syncStateOf(report)).toBe('pending');
});

it('shows an error after the fifth failed try', async () => {
  const { phone, report } = await reportOnPhone();
  phone.link = page(502);
  await syncTimes(phone, 4);
  expect(phone.syncStateOf(report)).toBe('pending');

  await phone.sync();

  expect(phone.syncStateOf(report)).toBe('error');
});

it('recovers by itself from an error that the network caused', async () => {
  const { phone, report } = await reportOnPhone();
  phone.link = noAnswer;
  await syncTimes(phone, 5);
  expect(phone.syncStateOf(report)).toBe('error');

  phone.link = fetch;
  await phone.sync();

  expect(phone.syncStateOf(report)).toBe('synced');
});

it('syncs while the system wrongly says that it is offline', async () => {
  const { phone, report } = await reportOnPhone();
  phone.device.network.seemsOnline = async () => false;

  await phone.sync();

  expect(phone.syncStateOf(report)).toBe('synced');
});
