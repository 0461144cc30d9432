import { verdictSchema } from '@triplicate/domain/approvals/approval';
import { serverTimeOf } from '@triplicate/domain/sync/conflicts';
import { and, inArray } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { decide } from './decide.ts';
import { routeColumns } from './defaults.ts';
import { approvalsVisibleTo, toApproval } from './queries.ts';
import { approvalRouting, approvals } from './tables.ts';

const routeFeed: Feed = {
  kind: 'approvalRoute',
  read(db, window) {
    const { id, stamp } = approvalRouting;

    return db
      .select({ id, stamp, record: routeColumns })
      .from(approvalRouting)
      .where(projectRowsIn(window, approvalRouting))
      .orderBy(stamp, id)
      .limit(window.limit);
  },
};

const approvalFeed: Feed = {
  kind: 'approval',
  async read(db, window) {
    const rows = await db
      .select()
      .from(approvals)
      .where(projectRowsIn(window, approvals))
      .orderBy(approvals.stamp, approvals.id)
      .limit(window.limit);

    return rows.map((row) => ({ id: row.id, stamp: row.stamp, record: toApproval(row) }));
  },
};

const approvalReceiver: Receiver = {
  kind: 'approval',
  async prepare({ viewer, sender }, changes) {
    const incoming = changes.map((change) => ({
      approvalId: change.recordId,
      verdict: verdictSchema.parse(change.content),
      decidedAt: serverTimeOf(change.updatedAt, sender),
    }));

    return async (write) => {
      for (const decided of incoming) await decide(write, viewer, decided);
    };
  },
  async copies(db, viewer, ids) {
    const rows = await db
      .select()
      .from(approvals)
      .where(and(inArray(approvals.id, ids), approvalsVisibleTo(viewer)));
    return rows.map(toApproval);
  },
};

export const approvalFeeds = [routeFeed, approvalFeed];
export const approvalReceivers = [approvalReceiver];
