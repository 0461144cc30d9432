import type { Viewer } from '@triplicate/domain/auth/access';
import {
  conflictWith,
  editOf,
  type Sender,
  type StoredEdit,
} from '@triplicate/domain/sync/conflicts';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { Change } from '@triplicate/domain/sync/protocol';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import type { IncomingForm } from '../forms/receive.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';

export interface Push {
  services: Services;
  viewer: Viewer;
  sender: Sender;
}

export type StoreStep = (write: Write) => Promise<void>;

/** Forms are most of what phones send, so those of several pushes are stored in one step. */
export type Prepared = StoreStep | IncomingForm[];

/**
 * How one kind of record arrives from phones. Project and module access are already checked.
 * To refuse a change, throw a `refusal` or let a schema throw; nothing of it is then kept.
 */
export interface Receiver {
  kind: Kind;
  /** Parses and checks what needs no lock, and gives what is left to store under it. */
  prepare(push: Push, changes: Change[]): Promise<Prepared>;
  /** The current copies of those records that the viewer may see, as a pull would send them. */
  copies(db: Database, viewer: Viewer, ids: string[]): Promise<{ id: string }[]>;
}

/** Refuses a change that may not replace the stored draft. */
export function checkNoConflict(
  { viewer, sender }: Push,
  change: Change,
  stored: StoredEdit,
): void {
  const { projectId, intent } = change;
  const conflict = conflictWith(stored, {
    ...editOf(change, sender),
    userId: viewer.user.id,
    projectId,
    intent,
  });

  if (conflict) throw refusal(conflict.status, conflict.message);
}
