import type { Person } from '@triplicate/domain/company/person';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { mailAbout } from '../forms/events.ts';
import type { FormRow } from '../forms/tables.ts';
import { queueMail } from '../mail/queue.ts';
import { approvals } from './tables.ts';

interface ApprovalRequest {
  form: Pick<FormRow, 'id' | 'projectId' | 'round'>;
  approver: Person;
}

/** Adds each approver to the form's latest round, and emails them. */
export async function requestApprovals(write: Write, requests: ApprovalRequest[]): Promise<void> {
  if (requests.length === 0) return;
  const { tx, companyId, stamp, now } = write;

  await tx.insert(approvals).values(
    requests.map(({ form, approver }) => ({
      companyId,
      projectId: form.projectId,
      formId: form.id,
      round: form.round,
      approverId: approver.id,
      approverName: approver.name,
      requestedAt: now,
      stamp,
    })),
  );
  await queueMail(
    write,
    requests.map(({ form, approver }) => mailAbout(form, 'approvalRequested', approver.email)),
  );
}

/** Ends the form's approvals that nobody has decided. */
export async function withdrawApprovals({ tx, stamp }: Write, formId: string): Promise<void> {
  await tx
    .update(approvals)
    .set({ decision: 'withdrawn', stamp })
    .where(and(eq(approvals.formId, formId), eq(approvals.decision, 'pending')));
}
