import { rejecterOf } from '@triplicate/domain/approvals/approval';
import type { Form } from '@triplicate/domain/forms/form';
import { Notice } from '@/components/Notice';
import { VoidNotice } from '@/components/VoidNotice';
import { useApprovalsOf } from '@/hooks/useApprovals';

/** Why a form was rejected or voided. Shows nothing for any other. */
export function ReasonNotice({ form }: { form: Form }) {
  const approvals = useApprovalsOf(form.id);

  if (form.status !== 'rejected') return <VoidNotice reason={form.voidReason} />;

  const title = `Rejected by ${rejecterOf(form, approvals)}`;
  return <Notice tone="red" title={title} message={form.rejectReason} />;
}
