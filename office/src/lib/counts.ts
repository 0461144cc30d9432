export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Such as "20,000 rows". */
export function rowsOf(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'row' : 'rows'}`;
}

export interface PagedList {
  data?: { pages: { rows: unknown[] }[] };
  hasNextPage: boolean;
}

/** Such as "3", or "50+" while there are pages to load. Null for none. */
export function countSoFar({ data, hasNextPage }: PagedList): string | null {
  const count = data?.pages.flatMap((page) => page.rows).length;
  if (!count) return null;

  return hasNextPage ? `${count}+` : String(count);
}
