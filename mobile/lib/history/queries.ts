import type { HistoryEvent } from '@triplicate/domain/history/history';
import { desc, eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { history } from './tables';

export function historyOf(db: LocalDatabase, recordId: string): HistoryEvent[] {
  return db
    .select()
    .from(history)
    .where(eq(history.recordId, recordId))
    .orderBy(desc(history.at), desc(history.position))
    .all();
}
