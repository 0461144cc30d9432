import { waitingOn } from '@triplicate/domain/approvals/approval';
import { dailyReport } from '@triplicate/domain/templates/library';
import { describe, expect, it } from 'vitest';
import { decide } from '@/lib/approvals/decide';
import { approvalsOf, listRefusedDecisions } from '@/lib/approvals/queries';
import { submitForm } from '@/lib/forms/drafts';
import { findForm, listForms } from '@/lib/forms/queries';
import {
  approvingCompany,
  detailOf,
  editChange,
  formInApproval,
  reject,
} from '../dev/fixtures/approvals.ts';
import { testServer } from '../server/testing/server.ts';
import { editDraft, phoneOf, submitReport } from './phone.ts';

const server = await testServer();

const waitingOnPhone = ({ account }, form, approver) =>
  waitingOn(approver.id, approvalsOf(account.db, form.id));

function approveOffline(phone, form, approver) {
  decide(phone.account, form, waitingOnPhone(phone, form, approver), { decision: 'approved' });
}

it('knows offline that a form goes to its default approvers', async () => {
  const { foreman, manager, project, setDefaults } = await approvingCompany(server);
  await setDefaults(dailyReport, [manager.id]);

  expect(submitReport(await phoneOf(server, foreman), project).status).toBe('in_approval');
});

it('completes a form with an approval that was given offline', async () => {
  const { manager, submit } = await approvingCompany(server);
  const form = await submit({ approverIds: [manager.id] });
  const phone = await phoneOf(server, manager);
  approveOffline(phone, form, manager);

  await phone.restart();
  await phone.sync();

  expect(findForm(phone.account.db, form.id).status).toBe('approved');
});

describe('an offline approval that arrives after a rejection and a rewrite', () => {
  async function arrivedLate() {
    const setUp = await formInApproval(server);
    const { form, foreman, manager, superintendent } = setUp;
    const phone = await phoneOf(server, superintendent);
    approveOffline(phone, form, superintendent);

    await reject(form, manager);
    await foreman.send(editChange(form, 'submit', { work: 'Rewritten' }));
    await phone.sync();
    return { ...setUp, phone };
  }

  it('is refused where the approver sees it', async () => {
    const { phone, project } = await arrivedLate();

    expect(listRefusedDecisions(phone.account.db, project.id)).toMatchObject([
      {
        title: 'Approval of Daily report #1',
        problem: expect.stringContaining('rejected and resubmitted'),
      },
    ]);
  });

  it('leaves the new round waiting', async () => {
    const { phone, form, superintendent } = await arrivedLate();

    expect(waitingOnPhone(phone, form, superintendent)).toMatchObject({ round: 2 });
  });
});

describe('edits of a rejected form', () => {
  async function editedOnPhone() {
    const setUp = await formInApproval(server);
    await reject(setUp.form, setUp.manager);
    const phone = await phoneOf(server, setUp.foreman);

    editDraft(phone, findForm(phone.account.db, setUp.form.id), 'Half rewritten');
    return { ...setUp, phone };
  }

  it('can be finished on the author’s other device', async () => {
    const { phone, company, form, foreman, manager } = await editedOnPhone();
    await phone.sync();
    const tablet = await phoneOf(server, await company.signIn(foreman));
    const onTablet = findForm(tablet.account.db, form.id);

    submitForm(tablet.account, onTablet, onTablet.rework.values);
    await tablet.sync();

    expect((await detailOf(form, manager)).form).toMatchObject({
      summary: 'Half rewritten',
      status: 'in_approval',
      number: 1,
    });
  });

  it('are kept as a draft when the office has voided the form meanwhile', async () => {
    const { phone, form, manager, project } = await editedOnPhone();
    await manager.post(`/api/forms/${form.id}/void`, { reason: 'Entered twice' });

    await phone.sync();

    expect(
      listForms(phone.account.db, { projectId: project.id, status: 'draft' }, 10),
    ).toMatchObject([
      { summary: 'Half rewritten', number: null, recovered: true, syncState: 'synced' },
    ]);
  });
});
