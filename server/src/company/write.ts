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

/** Counts each series up by so many, and gives the first of its new numbers. */
async function countUp({ tx, companyId }: Write, counts: Map<string, number>) {
  const counted = await tx
    .insert(counters)
    .values([...counts].map(([series, last]) => ({ companyId, series, last })))
    .onConflictDoUpdate({
      target: [counters.companyId, counters.series],
      set: { last: sql`${counters.last} + excluded.last` },
    })
    .returning();

  return new Map(counted.map(({ series, last }) => [series, last - (counts.get(series) ?? 0) + 1]));
}

function numberOf(series: string, numbers: Map<string, number>): number {
  const number = numbers.get(series);
  if (number === undefined) throw new Error('The counter was not written');
  return number;
}

/** Takes the next `count` numbers of a series, such as one project's forms, and gives the first. */
export async function takeNumbers(write: Write, series: string, count = 1): Promise<number> {
  return numberOf(series, await countUp(write, new Map([[series, count]])));
}

/** Takes a number each time that a series is listed, and gives a function that hands them out. */
export async function reserveNumbers(write: Write, wanted: string[]) {
  const counts = new Map<string, number>();
  for (const series of wanted) counts.set(series, (counts.get(series) ?? 0) + 1);
  const next = counts.size > 0 ? await countUp(write, counts) : new Map<string, number>();

  return (series: string): number => {
    const number = numberOf(series, next);
    next.set(series, number + 1);
    return number;
  };
}
