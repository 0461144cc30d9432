import { canSeeKind } from '@triplicate/domain/auth/access';
import {
  changeSchema,
  type Change,
  type ChangeResult,
  type PushAnswer,
  type PushRequest,
} from '@triplicate/domain/sync/protocol';
import { messageOf } from '../http/validate.ts';
import { applyChanges } from './apply.ts';
import type { Push } from './receiver.ts';
import { receivers } from './subjects.ts';

async function readCopies({ services, viewer }: Push, changes: Change[]) {
  const copies = new Map<Change, { id: string } | undefined>();

  for (const receiver of receivers) {
    const ofKind = changes.filter((change) => change.kind === receiver.kind);
    if (ofKind.length === 0 || !canSeeKind(viewer, receiver.kind)) continue;

    const records = await receiver.copies(
      services.db,
      viewer,
      ofKind.map((change) => change.recordId),
    );
    for (const change of ofKind) {
      copies.set(
        change,
        records.find((record) => record.id === change.recordId),
      );
    }
  }

  return copies;
}

/** Answers a push change by change, in the order sent, each with the server's copy of its record. */
export async function answerPush(push: Push, sent: PushRequest['changes']): Promise<PushAnswer> {
  const results = new Map<string, ChangeResult>();
  const changes: Change[] = [];

  for (const unparsed of sent) {
    const { data: change, error } = changeSchema.safeParse(unparsed);
    if (change) changes.push(change);
    else {
      results.set(unparsed.id, {
        changeId: unparsed.id,
        status: 422,
        message: messageOf(error),
        record: null,
      });
    }
  }

  const outcomes = await applyChanges(push, changes);
  const withoutCopy = changes.filter((change) => !outcomes.get(change)?.copy);
  const copies = await readCopies(push, withoutCopy);
  for (const [change, { status, message, copy }] of outcomes) {
    const record = copy ?? copies.get(change) ?? null;
    results.set(change.id, { changeId: change.id, status, message, record });
  }

  return { results: sent.flatMap(({ id }) => results.get(id) ?? []) };
}
