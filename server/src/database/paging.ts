import { instantSchema } from '@triplicate/domain/values/dates';
import { desc, sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';

export const PAGE_SIZE = 50;

/** Where the next page of a newest-first list starts: the time and id of the last row seen. */
export const beforeSchema = z
  .string()
  .transform((position) => position.split('_'))
  .pipe(z.tuple([instantSchema, z.uuid()]))
  .optional();
export type Before = z.infer<typeof beforeSchema>;

export function olderThan(before: Before, time: Column, id: Column): SQL | undefined {
  return before && sql`(${time}, ${id}) < (${before[0]}, ${before[1]})`;
}

export function newestFirst(time: Column, id: Column): SQL[] {
  return [desc(time), desc(id)];
}

export function pageOf<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date | null) {
  const last = rows.length === PAGE_SIZE ? rows.at(-1) : undefined;
  return { rows, next: last ? `${timeOf(last)?.toISOString()}_${last.id}` : null };
}
