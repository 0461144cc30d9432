import { expect, it } from 'vitest';
import {
  approvalOf,
  approvingCompany,
  decisionChange,
  editChange,
  formInApproval,
  reject,
} from '../../../dev/fixtures/approvals.ts';
import { linkClient, openLinkOf } from '../../../dev/fixtures/signing.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const voidAs = (user, form, reason = 'Entered twice') =>
  user.request('POST', `/api/forms/${form.id}/void`, { reason });

it('keeps a voided form, with the reason', async () => {
  const { form, foreman, manager } = await formInApproval(server);
  const { next } = await foreman.pull();

  await voidAs(manager, form);

  expect((await foreman.pull(next)).recordsOf('form')).toMatchObject([
    { status: 'void', voidReason: 'Entered twice', values: form.values },
  ]);
});

it('tells the author why', async () => {
  const { form, foreman, manager } = await formInApproval(server);

  await voidAs(manager, form);

  expect(await deliveredTo(server, foreman.email)).toMatchObject([
    { text: expect.stringContaining('Entered twice') },
  ]);
});

it('ends the form’s approvals', async () => {
  const { form, manager, superintendent } = await formInApproval(server);
  const approval = await approvalOf(form, superintendent);

  await voidAs(manager, form);

  expect(
    await superintendent.push([decisionChange(approval, { decision: 'approved' })]),
  ).toMatchObject([{ status: 422, message: 'The office has voided this form.' }]);
});

it('ends the form’s signing link', async () => {
  const { manager, submit } = await approvingCompany(server);
  const form = await submit({ requestClientSignature: true });
  const link = linkClient(server, await openLinkOf(server, form.id));

  await voidAs(manager, form);

  expect(await link.open()).toMatchObject({ state: 'withdrawn' });
});

it('stops the client’s copy if that has yet to go out', async () => {
  const { manager, project, submit } = await approvingCompany(server);

  await voidAs(manager, await submit({ copyClient: true }));

  expect(await deliveredTo(server, project.clientEmail)).toEqual([]);
});

it('lets no resubmit bring a voided form back', async () => {
  const { form, foreman, manager } = await formInApproval(server);
  await reject(form, manager);
  await voidAs(manager, form);

  expect(await foreman.push([editChange(form, 'submit')])).toMatchObject([
    { status: 409, record: { status: 'void' } },
  ]);
});

it('needs a reason', async () => {
  const { form, manager } = await formInApproval(server);

  expect((await voidAs(manager, form, ' ')).status).toBe(422);
});

it('happens once', async () => {
  const { form, manager } = await formInApproval(server);
  await voidAs(manager, form);

  expect((await voidAs(manager, form)).status).toBe(409);
});
