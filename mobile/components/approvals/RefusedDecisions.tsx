import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useRefusedDecisions } from '@/hooks/useApprovals';

/** Tells an approver of decisions that came too late: all of a project's, or one form's. */
export function RefusedDecisions({ projectId, formId }: { projectId: string; formId?: string }) {
  const { refused, dismiss } = useRefusedDecisions(projectId);
  const shown = refused.filter((decision) => !formId || decision.formId === formId);

  return shown.map(({ approvalId, title, problem }) => (
    <Notice key={approvalId} tone="red" title={`${title} didn’t count`} message={problem}>
      <Button grow variant="outline" label="Dismiss" onPress={() => dismiss(approvalId)} />
    </Notice>
  ));
}
