import { holdsOtherWork } from '@triplicate/domain/timecards/signing';
import { timecardSchema } from '@triplicate/domain/timecards/timecard';
import { putInOutbox } from '@/lib/sync/outbox';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { changeTo } from './drafts';
import { findTimecard } from './queries';
import { timecards, type LocalTimecard } from './tables';

const timecardReplica: Replica = {
  kind: 'timecard',
  table: timecards,
  store: (tx, records) => upsert(tx, timecards, timecardSchema.array().parse(records)),

  recover(account, tx, lost, kept) {
    const mine = findTimecard(tx, lost.recordId);
    if (!mine || !holdsOtherWork(mine, timecardSchema.nullable().parse(kept))) return;

    const draft: LocalTimecard = {
      ...mine,
      id: account.device.newId(),
      status: 'draft',
      reason: null,
      round: 0,
      flags: [],
      submittedAt: null,
      recovered: true,
    };

    upsert(tx, timecards, [draft]);
    putInOutbox(account, tx, changeTo(draft, 'save'), 'pending');
  },
};

export const timecardReplicas = [timecardReplica];
