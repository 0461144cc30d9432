import { decode } from 'hono/jwt';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf } from '../../../dev/fixtures/client.ts';
import { staffedCompany, uniqueEmail } from '../../../dev/fixtures/company.ts';
import { testServer } from '../../testing/server.ts';
import { mails } from '../mail/tables.ts';
import { forgetExpiredSignIns } from './expired.ts';
import { HOURLY_LIMITS } from './rate-limits.ts';
import { rateLimits, sessions, signInCodes } from './tables.ts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const server = await testServer();
const visitor = clientOf(server.url);

async function codeFor(email) {
  await visitor.post('/auth/code', { email });
  await server.deliverMail();
  return server.inbox.takeCode(email);
}

const verify = (email, code) => visitor.request('POST', '/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const times = (count, request) => Promise.all(Array.from({ length: count }, request));

async function signIn(email) {
  const { token } = await visitor.post('/auth/verify', { email, code: await codeFor(email) });
  return clientOf(server.url, token);
}

it('ignores case and spaces in the address', async () => {
  const email = uniqueEmail();

  expect((await verify(` ${email.toUpperCase()} `, await codeFor(email))).status).toBe(200);
});

it('lets one of five simultaneous uses of a code in', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);

  const answers = await times(5, () => verify(email, code));

  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 401, 401, 401, 401]);
});

it('keeps a code nowhere in the database', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);

  const { db } = server.services;
  const stored = JSON.stringify([
    await db.select().from(signInCodes),
    await db.select().from(mails),
  ]);

  expect(stored).toContain(email);
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('gives a token that names the role, the company and its expiry', async () => {
  const { company, foreman } = await staffedCompany(server);
  const { email } = foreman;

  const { token } = await visitor.post('/auth/verify', { email, code: await codeFor(email) });

  expect(decode(token).payload).toMatchObject({
    role: 'field',
    companyId: company.id,
    exp: expect.any(Number),
  });
});

it('refuses a code after ten minutes', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);

  server.clock.aheadMs = 10 * MINUTE;

  expect((await verify(email, code)).status).toBe(401);
});

it('refuses even a new, right code after ten wrong ones', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);
  await times(10, () => verify(email, otherThan(code)));

  expect((await verify(email, await codeFor(email))).status).toBe(429);
});

it('tries only ten of thirty guesses sent at once', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);

  const answers = await times(30, () => verify(email, otherThan(code)));

  expect(answers.filter(({ status }) => status !== 429)).toHaveLength(10);
});

it('counts guesses together, whichever the route and the spelling of the address', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);
  await times(10, () => verify(email.toUpperCase(), otherThan(code)));

  expect((await visitor.request('POST', '/auth/cookie', { email, code })).status).toBe(429);
});

it('refuses the code of another address', async () => {
  const code = await codeFor(uniqueEmail());

  expect((await verify(uniqueEmail(), code)).status).toBe(401);
});

it('caps a caller’s requests, whichever address it claims to call from', async () => {
  const { db } = server.services;
  await visitor.post('/auth/code', { email: uniqueEmail() });
  await db.update(rateLimits).set({ points: HOURLY_LIMITS.signInRequestsPerCaller });
  onTestFinished(() => db.delete(rateLimits).execute());

  const answer = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.7' },
    body: JSON.stringify({ email: uniqueEmail() }),
  });

  expect(answer.status).toBe(429);
});

it('keeps someone signed in while their address is being guessed at', async () => {
  const { foreman } = await staffedCompany(server);

  await times(11, () => verify(foreman.email, '000000'));

  expect((await foreman.request('GET', '/me')).status).toBe(200);
});

it('caps the codes mailed to one address', async () => {
  const email = uniqueEmail();
  await times(10, () => visitor.post('/auth/code', { email }));

  expect((await visitor.request('POST', '/auth/code', { email })).status).toBe(429);
});

it('signs an uninvited address in with no company', async () => {
  const stranger = await signIn(uniqueEmail());

  expect(await stranger.get('/me')).toEqual({ user: null, company: null, modules: null });
});

it('ends a sign-in after thirty days', async () => {
  const { foreman } = await staffedCompany(server);

  server.clock.aheadMs = 31 * DAY;

  expect((await foreman.request('GET', '/me')).status).toBe(401);
});

it('renews the token during a pull', async () => {
  const { foreman } = await staffedCompany(server);
  server.clock.aheadMs = 29 * DAY;
  const { renewedToken } = await foreman.get('/sync/pull');

  server.clock.aheadMs = 40 * DAY;

  expect((await clientOf(server.url, renewedToken).request('GET', '/me')).status).toBe(200);
});

it('forgets all of a sign-in once it has expired', async () => {
  const { db } = server.services;
  await signIn(uniqueEmail());
  await codeFor(uniqueEmail());
  server.clock.aheadMs = 365 * DAY;

  await forgetExpiredSignIns(server.services);

  const left = [sessions, signInCodes, rateLimits, mails].map((table) => db.$count(table));
  expect(await Promise.all(left)).toEqual([0, 0, 0, 0]);
});

it('does not forget an old sign-in that was renewed', async () => {
  const { foreman } = await staffedCompany(server);
  server.clock.aheadMs = 29 * DAY;
  const { renewedToken } = await foreman.get('/sync/pull');
  server.clock.aheadMs = 40 * DAY;

  await forgetExpiredSignIns(server.services);

  expect((await clientOf(server.url, renewedToken).request('GET', '/me')).status).toBe(200);
});

it('revokes the token at sign-out', async () => {
  const { foreman } = await staffedCompany(server);

  await foreman.post('/auth/sign-out');

  expect((await foreman.request('GET', '/me')).status).toBe(401);
});

it('gives the office a cookie that scripts can’t read', async () => {
  const email = uniqueEmail();

  const answer = await visitor.request('POST', '/auth/cookie', {
    email,
    code: await codeFor(email),
  });

  expect(answer.headers.get('set-cookie')).toContain('HttpOnly');
});

it('renews the cookie of an office that is in use', async () => {
  const { manager } = await staffedCompany(server);
  const askWhoIAm = (cookie) => fetch(`${server.url}/me`, { headers: { cookie } });
  server.clock.aheadMs = 29 * DAY;
  const [renewed] = (await askWhoIAm(`triplicate_session=${manager.token}`)).headers.getSetCookie();

  server.clock.aheadMs = 40 * DAY;

  expect((await askWhoIAm(renewed.split(';')[0])).status).toBe(200);
});
