import { latestRound, waitingOn } from '@triplicate/domain/approvals/approval';
import { formDocument } from '@triplicate/domain/forms/document';
import { isComplete, isEditable, type Form } from '@triplicate/domain/forms/form';
import type { Template } from '@triplicate/domain/templates/template';
import { useViewer } from '@/context/ViewerContext';
import { useApprovalsOf } from './useApprovals';
import { useAttachedSignatures } from './useAttachedSignatures';
import { useProject } from './useProjects';
import { useUnsent } from './useSync';

/** What goes with a form on its screen, and what this user can do with it. */
export function useFormView(form: Form, template: Template) {
  const { user, company } = useViewer();
  const project = useProject(form.projectId);
  const unsent = useUnsent(form.id);
  const everyRound = useApprovalsOf(form.id);
  const clientSignatures = useAttachedSignatures(form.id);

  // Until a resubmit has synced, the phone has only the approvals of the round that it replaces.
  const approvals = unsent?.intent === 'submit' ? [] : latestRound(form, everyRound);

  const projectIsOpen = project?.status === 'active';
  // A submit that the server refused never happened, so its author can still correct it.
  const refused = unsent?.refused ?? false;
  const editable = projectIsOpen ? isEditable(form.status) : form.status === 'draft';

  return {
    approvals,
    document: formDocument({ form, template, project, company, approvals, clientSignatures }),
    approvalToDecide: projectIsOpen ? waitingOn(user.id, approvals) : undefined,
    canEdit: form.createdBy === user.id && (editable || refused),
    canBeSigned: projectIsOpen && isComplete(form.status) && !refused,
  };
}
