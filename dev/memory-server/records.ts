import { accessProblem, type Viewer } from '@triplicate/domain/auth/access';
import { mediaKeysOf } from '@triplicate/domain/forms/answers';
import {
  formContentSchema,
  formSchema,
  isEditable,
  NEVER_SUBMITTED,
  type Form,
  type FormContent,
} from '@triplicate/domain/forms/form';
import { editsOf, fillIn, isRework } from '@triplicate/domain/forms/submission';
import {
  conflictWith,
  editOf,
  type Refusal,
  type Sender,
  type StoredEdit,
} from '@triplicate/domain/sync/conflicts';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { Change, ChangeResult, PulledRow, ServerCopy } from '@triplicate/domain/sync/protocol';
import { templateSchema } from '@triplicate/domain/templates/template';
import { ZodError } from 'zod';

/** One user's rows. Forms are taken in by the real rules; any other kind can be published. */
export function createRecords(viewer: Viewer, hasFile: (key: string) => boolean) {
  const rows = new Map<string, PulledRow & { stamp: number }>();
  const edits = new Map<string, StoredEdit>();
  const acceptedChangeIds = new Set<string>();
  let stamp = 0;
  let lastFormNumber = 0;

  function write(kind: Kind, id: string, record: ServerCopy) {
    rows.set(id, { kind, id, record, stamp: ++stamp });
  }

  function formAfter(change: Change, content: FormContent, editedAt: Date): Form {
    const { recordId: id, projectId, intent } = change;
    const template = templateSchema.parse(rows.get(content.templateId)?.record);
    const before = formSchema.nullish().parse(rows.get(id)?.record);
    if (before && isRework(before, intent)) return { ...before, rework: editsOf(content) };

    const form = {
      ...content,
      ...NEVER_SUBMITTED,
      ...fillIn(template, content.values, intent, content.approverIds.length),
      id,
      projectId,
      createdBy: viewer.user.id,
      authorName: viewer.user.name,
    };
    if (intent !== 'submit') return form;

    return {
      ...form,
      number: before?.number ?? ++lastFormNumber,
      round: (before?.round ?? 0) + 1,
      submittedAt: editedAt.toISOString(),
    };
  }

  function receiveForm(change: Change, sender: Sender): Refusal | null {
    const { recordId: id, projectId, intent } = change;
    const content = formContentSchema.parse(change.content);
    const edit = { ...editOf(change, sender), projectId };

    const stored = edits.get(id);
    const conflict = stored && conflictWith(stored, { ...edit, intent, userId: viewer.user.id });
    if (conflict) return conflict;
    if (!mediaKeysOf(content.values).every(hasFile)) {
      return { status: 422, message: 'A photo has not been uploaded.' };
    }

    const form = formAfter(change, content, edit.updatedAt);
    const deleted = intent === 'delete';
    edits.set(id, {
      ...edit,
      createdBy: form.createdBy,
      editable: isEditable(form.status),
      deleted,
    });
    write('form', id, deleted ? null : form);
    return null;
  }

  function apply(change: Change, sender: Sender): Refusal | null {
    const problem = accessProblem(viewer, change.kind, change.projectId);
    if (problem) return { status: 403, message: problem };
    if (change.kind !== 'form') {
      return { status: 422, message: 'The in-memory server takes only forms.' };
    }

    try {
      return receiveForm(change, sender);
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      return { status: 422, message: error.issues[0]?.message ?? '' };
    }
  }

  return {
    publish: (kind: Kind, record: { id: string }) => write(kind, record.id, record),

    recordsOf: (kind: Kind) =>
      [...rows.values()].filter((row) => row.kind === kind).flatMap((row) => row.record ?? []),

    receive(change: Change, sender: Sender): ChangeResult {
      const refusal = acceptedChangeIds.has(change.id) ? null : apply(change, sender);
      if (!refusal) acceptedChangeIds.add(change.id);

      const record = rows.get(change.recordId)?.record ?? null;
      return { changeId: change.id, status: 200, message: null, ...refusal, record };
    },

    changedSince(since: number) {
      return {
        rows: [...rows.values()].filter((row) => row.stamp > since),
        next: String(stamp),
        more: false,
      };
    },
  };
}
