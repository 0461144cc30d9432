import { desc, eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { tickets } from './tables';

const TICKETS_READ = 50;

/** Who ordered the work on the project's latest tickets, the most recent first. */
export function earlierOrderers(db: LocalDatabase, projectId: string): string[] {
  const latest = db
    .select({ orderedBy: tickets.orderedBy })
    .from(tickets)
    .where(eq(tickets.projectId, projectId))
    .orderBy(desc(tickets.workDate), desc(tickets.createdAt))
    .limit(TICKETS_READ)
    .all();

  return [...new Set(latest.map(({ orderedBy }) => orderedBy.trim()))].filter(Boolean);
}
