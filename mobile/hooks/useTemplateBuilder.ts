import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { replaced, type Design } from '@triplicate/domain/templates/builder';
import { designProblem } from '@triplicate/domain/templates/builder-rules';
import type { Field } from '@triplicate/domain/templates/template';
import { useCallback, useState } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { Refused, Unreachable } from '@/lib/api';
import { archiveTemplate, saveTemplate } from '@/lib/templates/save';
import { confirm, type Question } from '@/store/dialogStore';
import { confirmDeletingUnfinished } from '@/store/questions';
import { useSyncStore } from '@/store/syncStore';
import { useShowFailure } from './useShowFailure';
import { useTemplateDraft } from './useTemplateDraft';

const ARCHIVE: Question = {
  icon: 'archive-outline',
  title: 'Archive this template?',
  message:
    'It is no longer offered for new forms, and changes that you haven’t saved are dropped. The office can restore it.',
  confirmLabel: 'Archive',
};

/** Edits one of the company's templates, or makes a new one from the library's or from nothing. */
export function useTemplateBuilder(sourceId: string | undefined) {
  const account = useAccount();
  const showFailure = useShowFailure();
  const wasOffline = useSyncStore((sync) => sync.outcome === 'offline');
  const { draft, setDraft, saveNow, finish, discard, ...about } = useTemplateDraft(sourceId);
  const [blockedSaves, setBlockedSaves] = useState(0);
  const [reordering, setReordering] = useState(false);

  // A mutation's own `onSuccess` runs even if this screen was left meanwhile.
  const saving = useMutation({
    mutationFn: () => saveTemplate(account, draft),
    onSuccess({ name, version }) {
      discard();
      showToast('success', `${name} saved`, `Version ${version}`);
    },
    onError(error) {
      showFailure('Couldn’t save the template', error);
      // The user now knows of the newer version, so saving again goes on top of it.
      if (error instanceof Refused && error.status === 409) {
        setDraft((current) => ({ ...current, baseVersion: null }));
      }
    },
  });

  const archiving = useMutation({
    mutationFn: () => archiveTemplate(account, draft.id),
    onSuccess({ name }) {
      discard();
      showToast('success', `${name} archived`);
    },
    onError: (error) => showFailure('Couldn’t archive the template', error),
  });

  const thenLeave = { onSuccess: () => finish() };

  usePreventRemove(reordering, () => setReordering(false));

  const changeField = useCallback(
    (field: Field) =>
      setDraft(({ design, ...rest }) => ({
        ...rest,
        design: { ...design, fields: replaced(design.fields, field) },
      })),
    [setDraft],
  );

  return {
    ...about,
    design: draft.design,
    blockedSaves,
    reordering,
    setReordering,
    isSaving: saving.isPending,
    seemsOffline: wasOffline || saving.error instanceof Unreachable,
    change(changes: Partial<Design>) {
      setDraft(({ design, ...rest }) => ({ ...rest, design: { ...design, ...changes } }));
    },
    changeField,
    save() {
      if (designProblem(draft.design)) return setBlockedSaves(blockedSaves + 1);

      // The draft holds the template's id, so a try after the app was killed is the same template.
      saveNow();
      saving.mutate(undefined, thenLeave);
    },
    async archive() {
      if (await confirm(ARCHIVE)) archiving.mutate(undefined, thenLeave);
    },
    async removeDraft() {
      if (await confirmDeletingUnfinished()) finish(discard);
    },
  };
}
