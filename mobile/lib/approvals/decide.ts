import { reasonOf, type Approval, type Verdict } from '@triplicate/domain/approvals/approval';
import { formTitle, type Form } from '@triplicate/domain/forms/form';
import { eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import { recordChange } from '@/lib/sync/outbox';
import { approvals } from './tables';

const NOUNS = { approved: 'Approval', rejected: 'Rejection' };

/** The form's own status is left to the server, which knows what the other approvers said. */
export function decide(account: Account, form: Form, approval: Approval, verdict: Verdict): void {
  const change = {
    kind: 'approval' as const,
    recordId: approval.id,
    projectId: approval.projectId,
    dependsOn: form.id,
    title: `${NOUNS[verdict.decision]} of ${formTitle(form)}`,
    intent: 'submit' as const,
    content: verdict,
    mediaKeys: [],
  };
  const decided = {
    decision: verdict.decision,
    reason: reasonOf(verdict),
    decidedAt: account.device.now().toISOString(),
  };

  recordChange(account, change, (tx) => {
    tx.update(approvals).set(decided).where(eq(approvals.id, approval.id)).run();
  });
}
