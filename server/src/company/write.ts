import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { LIVE_CHANNEL } from '../live/listen.ts';
import type { Services } from '../services.ts';
import { companies, counters } from './tables.ts';

/** A transaction that holds the company's lock. Every row that it changes gets its stamp. */
export interface Write {
  tx: Database;
  companyId: string;
  stamp: number;
  now: Date;
}

export const microsecondsNow = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;

/**
 * The only way to change a company's data. Writes take turns on the company's row, so stamps
 * follow commit order and no pull can pass a write that has yet to commit.
 */
export function writeToCompany<Result>(
  { db, now }: Pick<Services, 'db' | 'now'>,
  companyId: string,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [company] = await tx
      .update(companies)
      .set({ stamp: sql`greatest(${companies.stamp} + 1, ${microsecondsNow})` })
      .where(eq(companies.id, companyId))
      // PostgreSQL delivers the notice to open office pages only if the transaction commits.
      .returning({ stamp: companies.stamp, notice: sql`pg_notify(${LIVE_CHANNEL}, ${companyId})` });
    if (!company) throw new Error('No such company');

    return work({ tx, companyId, stamp: company.stamp, now: now() });
  });
}

/** Takes the next `count` numbers of a series, such as one project's forms, and gives the first. */
export async function takeNumbers(
  { tx, companyId }: Write,
  series: string,
  count = 1,
): Promise<number> {
  const [counter] = await tx
    .insert(counters)
    .values({ companyId, series, last: count })
    .onConflictDoUpdate({
      target: [counters.companyId, counters.series],
      set: { last: sql`${counters.last} + ${count}` },
    })
    .returning({ last: counters.last });
  if (!counter) throw new Error('The counter was not written');

  return counter.last - count + 1;
}
