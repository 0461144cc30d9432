import { randomUUID } from 'node:crypto';
import { meSchema } from '@triplicate/domain/auth/access';
import { formSchema } from '@triplicate/domain/forms/form';
import { describe, expect, it } from 'vitest';
import { testServer } from '../../server/testing/server.ts';
import { clientOf } from '../fixtures/client.ts';
import { staffedCompany } from '../fixtures/company.ts';
import { dailyReportChange } from '../fixtures/forms.ts';
import { sitePicture } from '../fixtures/pictures.ts';
import { createMemoryServer } from './server.ts';

const server = await testServer();

async function onRealServer() {
  const { foreman, project } = await staffedCompany(server);

  async function readCode() {
    await server.deliverMail();
    return server.inbox.takeCode(foreman.email);
  }

  return {
    phone: foreman,
    stranger: clientOf(server.url),
    email: foreman.email,
    readCode,
    project,
  };
}

async function onMemoryServer() {
  const memory = createMemoryServer();

  return {
    phone: clientOf(memory.url, memory.token, memory.fetch),
    stranger: clientOf(memory.url, undefined, memory.fetch),
    email: memory.viewer.user.email,
    readCode: async () => memory.code,
    project: memory.addProject(),
  };
}

describe.each([
  ['the real server', onRealServer],
  ['the in-memory server', onMemoryServer],
])('%s', (_name, setUp) => {
  it('gives a token for the right code', async () => {
    const { stranger, email, readCode } = await setUp();
    await stranger.post('/auth/code', { email });

    const answer = await stranger.post('/auth/verify', { email, code: await readCode() });

    expect(answer).toEqual({ token: expect.any(String) });
  });

  it('answers 401 without a token', async () => {
    const { stranger } = await setUp();

    expect((await stranger.request('GET', '/sync/pull?since=')).status).toBe(401);
  });

  it('says who is signed in', async () => {
    const { phone, email, project } = await setUp();

    expect(meSchema.parse(await phone.get('/me')).user).toMatchObject({
      email,
      projectIds: [project.id],
    });
  });

  it('answers a submit with the numbered form', async () => {
    const { phone, project } = await setUp();

    const form = await phone.send(dailyReportChange(project.id));

    expect(formSchema.parse(form)).toMatchObject({ status: 'submitted', number: 1 });
  });

  it('answers a replay as it did the first try', async () => {
    const { phone, project } = await setUp();
    const change = dailyReportChange(project.id);
    const first = await phone.push([change]);

    expect(await phone.push([change])).toEqual(first);
  });

  it('answers an edit of a submitted form with 409 and its own copy', async () => {
    const { phone, project } = await setUp();
    const form = await phone.send(dailyReportChange(project.id));

    const [result] = await phone.push([
      dailyReportChange(project.id, { work: 'Rewritten' }, { recordId: form.id }),
    ]);

    expect(result).toMatchObject({ status: 409, record: form });
  });

  it('refuses only the incomplete form of a batch', async () => {
    const { phone, project } = await setUp();

    const results = await phone.push([
      dailyReportChange(project.id, { work: '' }),
      dailyReportChange(project.id),
    ]);

    expect(results).toMatchObject([
      { status: 422, message: 'Work completed is required' },
      { status: 200 },
    ]);
  });

  it('answers 403 for a project that the user is not on', async () => {
    const { phone } = await setUp();

    expect(await phone.push([dailyReportChange(randomUUID())])).toMatchObject([{ status: 403 }]);
  });

  it('refuses a form whose photo was not uploaded', async () => {
    const { phone, project } = await setUp();
    const photos = [{ id: randomUUID(), takenAt: new Date().toISOString() }];

    expect(await phone.push([dailyReportChange(project.id, { photos })])).toMatchObject([
      { status: 422 },
    ]);
  });

  it('pulls only what changed since the last pull', async () => {
    const { phone, project } = await setUp();
    await phone.send(dailyReportChange(project.id));
    const { next } = await phone.pull();

    const later = await phone.send(dailyReportChange(project.id));

    expect((await phone.pull(next)).recordsOf('form')).toEqual([later]);
  });

  it('pulls a deleted draft as a removal', async () => {
    const { phone, project } = await setUp();
    const draft = await phone.send(dailyReportChange(project.id, {}, { intent: 'save' }));
    const { next } = await phone.pull();

    await phone.send(dailyReportChange(project.id, {}, { intent: 'delete', recordId: draft.id }));

    expect((await phone.pull(next)).rows).toEqual([{ kind: 'form', id: draft.id, record: null }]);
  });

  it('gives back an uploaded picture unchanged', async () => {
    const { phone } = await setUp();
    const picture = await sitePicture();

    const download = await phone.request('GET', `/media/${await phone.upload(picture)}`);

    expect(picture.equals(await download.bytes())).toBe(true);
  });
});
