import { describe, expect, it } from 'vitest';
import { deleteForm } from '@/lib/forms/drafts';
import { findForm } from '@/lib/forms/queries';
import { findRequest, submitRequest } from '@/lib/purchasing/requests';
import { retry } from '@/lib/sync/outbox';
import { discard } from '@/lib/sync/settle';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { requestContent } from '../dev/fixtures/purchasing.ts';
import { testServer } from '../server/testing/server.ts';
import { draftReport, editDraft, phoneOf } from './phone.ts';

const server = await testServer();

const noAnswer = () => Promise.reject(new TypeError('Network request failed'));
const badGateway = () => new Response('', { status: 502 });

/** The server takes the push, but its answer is lost. The pull works. */
const losingPushAnswers = (url, init) =>
  url.endsWith('/push') ? fetch(url, init).then(badGateway) : fetch(url, init);

const losingPulls = (url, init) => (url.endsWith('/push') ? fetch(url, init) : noAnswer());

async function setUp() {
  const staffed = await staffedCompany(server);
  const { company, foreman } = staffed;
  const phone = await phoneOf(server, foreman);

  async function syncOver(link) {
    phone.link = link;
    await phone.sync();
    phone.link = fetch;
  }

  /** No pull ever tells the phone that its user was deactivated. */
  async function pushWhileDeactivated() {
    await company.changeUser(foreman.id, { active: false });
    await syncOver(losingPulls);
    await company.changeUser(foreman.id, { active: true });
  }

  return { ...staffed, phone, syncOver, pushWhileDeactivated };
}

describe('a refused change to a synced draft', () => {
  async function syncedDraft() {
    const context = await setUp();
    const draft = draftReport(context.phone, context.project, 'First words');
    await context.phone.sync();

    return { ...context, draft, onPhone: () => findForm(context.phone.account.db, draft.id) };
  }

  it('gives way to the synced draft when it is discarded', async () => {
    const { phone, draft, onPhone, pushWhileDeactivated } = await syncedDraft();
    editDraft(phone, draft, 'Second thoughts');
    await pushWhileDeactivated();

    discard(phone.account, draft.id);

    expect(onPhone()).toMatchObject({ summary: 'First words' });
  });

  it('leaves nothing of a lost project when it is discarded', async () => {
    const { phone, draft, onPhone, company, foreman, project } = await syncedDraft();
    editDraft(phone, draft, 'Second thoughts');
    await company.leave(foreman.id, project.id);
    await phone.sync();

    discard(phone.account, draft.id);

    expect(onPhone()).toBeNull();
  });

  it('can be tried again if it is a deletion', async () => {
    const { phone, draft, onPhone, company, foreman, project } = await syncedDraft();
    deleteForm(phone.account, draft);
    await company.leave(foreman.id, project.id);
    await phone.sync();

    await company.join(foreman.id, project.id);
    retry(phone.account, draft.id);
    await phone.sync();

    expect(onPhone()).toBeNull();
  });
});

describe('a request that the server took without the phone hearing of it', () => {
  async function takenUnheard() {
    const context = await setUp();
    const { phone, project, syncOver } = context;
    const editor = { kind: 'materialRequest', projectId: project.id };
    const request = submitRequest(phone.account, editor, requestContent());
    await syncOver(losingPushAnswers);

    return {
      ...context,
      editor,
      request,
      onPhone: () => findRequest(phone.account.db, request.id),
    };
  }

  it('stays on the phone when its replay meets a module that is off for a moment', async () => {
    const { phone, company, onPhone, syncOver } = await takenUnheard();
    await company.change({ procurement: false });
    await syncOver(losingPulls);
    await company.change({ procurement: true });

    await phone.sync();

    expect(onPhone()).toMatchObject({ number: 1 });
  });

  it('leaves the phone once it is answered, if its project was lost meanwhile', async () => {
    const { phone, company, foreman, project, onPhone, syncOver } = await takenUnheard();
    await company.leave(foreman.id, project.id);
    await syncOver(losingPushAnswers);

    await phone.sync();

    expect(onPhone()).toBeNull();
  });

  it('keeps a correction that came too late, as an error', async () => {
    const { phone, editor, request, onPhone, pushWhileDeactivated } = await takenUnheard();
    await pushWhileDeactivated();
    const correcting = { ...editor, requestId: request.id };
    submitRequest(phone.account, correcting, requestContent({ note: 'Stainless, please' }));

    await phone.sync();

    expect(onPhone()).toMatchObject({ note: 'Stainless, please' });
    expect(phone.syncStateOf(request)).toBe('error');
  });
});
