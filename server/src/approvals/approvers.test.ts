import { dailyReport, rfi } from '@triplicate/domain/templates/library';
import { describe, expect, it } from 'vitest';
import {
  approvalOf,
  approve,
  approvingCompany,
  decisionChange,
  detailOf,
  formInApproval,
  routed,
} from '../../../dev/fixtures/approvals.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function waitedFor(form, reader) {
  const { approvals } = await detailOf(form, reader);
  return approvals
    .filter(({ decision }) => decision === 'pending')
    .map(({ approverName }) => approverName);
}

describe('who approves', () => {
  it('includes the defaults when the author names nobody', async () => {
    const { manager, submit, setDefaults } = await approvingCompany(server);
    await setDefaults(dailyReport, [manager.id]);

    expect(await waitedFor(await submit(), manager)).toEqual(['Omar Haddad']);
  });

  it('adds the author’s picks to the defaults, each once', async () => {
    const { manager, superintendent, submit, setDefaults } = await approvingCompany(server);
    await setDefaults(dailyReport, [manager.id]);

    const form = await submit({ approverIds: [superintendent.id, manager.id] });

    expect(await waitedFor(form, manager)).toEqual(['Maria Kowalski', 'Omar Haddad']);
  });

  it('never includes the author, even as a default', async () => {
    const { foreman, submit, setDefaults } = await approvingCompany(server);
    await setDefaults(dailyReport, [foreman.id]);

    expect((await submit({ approverIds: [foreman.id] })).status).toBe('submitted');
  });

  it('ignores the defaults of another template', async () => {
    const { manager, submit, setDefaults } = await approvingCompany(server);
    await setDefaults(rfi, [manager.id]);

    expect((await submit()).status).toBe('submitted');
  });

  it('ignores the defaults of another project', async () => {
    const { company, admin, foreman, setDefaults } = await approvingCompany(server);
    await setDefaults(dailyReport, [admin.id]);
    const other = await company.addProject();
    await company.join(foreman.id, other.id);

    expect((await foreman.send(dailyReportChange(other.id))).status).toBe('submitted');
  });

  it('skips a default who has left the project', async () => {
    const { company, project, manager, superintendent, submit, setDefaults } =
      await approvingCompany(server);
    await setDefaults(dailyReport, [manager.id, superintendent.id]);
    await company.leave(superintendent.id, project.id);

    expect(await waitedFor(await submit(), manager)).toEqual(['Omar Haddad']);
  });

  it('refuses a pick who is not on the project', async () => {
    const { company, project, foreman } = await approvingCompany(server);
    const outsider = await company.addUser('Sam Whitaker', 'office');

    const results = await foreman.push([
      routed(dailyReportChange(project.id), { approverIds: [outsider.id] }),
    ]);

    expect(results).toMatchObject([
      { status: 422, message: expect.stringContaining('not on this project') },
    ]);
  });
});

describe('default approvers', () => {
  const setAs = (user, project, approver) =>
    user.request('PUT', '/api/approvals/defaults', {
      projectId: project.id,
      templateId: dailyReport.id,
      approverIds: [approver.id],
    });

  it('must be able to open the project', async () => {
    const { company, manager, project } = await approvingCompany(server);
    const outsider = await company.addUser('Sam Whitaker', 'office');

    expect((await setAs(manager, project, outsider)).status).toBe(422);
  });
});

describe('reassigning', () => {
  async function waitingOnSuperintendent() {
    const setUp = await formInApproval(server);
    const approval = await approvalOf(setUp.form, setUp.superintendent);
    const reassignTo = (approver, as = setUp.manager) =>
      as.request('POST', `/api/approvals/${approval.id}/reassign`, { approverId: approver.id });

    return { ...setUp, approval, reassignTo };
  }

  it('lets the new approver complete the form', async () => {
    const { form, admin, manager, reassignTo, statusOf } = await waitingOnSuperintendent();
    await reassignTo(admin);

    await approve(form, manager);
    await approve(form, admin);

    expect(await statusOf(form)).toBe('approved');
  });

  it('emails the new approver', async () => {
    const { admin, reassignTo } = await waitingOnSuperintendent();

    await reassignTo(admin);

    expect(await deliveredTo(server, admin.email, /needs your approval/)).toHaveLength(1);
  });

  it('refuses the earlier approver’s decision', async () => {
    const { admin, superintendent, approval, reassignTo } = await waitingOnSuperintendent();
    await reassignTo(admin);

    expect(
      await superintendent.push([decisionChange(approval, { decision: 'approved' })]),
    ).toMatchObject([
      { status: 422, message: 'The office has given this approval to someone else.' },
    ]);
  });

  it('never goes to the author', async () => {
    const { foreman, reassignTo } = await waitingOnSuperintendent();

    expect((await reassignTo(foreman)).status).toBe(422);
  });

  it('never goes to someone who approves the form already', async () => {
    const { manager, reassignTo } = await waitingOnSuperintendent();

    expect((await reassignTo(manager)).status).toBe(422);
  });

  it('is too late once the approver has decided', async () => {
    const { form, admin, superintendent, reassignTo } = await waitingOnSuperintendent();
    await approve(form, superintendent);

    expect((await reassignTo(admin)).status).toBe(409);
  });
});
