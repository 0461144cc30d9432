import { latestRound, waitingOn } from '@triplicate/domain/approvals/approval';
import { formDocument } from '@triplicate/domain/forms/document';
import { isComplete, isEditable, type Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { useViewer } from '@/context/ViewerContext';
import { useApprovalsOf } from './useApprovals';
import { useAttachedSignatures } from './useAttachedSignatures';
import { useCanEdit } from './useCanEdit';
import { useProject } from './useProjects';
import { useUnsent } from './useSync';

/** What goes with a form on its screen, and what this user can do with it. */
export function useFormView(form: Form, template: Template) {
  const { user, company } = useViewer();
  const project = useProject(form.projectId);
  const unsent = useUnsent(form.id);
  // A draft can still be finished on a project that has closed. The office sees it flagged.
  const canEdit = useCanEdit(form, isEditable(form.status)) || form.status === 'draft';
  const everyRound = useApprovalsOf(form.id);
  const clientSignatures = useAttachedSignatures(form.id);

  // Until a resubmit has synced, the phone has only the approvals of the round that it replaces.
  const approvals = unsent?.intent === 'submit' ? [] : latestRound(form, everyRound);

  const projectIsOpen = project?.status === 'active';
  const refused = unsent?.refused ?? false;

  return {
    approvals,
    document: formDocument({ form, template, project, company, approvals, clientSignatures }),
    approvalToDecide: projectIsOpen ? waitingOn(user.id, approvals) : undefined,
    canEdit,
    canBeSigned: projectIsOpen && isComplete(form.status) && !refused,
  };
}
