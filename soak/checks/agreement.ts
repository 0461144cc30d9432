import assert from 'node:assert/strict';
import {
  canSeeKind,
  canSeeProject,
  viewerOf,
  type Me,
  type Viewer,
} from '@triplicate/domain/auth/access';
import type { PulledRow } from '@triplicate/domain/sync/protocol';
import { holds, type Work } from '../ledger.ts';
import type { World } from '../world.ts';
import type { HeldRow, Holdings } from './holdings.ts';

const nameOf = ({ kind, id }: PulledRow) => `${kind} ${id}`;

/** A phone keeps templates whatever its user loses, since an unsent form needs its own. */
const isCompared = ({ kind, record }: PulledRow) => kind !== 'template' && record !== null;

function syncedRows({ rows, unsent }: Holdings): HeldRow[] {
  return rows.filter(
    (row) => isCompared(row) && !unsent.some(({ recordId }) => recordId === row.id),
  );
}

function checkSame(holdings: Holdings, fresh: PulledRow[]): void {
  const { name } = holdings.user;
  const held = new Map(syncedRows(holdings).map((row) => [nameOf(row), row.record]));
  const unsentIds = holdings.unsent.map(({ recordId }) => recordId);

  for (const row of fresh.filter((one) => isCompared(one) && !unsentIds.includes(one.id))) {
    const record = held.get(nameOf(row));
    assert(record, `${name}’s phone lacks ${nameOf(row)}`);
    // The phone may add columns of its own, such as text to search by.
    assert.deepEqual({ name, ...record }, { name, ...record, ...row.record });
    held.delete(nameOf(row));
  }

  assert(held.size === 0, `${name}’s phone should not hold ${[...held.keys()]}`);
}

function maySee(viewer: Viewer, { kind, record }: HeldRow): boolean {
  const { projectId } = record;
  return (
    canSeeKind(viewer, kind) && (typeof projectId !== 'string' || canSeeProject(viewer, projectId))
  );
}

/** An open ticket is the one kind of draft that the team sees. */
const isPrivate = ({ kind, intent }: Work) => intent === 'save' && kind !== 'ticket';

/** Judged without the server's feeds, so that a leak in one can't vouch for itself. */
function checkNothingOfOthers({ ledger }: World, holdings: Holdings, viewer: Viewer | null): void {
  const { name, email } = holdings.user;

  for (const row of syncedRows(holdings)) {
    assert(viewer && maySee(viewer, row), `${name} may not see ${nameOf(row)}`);
  }

  const records = holdings.rows.filter(isCompared);
  for (const work of ledger.entries.filter((one) => isPrivate(one) && one.email !== email)) {
    assert(!holds(records, work.mark), `${name}’s phone holds someone else’s ${work.kind} draft`);
  }
}

/** Every phone holds what a first sync would bring its user now, and nothing of anyone else's. */
export async function checkAgreement(world: World, everyPhone: Holdings[]): Promise<void> {
  for (const [user, ofUser] of Map.groupBy(everyPhone, (holdings) => holdings.user)) {
    const viewer = viewerOf(await user.get<Me>('/me'));
    const fresh = viewer ? (await user.pull()).rows : [];

    for (const holdings of ofUser) {
      checkSame(holdings, fresh);
      checkNothingOfOthers(world, holdings, viewer);
    }
  }
}
