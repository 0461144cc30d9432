import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { designOf, replaced, type Design } from '@triplicate/domain/templates/builder';
import { designProblem, isSameDesign } from '@triplicate/domain/templates/builder-rules';
import type { Field, Template } from '@triplicate/domain/templates/template';
import { useCallback, useEffect, useState } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { Refused, Unreachable } from '@/lib/api';
import { archiveTemplate, saveTemplate } from '@/lib/templates/save';
import { confirm, type Question } from '@/store/dialogStore';
import { confirmLeavingUnsaved } from '@/store/questions';
import { useSyncStore } from '@/store/syncStore';
import { useShowFailure } from './useShowFailure';

const UNSAVED = 'Your changes to this template will be lost.';

const ARCHIVE: Question = {
  icon: 'archive-outline',
  title: 'Archive this template?',
  message:
    'It is no longer offered for new forms, and changes that you haven’t saved are dropped. The office can restore it.',
  confirmLabel: 'Archive',
};

/** Edits one of the company's templates, or makes a new one from the library's or from nothing. */
export function useTemplateBuilder(source: Template | undefined) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();
  const wasOffline = useSyncStore((sync) => sync.outcome === 'offline');
  const own = source?.companyId ? source : null;

  // Chosen here, so that saving again after a lost reply makes no second template.
  const [id] = useState(() => own?.id ?? account.device.newId());
  const [baseVersion, setBaseVersion] = useState(own?.version ?? null);
  const [design, setDesign] = useState(designOf(source));
  const [blockedSaves, setBlockedSaves] = useState(0);
  const [reordering, setReordering] = useState(false);

  const saving = useMutation({
    mutationFn: () => saveTemplate(account, { id, baseVersion, design }),
    onSuccess: ({ name, version }) => showToast('success', `${name} saved`, `Version ${version}`),
    onError(error) {
      showFailure('Couldn’t save the template', error);
      // The user now knows of the newer version, so saving again goes on top of it.
      if (error instanceof Refused && error.status === 409) setBaseVersion(null);
    },
  });

  const archiving = useMutation({
    mutationFn: () => archiveTemplate(account, id),
    onSuccess: ({ name }) => showToast('success', `${name} archived`),
    onError: (error) => showFailure('Couldn’t archive the template', error),
  });

  const finished = saving.isSuccess || archiving.isSuccess;
  const isChanged = !isSameDesign(design, designOf(source));

  usePreventRemove(!finished && (isChanged || reordering), async ({ data }) => {
    if (reordering) setReordering(false);
    else if (await confirmLeavingUnsaved(UNSAVED)) navigation.dispatch(data.action);
  });

  // An effect, because leaving has to wait for the render that lifts the question above.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const changeField = useCallback((field: Field) => {
    setDesign((current) => ({ ...current, fields: replaced(current.fields, field) }));
  }, []);

  return {
    design,
    isNew: own === null,
    blockedSaves,
    reordering,
    setReordering,
    isSaving: saving.isPending,
    seemsOffline: wasOffline || saving.error instanceof Unreachable,
    change: (changes: Partial<Design>) => setDesign((current) => ({ ...current, ...changes })),
    changeField,
    save() {
      if (designProblem(design)) setBlockedSaves(blockedSaves + 1);
      else saving.mutate();
    },
    async archive() {
      if (await confirm(ARCHIVE)) archiving.mutate();
    },
  };
}
