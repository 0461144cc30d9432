import type { Flag } from '@triplicate/domain/history/flags';
import { HOURS_IN_DAY } from '@triplicate/domain/timecards/hours';
import type { CalendarDate } from '@triplicate/domain/values/dates';
import { and, arrayContains, eq, inArray, not, notInArray, sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { countedIn } from './queries.ts';
import { timecards, workers } from './tables.ts';

const FLAG: Flag = 'over24Hours';

/** Flags each card of these dates that helps put someone past 24 hours, and unflags the others. */
export async function flagLongDays({ tx, companyId, stamp }: Write, dates: CalendarDate[]) {
  if (dates.length === 0) return;

  const ofDates = and(eq(timecards.companyId, companyId), inArray(timecards.date, dates));
  const isFlagged = arrayContains(timecards.flags, [FLAG]);

  const longDays = await tx
    .select({ cardIds: sql<string[]>`array_agg(${timecards.id}::text)` })
    .from(timecards)
    .innerJoin(workers, eq(workers.timecardId, timecards.id))
    .where(and(ofDates, countedIn(companyId)))
    .groupBy(timecards.date, workers.employeeId)
    .having(sql`sum(${workers.regHours} + ${workers.otHours}) > ${HOURS_IN_DAY}`);
  const cardIds = [...new Set(longDays.flatMap((day) => day.cardIds))];

  await tx
    .update(timecards)
    .set({ stamp, flags: sql`array_append(${timecards.flags}, ${FLAG})` })
    .where(and(inArray(timecards.id, cardIds), not(isFlagged)));

  await tx
    .update(timecards)
    .set({ stamp, flags: sql`array_remove(${timecards.flags}, ${FLAG})` })
    .where(and(ofDates, notInArray(timecards.id, cardIds), isFlagged));
}
