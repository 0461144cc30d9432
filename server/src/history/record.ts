import type { HistoryEvent } from '@triplicate/domain/history/history';
import type { Write } from '../company/write.ts';
import { insertRows } from '../database/insert-rows.ts';
import { history } from './tables.ts';

type NewEvent = Omit<HistoryEvent, 'id' | 'at' | 'position' | 'detail'> & {
  detail?: string | null;
};

/** Everyone who can see this kind of record on the project can read these events. */
export async function addHistory({ tx, companyId, stamp, now }: Write, events: NewEvent[]) {
  if (events.length === 0) return;

  const rows = events.map((event) => ({ ...event, companyId, stamp, at: now }));
  await tx.execute(insertRows(history, rows));
}
