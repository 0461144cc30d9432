import { accessProblem, type Viewer } from '@triplicate/domain/auth/access';
import { mediaKeysOf } from '@triplicate/domain/forms/answers';
import { formContentSchema, formSchema, isEditable } from '@triplicate/domain/forms/form';
import { fillIn } from '@triplicate/domain/forms/submission';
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

  function receiveForm(change: Change, sender: Sender): Refusal | null {
    const { recordId: id, projectId, intent } = change;
    const content = formContentSchema.parse(change.content);
    const template = templateSchema.parse(rows.get(content.templateId)?.record);
    const edit = { ...editOf(change, sender), projectId };

    const stored = edits.get(id);
    const conflict = stored && conflictWith(stored, { ...edit, intent, userId: viewer.user.id });
    if (conflict) return conflict;
    if (!mediaKeysOf(content.values).every(hasFile))
      return { status: 422, message: 'A photo has not been uploaded.' };

    const form = formSchema.parse({
      ...content,
      ...fillIn(template, content.values, intent),
      id,
      projectId,
      number: intent === 'submit' ? ++lastFormNumber : null,
      flags: [],
      createdBy: viewer.user.id,
      authorName: viewer.user.name,
      submittedAt: intent === 'submit' ? edit.updatedAt.toISOString() : null,
    });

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
    if (change.kind !== 'form')
      return { status: 422, message: 'The in-memory server takes only forms.' };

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
