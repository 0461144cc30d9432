import type { Decision } from '@triplicate/domain/approvals/approval';
import type { Form } from '@triplicate/domain/forms/form';
import { useAccount } from '@/context/AccountContext';
import { useViewer } from '@/context/ViewerContext';
import { approverChoices } from '@/lib/approvals/approvers';
import {
  approvalsOf,
  countApprovals,
  listApprovals,
  listRefusedDecisions,
} from '@/lib/approvals/queries';
import { discard } from '@/lib/sync/settle';
import { useLocal, useLocalList } from './useLocal';

export function useOwnApprovals(projectId: string, decisions: Decision[]) {
  const filter = { projectId, approverId: useViewer().user.id, decisions };

  return useLocalList(['approval', 'form'], ['approvals', filter], (db, limit) =>
    listApprovals(db, filter, limit),
  );
}

export function useWaitingCount(projectId: string) {
  const approverId = useViewer().user.id;

  return useLocal(['approval'], ['waitingCount', projectId], (db) =>
    countApprovals(db, { projectId, approverId, decisions: ['pending'] }),
  );
}

export function useApprovalsOf(formId: string) {
  return useLocal(['approval'], ['approvalsOf', formId], (db) => approvalsOf(db, formId));
}

export function useApproverChoices({ projectId, templateId }: Form) {
  return useLocal(
    ['approvalRoute', 'project', 'person'],
    ['approverChoices', projectId, templateId],
    (db) => approverChoices(db, { projectId, templateId }),
  );
}

export function useRefusedDecisions(projectId: string) {
  const account = useAccount();
  const refused = useLocal(['outbox'], ['refusedDecisions', projectId], (db) =>
    listRefusedDecisions(db, projectId),
  );

  return { refused, dismiss: (approvalId: string) => discard(account, approvalId) };
}
