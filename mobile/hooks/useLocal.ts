import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import type { Topic } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';

const PAGE_SIZE = 50;

/**
 * Reads the local database, and again whenever one of the topics changes. There is no loading
 * state, since reads are synchronous, and a failed read shows the screen's error boundary.
 */
export function useLocal<Result>(
  topics: Topic[],
  key: unknown[],
  read: (db: LocalDatabase) => Result,
): Result {
  const { db } = useAccount();
  const load = () => ({ result: read(db) });

  const query = useQuery({
    queryKey: key,
    queryFn: load,
    initialData: load,
    meta: { topics },
    throwOnError: true,
  });
  return query.data.result;
}

export interface PagedList<Row> {
  rows: Row[];
  showMore(): void;
}

/** The same for a long list: one page at first, and another each time its end is reached. */
export function useLocalList<Row>(
  topics: Topic[],
  key: unknown[],
  read: (db: LocalDatabase, limit: number) => Row[],
): PagedList<Row> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rows = useLocal(topics, [...key, limit], (db) => read(db, limit));

  return {
    rows,
    showMore() {
      if (rows.length >= limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
