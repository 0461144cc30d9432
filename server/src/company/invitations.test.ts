import { expect, it } from 'vitest';
import { clientOf } from '../../../dev/fixtures/client.ts';
import { staffedCompany, uniqueEmail } from '../../../dev/fixtures/company.ts';
import { newInvitation } from '../../../dev/fixtures/setup.ts';
import { testServer } from '../../testing/server.ts';
import { startSession } from '../auth/sessions.ts';

const server = await testServer();

async function refusalOf(admin, details) {
  const response = await admin.request('POST', '/api/people', newInvitation(details));
  return (await response.json()).message;
}

it('emails the invited person how to sign in', async () => {
  const { admin } = await staffedCompany(server);
  const { email } = await admin.post('/api/people', newInvitation());

  await server.deliverMail();

  expect(server.inbox.sentTo(email)).toMatchObject([
    {
      subject: 'Ridgeline Electric invited you to Triplicate',
      text: expect.stringContaining(server.url),
    },
  ]);
});

it('lets in someone who signed in before they were invited', async () => {
  const { admin, project } = await staffedCompany(server);
  const email = uniqueEmail();
  const waiting = clientOf(server.url, await startSession(server.services, email));

  await admin.post('/api/people', newInvitation({ email, projectIds: [project.id] }));

  expect((await waiting.get('/me')).user).toMatchObject({ email, projectIds: [project.id] });
});

it('recognises a colleague’s address in any case', async () => {
  const { admin, foreman } = await staffedCompany(server);

  expect(await refusalOf(admin, { email: ` ${foreman.email.toUpperCase()} ` })).toBe(
    `Dana Reyes is already invited at ${foreman.email}.`,
  );
});

it('points to reactivating when the address is a deactivated colleague’s', async () => {
  const { admin, foreman } = await staffedCompany(server);
  await admin.put(`/api/people/${foreman.id}/active`, { active: false });

  expect(await refusalOf(admin, { email: foreman.email })).toContain('Reactivate them');
});

it('refuses another company’s address without naming its owner', async () => {
  const { admin } = await staffedCompany(server);
  const { foreman: outsider } = await staffedCompany(server);

  expect(await refusalOf(admin, { email: outsider.email })).toBe(
    `${outsider.email} belongs to another company. Invite them at another address.`,
  );
});

it('invites nobody to another company’s project', async () => {
  const { admin } = await staffedCompany(server);
  const { project: foreign } = await staffedCompany(server);

  await admin.request('POST', '/api/people', newInvitation({ projectIds: [foreign.id] }));

  expect(await admin.get('/api/people')).toHaveLength(3);
});

it('sends the invite again when asked', async () => {
  const { admin, foreman } = await staffedCompany(server);
  await admin.post(`/api/people/${foreman.id}/invitation`);

  await server.deliverMail();

  expect(server.inbox.sentTo(foreman.email)).toHaveLength(1);
});

it('drops the invite of someone who was deactivated before it went out', async () => {
  const { admin } = await staffedCompany(server);
  const { id, email } = await admin.post('/api/people', newInvitation());
  await admin.put(`/api/people/${id}/active`, { active: false });

  await server.deliverMail();

  expect(server.inbox.sentTo(email)).toEqual([]);
});
