import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const SKELETON_ROWS = [1, 2, 3, 4];

export function Skeleton() {
  return (
    <div role="progressbar" aria-label="Loading" className="space-y-3 motion-safe:animate-pulse">
      {SKELETON_ROWS.map((row) => (
        <div key={row} className="h-16 rounded-card bg-card" />
      ))}
    </div>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  wholePage?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or that it is loading, or why it failed. */
export function Loaded<Data>({ query, wholePage, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;

  return (
    <EmptyState
      wholePage={wholePage}
      icon={IoCloudOfflineOutline}
      title="This couldn’t be loaded"
      message={query.error.message}
    >
      <Button variant="outline" onClick={() => query.refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
}

interface PagesProps<Row> {
  query: UseInfiniteQueryResult<InfiniteData<{ rows: Row[] }>>;
  empty: ReactNode;
  children(rows: Row[]): ReactNode;
}

/** The same for a list that comes in pages. */
export function LoadedPages<Row>({ query, empty, children }: PagesProps<Row>) {
  const rows = query.data?.pages.flatMap((page) => page.rows);
  if (rows?.length === 0) return empty;

  return (
    <>
      <Loaded query={{ data: rows, error: query.error, refetch: query.refetch }}>{children}</Loaded>
      {query.isFetchNextPageError && <Notice tone="red" title={query.error.message} />}
      {query.hasNextPage && (
        <Button
          variant="outline"
          className="self-center"
          busy={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </>
  );
}
