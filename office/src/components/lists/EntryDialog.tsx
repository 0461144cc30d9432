import type { UseMutationResult } from '@tanstack/react-query';
import type { Place } from '@triplicate/domain/lists/inputs';
import { listWords, type ListKind } from '@triplicate/domain/lists/kinds';
import type { ReactNode } from 'react';
import { IoConstructOutline, IoCubeOutline, IoPersonOutline } from 'react-icons/io5';
import { Dialog } from '@/components/Dialog';
import { useListFilter } from '@/hooks/useListFilter';
import { useProjectName } from '@/hooks/useProjects';
import { showToast } from '@/store/toastStore';

const ICONS = { employees: IoPersonOutline, trades: IoConstructOutline, materials: IoCubeOutline };

interface Props<Input> {
  kind: ListKind;
  isNew: boolean;
  /** The company's entry that a new one is to override. */
  overridesId?: string;
  form: { handleSubmit(onValid: (input: Input) => void): () => void };
  save: UseMutationResult<unknown, Error, Input & Partial<Place>>;
  onClose(): void;
  children: ReactNode;
}

/** The frame of a form that adds an entry to the list on the page, or edits one. */
export function EntryDialog<Input extends { name: string }>({
  kind,
  isNew,
  overridesId,
  form,
  save,
  onClose,
  children,
}: Props<Input>) {
  const { projectId } = useListFilter();
  const projectName = useProjectName();

  function submit(input: Input) {
    function onSuccess() {
      showToast('success', isNew ? 'Added' : 'Saved', input.name);
      onClose();
    }

    save.mutate({ ...input, projectId, overridesId }, { onSuccess });
  }

  return (
    <Dialog
      icon={ICONS[kind]}
      title={`${isNew ? 'Add' : 'Edit'} ${listWords[kind].singular}`}
      message={projectId ? `For ${projectName(projectId)} only.` : 'For every project.'}
      confirmLabel="Save"
      action={save}
      onConfirm={form.handleSubmit(submit)}
      onClose={onClose}
    >
      {children}
    </Dialog>
  );
}
