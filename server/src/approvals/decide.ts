import {
  formStatusAfter,
  latestRound,
  reasonOf,
  whyNotWaiting,
  type Verdict,
} from '@triplicate/domain/approvals/approval';
import type { Viewer } from '@triplicate/domain/auth/access';
import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { sendCompleted } from '../forms/completion.ts';
import { eventOn } from '../forms/events.ts';
import type { FormRow } from '../forms/tables.ts';
import { updateForm } from '../forms/update.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { mailAuthor } from '../mail/recipients.ts';
import { approvalsOf, getApprovalWithForm } from './queries.ts';
import { rosterOf } from './roster.ts';
import { withdrawApprovals } from './rounds.ts';
import { approvals } from './tables.ts';

/** Runs under the company lock, so of two approvers in one instant the second sees the first. */
async function settleRound(write: Write, form: FormRow, rejectReason: string | null) {
  const round = latestRound(form, await approvalsOf(write.tx, form.id));
  const status = formStatusAfter(round.map(({ decision }) => decision));
  if (status === 'in_approval') return;

  await updateForm(write, form.id, { status, rejectReason });

  if (status === 'rejected') {
    await withdrawApprovals(write, form.id);
    await mailAuthor(write, form, 'formRejected');
  } else {
    const { team } = await rosterOf(write.tx, write.companyId, form.projectId);
    await sendCompleted(write, [{ ...form, team }]);
  }
}

interface Decided {
  approvalId: string;
  verdict: Verdict;
  decidedAt: Date;
}

export async function decide(write: Write, viewer: Viewer, decided: Decided): Promise<void> {
  const { approvalId, verdict, decidedAt } = decided;
  const { approval, form } = await getApprovalWithForm(write.tx, viewer, approvalId);
  if (approval.approverId !== viewer.user.id) {
    throw refusal(403, `Only ${approval.approverName} can decide this approval.`);
  }

  const { decision } = verdict;
  const reason = reasonOf(verdict);
  const saidBefore = approval.decision === decision && approval.reason === reason;
  if (saidBefore && approval.round === form.round) return;

  // Not 409: a phone answers that by quietly taking the server's copy, and the approver must know.
  const problem = whyNotWaiting(approval, form);
  if (problem) throw refusal(422, problem);

  await write.tx
    .update(approvals)
    .set({ decision, reason, decidedAt, stamp: write.stamp })
    .where(eq(approvals.id, approvalId));
  await addHistory(write, [eventOn(form, viewer.user.name, decision, reason)]);
  await settleRound(write, form, reason);
}
