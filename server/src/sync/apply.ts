import { accessProblem } from '@triplicate/domain/auth/access';
import type { Form } from '@triplicate/domain/forms/form';
import type { Change, ChangeResult } from '@triplicate/domain/sync/protocol';
import { and, eq } from 'drizzle-orm';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';
import { writeToCompany } from '../company/write.ts';
import { refusal, SERVER_FAULT } from '../http/refusals.ts';
import { messageOf } from '../http/validate.ts';
import { takingTurns } from '../turns.ts';
import type { Push } from './receiver.ts';
import { canShare, storeInSharedWrite } from './shared-write.ts';
import { storePushes, type PreparedPush } from './store.ts';
import { receivers } from './subjects.ts';
import { acceptedChanges } from './tables.ts';

export interface Outcome extends Pick<ChangeResult, 'status' | 'message'> {
  /** The record as it was just stored, if that is at hand. */
  copy?: Form;
}

const ACCEPTED: Outcome = { status: 200, message: null };

function checkAllowed({ viewer }: Push, change: Change): void {
  const problem = accessProblem(viewer, change.kind, change.projectId);
  if (problem) throw refusal(403, problem);

  if (!receivers.some((receiver) => receiver.kind === change.kind)) {
    throw refusal(422, 'This kind of record can’t be sent from a phone.');
  }
}

async function prepare(push: Push, changes: Change[]): Promise<PreparedPush> {
  changes.forEach((change) => checkAllowed(push, change));

  const prepared = [];
  for (const receiver of receivers) {
    const ofKind = changes.filter((change) => change.kind === receiver.kind);
    if (ofKind.length > 0) prepared.push(await receiver.prepare(push, ofKind));
  }

  return { userId: push.viewer.user.id, changes, prepared };
}

const LARGE_PUSH = 10;
const inTurn = takingTurns();

/** Large pushes take turns, so that the first is being stored while the next is checked. */
function prepareInTurn(push: Push, changes: Change[]): Promise<PreparedPush> {
  if (changes.length < LARGE_PUSH) return prepare(push, changes);
  return inTurn(() => prepare(push, changes));
}

/** Stores all of the changes, or else none of them and gives null. */
async function applyTogether(push: Push, changes: Change[]): Promise<Form[] | null> {
  if (changes.length === 0 || !canShare([{ changes }])) return null;

  try {
    const prepared = await prepareInTurn(push, changes);
    return await storeInSharedWrite(push.services, push.viewer.company.id, prepared);
  } catch {
    // Applying each change alone finds the one at fault, and reports it.
    return null;
  }
}

async function wasAccepted({ services, viewer }: Push, change: Change): Promise<boolean> {
  const thisChange = and(
    eq(acceptedChanges.userId, viewer.user.id),
    eq(acceptedChanges.changeId, change.id),
  );
  return (await services.db.$count(acceptedChanges, thisChange)) > 0;
}

function outcomeOfFailure({ services }: Push, error: unknown): Outcome {
  if (error instanceof ZodError) return { status: 422, message: messageOf(error) };

  if (error instanceof HTTPException) {
    const status = error.status === 403 || error.status === 409 ? error.status : 422;
    return { status, message: error.message };
  }

  services.log.error({ error }, 'A change could not be stored');
  return { status: 500, message: SERVER_FAULT };
}

async function applyAlone(push: Push, change: Change): Promise<Outcome> {
  try {
    const prepared = await prepare(push, [change]);
    await writeToCompany(push.services, push.viewer.company.id, (write) =>
      storePushes(write, [prepared]),
    );
    return ACCEPTED;
  } catch (error) {
    // A replay gets the success that the first try got, whatever would refuse it today.
    return (await wasAccepted(push, change)) ? ACCEPTED : outcomeOfFailure(push, error);
  }
}

/**
 * Nearly every push is accepted whole, in one transaction. If anything in it fails, its changes
 * are applied one at a time instead, and each gets its own outcome.
 */
export async function applyChanges(push: Push, changes: Change[]): Promise<Map<Change, Outcome>> {
  const copies = await applyTogether(push, changes);
  if (copies) {
    const copyOf = (change: Change) => copies.find(({ id }) => id === change.recordId);
    return new Map(changes.map((change) => [change, { ...ACCEPTED, copy: copyOf(change) }]));
  }

  const outcomes = new Map<Change, Outcome>();
  for (const change of changes) outcomes.set(change, await applyAlone(push, change));
  return outcomes;
}
