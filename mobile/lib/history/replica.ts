import { visibleKinds } from '@triplicate/domain/auth/access';
import { historyEventSchema } from '@triplicate/domain/history/history';
import { notInArray } from 'drizzle-orm';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { history } from './tables';

export const historyReplica: Replica = {
  kind: 'history',
  table: history,
  store: (tx, records) => upsert(tx, history, historyEventSchema.array().parse(records)),
  alsoHiddenFrom: (viewer) => notInArray(history.kind, visibleKinds(viewer)),
};
