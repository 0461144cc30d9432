import { canSeeKind, visibleKinds, type Viewer } from '@triplicate/domain/auth/access';
import { and, eq, isNotNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import type { Replica } from './replica';
import { readState } from './state';
import { replicas } from './subjects';
import { outbox } from './tables';

const EVERY_ROW = sql`1`;
const NO_ROW = sql`0`;

function hiddenFrom(
  viewer: Viewer | null,
  { kind, table, alsoHiddenFrom }: Replica,
): SQL | undefined {
  // An unsent form can't be opened without its template.
  if (kind === 'template') return NO_ROW;
  if (!viewer || !canSeeKind(viewer, kind)) return EVERY_ROW;

  const projectId = kind === 'project' ? table.id : table.projectId;
  if (!projectId) return NO_ROW;

  const ofLostProject = and(isNotNull(projectId), notInArray(projectId, viewer.user.projectIds));
  return or(ofLostProject, alsoHiddenFrom?.(viewer));
}

export function hasLostAccess(before: Viewer | null, now: Viewer | null): boolean {
  if (!before) return false;
  if (!now) return true;

  const lostProject = before.user.projectIds.some((id) => !now.user.projectIds.includes(id));
  return lostProject || visibleKinds(before).some((kind) => !canSeeKind(now, kind));
}

/** Removes the synced copy of all that the user may no longer see. Unsent work stays. */
export function forgetHidden(tx: LocalDatabase, viewer: Viewer | null): void {
  const unsentRecords = tx.select({ id: outbox.recordId }).from(outbox);

  for (const replica of replicas) {
    const synced = notInArray(replica.table.id, unsentRecords);
    tx.delete(replica.table)
      .where(and(hiddenFrom(viewer, replica), synced))
      .run();
  }
}

/** Removes a record that only its unsent change had kept on the phone. */
export function forgetIfHidden(tx: LocalDatabase, replica: Replica, id: string): void {
  const hidden = hiddenFrom(readState(tx).viewer, replica);

  tx.delete(replica.table)
    .where(and(eq(replica.table.id, id), hidden))
    .run();
}
