import { personSchema } from '@triplicate/domain/company/person';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { people } from './tables';

export const personReplica: Replica = {
  kind: 'person',
  table: people,
  store: (tx, records) => upsert(tx, people, personSchema.array().parse(records)),
};
