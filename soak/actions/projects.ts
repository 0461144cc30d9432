import { accessProblem } from '@triplicate/domain/auth/access';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { findProject } from '@/lib/projects/queries';
import { readState } from '@/lib/sync/state';
import type { Turn } from '../world.ts';

/** A project on which the phone, by what it last heard, offers to make this kind of record. */
export function pickProject({ world, phone, dice }: Turn, kind: Kind): string | undefined {
  const { db } = phone.account();
  const { viewer } = readState(db);
  if (!viewer) return undefined;

  const allowed = world.projectIds.filter((id) => accessProblem(viewer, kind, id) === null);
  return dice.pick(allowed.filter((id) => findProject(db, id)?.status === 'active'));
}
