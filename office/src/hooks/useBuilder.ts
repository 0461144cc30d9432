import { designOf, replaced, type Design } from '@triplicate/domain/templates/builder';
import { designProblem, isSameDesign } from '@triplicate/domain/templates/builder-rules';
import type { Field, Template } from '@triplicate/domain/templates/template';
import { useCallback, useState } from 'react';
import { ApiError } from '@/lib/api';
import { useSaveTemplate } from './useTemplates';

/** Edits a copy of `source`. Saving adds a version after `newest`, or with none makes a template. */
export function useBuilder(source: Design | undefined, newest: Template | undefined) {
  // Kept as they were on opening, whatever a colleague saves meanwhile.
  const [opened] = useState(designOf(source));
  const [baseVersion, setBaseVersion] = useState(newest?.version ?? null);

  const [design, setDesign] = useState(opened);
  const [showProblems, setShowProblems] = useState(false);
  const saving = useSaveTemplate();

  const changeField = useCallback((field: Field) => {
    setDesign((current) => ({ ...current, fields: replaced(current.fields, field) }));
  }, []);

  /** Once the user has been told of a newer version, saving again goes on top of it. */
  function noteConflict(error: Error) {
    if (error instanceof ApiError && error.status === 409) setBaseVersion(null);
  }

  function save() {
    const blocked = designProblem(design) !== undefined;
    setShowProblems(blocked);
    if (blocked) return;

    saving.mutate({ id: newest?.id ?? null, baseVersion, design }, { onError: noteConflict });
  }

  return {
    design,
    showProblems,
    isChanged: !isSameDesign(design, opened),
    saving,
    change: (changes: Partial<Design>) => setDesign({ ...design, ...changes }),
    changeField,
    save,
  };
}
