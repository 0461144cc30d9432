import { expect, it } from 'vitest';
import { TINY_PICTURE } from '@/dev/node/device';
import { submitForm } from '@/lib/forms/drafts';
import { picturePath } from '@/lib/media/transfer';
import { attachSignature, signaturesAttachedTo } from '@/lib/signatures/attached';
import { collectSignature } from '@/lib/signatures/collect';
import { findUnsent } from '@/lib/sync/unsent';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { linkClient, openLinkOf, reportToSignChange } from '../dev/fixtures/signing.ts';
import { testServer } from '../server/testing/server.ts';
import { draftReport, phoneOf, submitReport } from './phone.ts';

const server = await testServer();

async function signInPerson({ account }, form) {
  const signing = { signerName: 'Ana Petrova', signerRole: 'client', content: form.values };
  const signature = await collectSignature(account, TINY_PICTURE, signing);

  attachSignature(
    account,
    { kind: 'form', recordId: form.id, projectId: form.projectId, title: form.name },
    signature,
  );
  return signature;
}

it('sends a signature that was collected offline after its form', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const form = submitReport(phone, project);
  const signature = await signInPerson(phone, form);

  await phone.sync();

  const { signatures } = await manager.get(`/api/signatures/form/${form.id}`);
  expect(signatures).toMatchObject([{ id: signature.id }]);
  expect(phone.syncStateOf(signature)).toBe('synced');
});

it('keeps a signature whose form was voided meanwhile, as an error', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const form = submitReport(phone, project);
  await phone.sync();
  await manager.post(`/api/forms/${form.id}/void`, { reason: 'Wrong day' });
  const signature = await signInPerson(phone, form);

  await phone.sync();

  expect(phone.syncStateOf(signature)).toBe('error');
  expect(signaturesAttachedTo(phone.account.db, form.id)).toHaveLength(1);
});

it('keeps a signature off a version that another device submitted first', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const draft = draftReport(phone, project, 'First words');
  await phone.sync();
  const tablet = await phoneOf(server, await company.signIn(foreman));
  submitForm(tablet.account, draft, { ...draft.values, work: 'What the client never saw' });
  await tablet.sync();
  const signature = await signInPerson(phone, submitForm(phone.account, draft, draft.values));

  await phone.sync();

  expect(findUnsent(phone.account.db, signature.id)?.problem).toMatch(
    /changed after it was signed/,
  );
});

it('says which refused form a signature is waiting for', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const signature = await signInPerson(phone, submitReport(phone, project));
  await company.leave(foreman.id, project.id);

  await phone.sync();

  expect(findUnsent(phone.account.db, signature.id).problem).toBe(
    'Waiting for Daily report to sync',
  );
});

it('brings a signature made on the link to the author’s phone', async () => {
  const { foreman, project } = await staffedCompany(server);
  const form = await foreman.send(reportToSignChange(project.id));
  const phone = await phoneOf(server, foreman);
  await linkClient(server, await openLinkOf(server, form.id)).sign('Ana Petrova');

  await phone.sync();

  const [signature] = signaturesAttachedTo(phone.account.db, form.id);
  expect(signature.signerName).toBe('Ana Petrova');
  expect(phone.disk.has(await picturePath(phone.account, signature.id))).toBe(true);
});
