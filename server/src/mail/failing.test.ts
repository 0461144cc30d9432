import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';
import { FAILURES_BEFORE_SHOWN } from './failing.ts';
import { sendMails } from './send.ts';
import { mails } from './tables.ts';

const server = await testServer();

const failingFor = async (user) => (await user.get('/api/mail/failing')).rows;

/** A report whose emails failed so many times before SMTP came back. */
async function afterAnOutage(failures = FAILURES_BEFORE_SHOWN) {
  const staff = await staffedCompany(server);
  await staff.foreman.send(dailyReportChange(staff.project.id));

  const queued = await server.services.db
    .select()
    .from(mails)
    .where(eq(mails.companyId, staff.company.id));
  const ids = queued.map(({ id }) => id);

  server.inbox.switches.down = true;
  for (let tries = 0; tries < failures; tries++) {
    await expect(sendMails(server.services, ids)).rejects.toThrow();
  }
  server.inbox.switches.down = false;

  const failing = await failingFor(staff.manager);
  return { ...staff, mail: failing.find(({ recipient }) => recipient === staff.manager.email) };
}

it('shows mail that keeps failing, with its cause', async () => {
  const { mail } = await afterAnOutage();

  expect(mail).toMatchObject({
    record: { kind: 'form', title: 'Daily report #1' },
    lastFailure: expect.stringContaining('The mail server is down'),
  });
});

it('doesn’t show mail that failed once', async () => {
  const { manager } = await afterAnOutage(1);

  expect(await failingFor(manager)).toEqual([]);
});

it('stops showing mail that went out by itself', async () => {
  const { manager } = await afterAnOutage();

  await server.deliverMail();

  expect(await failingFor(manager)).toEqual([]);
});

it('resends mail that the queue has given up on', async () => {
  const { manager, mail } = await afterAnOutage();
  await server.services.pool.query(
    'select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))',
  );

  await manager.post(`/api/mail/${mail.id}/resend`);
  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toHaveLength(1);
});

it('sends once what is resent while the queue is still trying', async () => {
  const { manager, mail } = await afterAnOutage();

  await manager.post(`/api/mail/${mail.id}/resend`);
  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toHaveLength(1);
});

it('never sends mail that the office gave up on', async () => {
  const { manager, mail } = await afterAnOutage();

  await manager.post(`/api/mail/${mail.id}/dismiss`);
  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toEqual([]);
});
