import { approvalSchema } from '@triplicate/domain/approvals/approval';
import { approvalRouteSchema } from '@triplicate/domain/approvals/approvers';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { approvalRoutes, approvals } from './tables';

export const approvalReplicas: Replica[] = [
  {
    kind: 'approvalRoute',
    table: approvalRoutes,
    store: (tx, records) => upsert(tx, approvalRoutes, approvalRouteSchema.array().parse(records)),
  },
  {
    kind: 'approval',
    table: approvals,
    store: (tx, records) => upsert(tx, approvals, approvalSchema.array().parse(records)),
  },
];
