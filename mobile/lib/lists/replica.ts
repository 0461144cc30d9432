import { employeeSchema, materialSchema, tradeSchema } from '@triplicate/domain/lists/entries';
import { searchable } from '@triplicate/domain/values/search';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { employees, materials, trades } from './tables';

const tradeReplica: Replica = {
  kind: 'trade',
  table: trades,
  store: (tx, records) => upsert(tx, trades, tradeSchema.array().parse(records)),
};

const employeeReplica: Replica = {
  kind: 'employee',
  table: employees,
  store(tx, records) {
    const parsed = employeeSchema.array().parse(records);
    upsert(
      tx,
      employees,
      parsed.map((entry) => ({ ...entry, search: searchable(entry.name, entry.number) })),
    );
  },
};

const materialReplica: Replica = {
  kind: 'material',
  table: materials,
  store(tx, records) {
    const parsed = materialSchema.array().parse(records);
    upsert(
      tx,
      materials,
      parsed.map((entry) => ({ ...entry, search: searchable(entry.name, entry.code) })),
    );
  },
};

export const listReplicas = [tradeReplica, employeeReplica, materialReplica];
