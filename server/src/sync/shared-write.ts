import type { Form } from '@triplicate/domain/forms/form';
import { writeToCompany } from '../company/write.ts';
import type { Services } from '../services.ts';
import { storePushes, type PreparedPush } from './store.ts';

/** More would keep the office's own writes waiting for the lock. */
const MAX_SHARED_CHANGES = 200;

interface Group {
  pushes: PreparedPush[];
  started: boolean;
  committed: Promise<Form[]>;
}

/** By company: the last group in its line. */
const lastGroups = new Map<string, Group>();

/** Two changes to one record can't be judged side by side. */
export function canShare(pushes: Pick<PreparedPush, 'changes'>[]): boolean {
  const recordIds = pushes.flatMap(({ changes }) => changes.map((change) => change.recordId));
  return recordIds.length <= MAX_SHARED_CHANGES && new Set(recordIds).size === recordIds.length;
}

/**
 * Stores a push in one transaction with the others that wait for the same company's lock. They
 * share the wait for the disk, and hold no connection while in line. If one fails, all of them do.
 * It gives the whole group's forms, other users' too, so the caller must pick out its own.
 */
export function storeInSharedWrite(
  services: Services,
  companyId: string,
  push: PreparedPush,
): Promise<Form[]> {
  const last = lastGroups.get(companyId);
  if (last && !last.started && canShare([...last.pushes, push])) {
    last.pushes.push(push);
    return last.committed;
  }

  async function commitInTurn() {
    await Promise.allSettled([last?.committed]);
    group.started = true;

    try {
      return await writeToCompany(services, companyId, (write) => storePushes(write, group.pushes));
    } finally {
      if (lastGroups.get(companyId) === group) lastGroups.delete(companyId);
    }
  }

  const group: Group = { pushes: [push], started: false, committed: commitInTurn() };
  lastGroups.set(companyId, group);
  return group.committed;
}
