import { expect, it } from 'vitest';
import { TINY_PICTURE } from '@/dev/node/device';
import { picturePath } from '@/lib/media/transfer';
import { attachSignature, signaturesAttachedTo } from '@/lib/signatures/attached';
import { collectSignature } from '@/lib/signatures/collect';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { linkClient, openLinkOf, reportToSignChange } from '../dev/fixtures/signing.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf, submitReport } from './phone.ts';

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
