import { describe, expect, it } from 'vitest';
import { busyProject } from '../../../dev/fixtures/busy-project.ts';
import { clientOf } from '../../../dev/fixtures/client.ts';
import { emptyCompany, uniqueEmail } from '../../../dev/fixtures/company.ts';
import { accessBodies } from '../../testing/access-bodies.ts';
import { accessRows, withRecords } from '../../testing/access-table.ts';
import { testServer } from '../../testing/server.ts';
import { createApp } from '../app.ts';
import { SESSION_COOKIE } from './cookie.ts';

const MODULES_OFF = { noPM: { pm: false }, noPO: { procurement: false } };
const IN_NO_COMPANY = ['out', 'none', 'gone'];

const server = await testServer();

async function outsidersOf({ company }) {
  return {
    other: (await emptyCompany(server)).admin,
    off: await company.addUser('Lena Fischer', 'office'),
  };
}

it('has a row for every route', () => {
  const routes = createApp(server.services)
    .routes.filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`);
  const patternOf = (route) => new RegExp(`^${route.replace(/:\w+/g, '[^/?]+')}([?#]|$)`);

  const listed = accessRows.map((row) => routes.find((route) => patternOf(route).test(row.route)));

  expect(new Set(listed)).toEqual(new Set(routes));
});

describe('answers as the table says', async () => {
  const firm = await busyProject(server);
  const { company, project, admin, manager, foreman } = firm;
  const bodies = accessBodies(server, firm);

  const users = {
    ...(await outsidersOf(firm)),
    none: { email: uniqueEmail() },
    gone: await company.addUser('Tom Becker', 'admin', [project.id]),
    noPM: admin,
    noPO: admin,
    field: foreman,
    office: manager,
    admin,
  };
  await company.changeUser(users.gone.id, { active: false });

  async function statusOf(address, response) {
    if (response.ok && address.startsWith('/sync/push')) {
      return (await response.json()).results[0].status;
    }

    await (address === '/api/events' ? response.body.cancel() : response.arrayBuffer());
    return response.status;
  }

  async function callAs(caller, { route, method }, address) {
    const client = caller === 'out' ? clientOf(server.url) : await company.signIn(users[caller]);
    const body = await bodies[route]?.(address, IN_NO_COMPANY.includes(caller) ? admin : client);

    if (caller in MODULES_OFF) await company.change(MODULES_OFF[caller]);
    const status = await statusOf(address, await client.request(method, address, body));
    if (caller in MODULES_OFF) await company.change({ pm: true, procurement: true });

    return status;
  }

  it.for(accessRows.map((row) => [row.route, row]))('%s', async ([, row]) => {
    const statuses = {};
    let address = null;

    for (const caller of Object.keys(row.expected)) {
      address ??= await withRecords(row.address, firm.make);
      statuses[caller] = await callAs(caller, row, address);

      const usedUp = row.method !== 'GET' && statuses[caller] === 200;
      if (usedUp) address = null;
    }

    expect(statuses).toEqual(row.expected);
  });
});

describe('what outsiders read', async () => {
  const firm = await busyProject(server);
  const outsiders = await outsidersOf(firm);
  const addresses = accessRows
    .filter(({ route }) => /^GET \/(api|sync)\//.test(route) && route !== 'GET /api/events')
    .map(({ address }) => address.replace('projectId={project}', ''))
    .map((address) => address.replace('{template}', firm.template.id));
  const lists = addresses.filter((address) => !address.includes('{'));

  async function read(user, address) {
    const text = await (await user.request('GET', address)).text();

    // A pull's position moves with every write to the company.
    return [address, text.replace(/"next":"[^"]*"/, '')];
  }

  const readLists = (user) => Promise.all(lists.map((address) => read(user, address)));
  const before = { other: await readLists(outsiders.other), off: await readLists(outsiders.off) };

  // Colleagues are the whole company's.
  const { person, ...ofTheProject } = firm.make;
  const ids = {};
  for (const [name, make] of Object.entries(ofTheProject)) ids[name] = await make();

  it.for(['other', 'off'])('is the same for "%s" once the project has records', async (name) => {
    expect(await readLists(outsiders[name])).toEqual(before[name]);
  });

  it.for(['other', 'off'])('never names the project to "%s"', (name) => {
    expect(before[name].filter(([, text]) => text.includes(firm.project.id))).toEqual([]);
  });

  it.for([
    ['who was asked to sign', `/api/signatures/form/${ids.formToSign}`, firm.project.clientEmail],
    ['a card’s exports', `/api/payroll/exports?timecardId=${ids.exportedTimecard}`, 'Omar'],
    ['a payroll file', `/api/payroll/exports/${ids.payrollExport}`, 'José'],
  ])('holds nothing of %s', async ([, address, secret]) => {
    const readers = [firm.manager, outsiders.off, outsiders.other];

    const answers = await Promise.all(readers.map((user) => read(user, address)));

    expect(answers.map(([, text]) => text.includes(secret))).toEqual([true, false, false]);
  });
});

describe('a page on another site, in the browser of a signed-in admin', async () => {
  const { admin } = await emptyCompany(server);
  const writes = accessRows.filter(({ method }) => method !== 'GET');

  function sendFrom(origin, method, address, headers = {}) {
    const cookie = `${SESSION_COOKIE}=${admin.token}`;
    return fetch(server.url + address, { method, headers: { ...headers, origin, cookie } });
  }

  // A browser sends these without asking the server first.
  it.for([
    {},
    { 'content-type': 'text/plain' },
    { 'content-type': 'multipart/form-data' },
    { 'content-type': 'application/x-www-form-urlencoded' },
  ])('is refused every write with the headers %j', async (headers) => {
    const answers = await Promise.all(
      writes.map(({ method, address }) => sendFrom('https://other.test', method, address, headers)),
    );

    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([403]));
  });

  it.for(['OPTIONS', 'GET'])('is given no leave by the answer to %s', async (method) => {
    const answer = await sendFrom('https://other.test', method, '/api/people', {
      'access-control-request-method': 'POST',
    });

    expect(answer.headers.get('access-control-allow-origin')).toBeNull();
  });

  it('can’t frame the server’s pages', async () => {
    const answer = await sendFrom('https://other.test', 'GET', '/me');

    expect(answer.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  });

  it('is told apart from the office’s own page', async () => {
    const answer = await sendFrom(server.url, 'POST', '/api/company/checklist/hide');

    expect(answer.status).toBe(200);
  });
});
