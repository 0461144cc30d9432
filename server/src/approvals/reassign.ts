import { whyNotWaiting } from '@triplicate/domain/approvals/approval';
import { substitutesFor } from '@triplicate/domain/approvals/approvers';
import type { Viewer } from '@triplicate/domain/auth/access';
import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { eventOn } from '../forms/events.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { approvalsOf, getApprovalWithForm } from './queries.ts';
import { rosterOf } from './roster.ts';
import { requestApprovals } from './rounds.ts';
import { approvals } from './tables.ts';

export async function reassign(
  write: Write,
  viewer: Viewer,
  approvalId: string,
  approverId: string,
): Promise<void> {
  const { tx, companyId, stamp } = write;
  const { approval, form } = await getApprovalWithForm(tx, viewer, approvalId);
  const problem = whyNotWaiting(approval, form);
  if (problem) throw refusal(409, problem);

  const roster = await rosterOf(tx, companyId, form.projectId);
  const substitutes = substitutesFor(form, await approvalsOf(tx, form.id), roster.everyone);
  const approver = substitutes.find(({ id }) => id === approverId);
  if (!approver) {
    throw refusal(
      422,
      'Pick someone on the project who is not the form’s author or one of its approvers.',
    );
  }

  await tx
    .update(approvals)
    .set({ decision: 'reassigned', stamp })
    .where(eq(approvals.id, approvalId));
  await requestApprovals(write, [{ form, approver }]);

  const detail = `From ${approval.approverName} to ${approver.name}`;
  await addHistory(write, [eventOn(form, viewer.user.name, 'reassigned an approval of', detail)]);
}
