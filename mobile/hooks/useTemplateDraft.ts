import { designOf, type Design } from '@triplicate/domain/templates/builder';
import { isSameDesign } from '@triplicate/domain/templates/builder-rules';
import type { Template } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import type { Account } from '@/lib/auth/account';
import {
  discardUnfinished,
  findUnfinished,
  keepUnfinished,
  unfinishedIdOf,
} from '@/lib/unfinished/work';
import { useDraft } from './useDraft';
import { useTemplates } from './useTemplates';

interface TemplateDraft {
  id: string;
  baseVersion: number | null;
  design: Design;
}

function draftOf({ device }: Account, source: Template | undefined): TemplateDraft {
  const design = designOf(source);
  if (source?.companyId) return { id: source.id, baseVersion: source.version, design };

  // Chosen here, so that saving again after a lost reply makes no second template.
  return { id: device.newId(), baseVersion: null, design };
}

/** The builder's work, which outlives leaving its screen and the end of the app, on this device. */
export function useTemplateDraft(sourceId: string | undefined) {
  const account = useAccount();
  const editor = { kind: 'template', sourceId } as const;

  // Kept as it opened, so that no sync can change it under the user's hands.
  const [source] = useState(useTemplates().find(({ id }) => id === sourceId));
  const [unfinished] = useState(() => findUnfinished<TemplateDraft>(account.db, editor));
  const [draft, setDraft] = useState(() => unfinished ?? draftOf(account, source));

  const isChanged = !isSameDesign(draft.design, designOf(source));
  const discard = () => discardUnfinished(account, editor);

  const { saveNow, finish } = useDraft({
    recordId: unfinishedIdOf(editor),
    read: () => draft,
    save() {
      if (isChanged) keepUnfinished(account, editor, draft.design.name.trim() || 'Template', draft);
      else discard();
    },
  });

  return {
    draft,
    setDraft,
    isNew: !source?.companyId,
    isChanged,
    isResumed: unfinished !== undefined,
    saveNow,
    finish,
    discard,
  };
}
