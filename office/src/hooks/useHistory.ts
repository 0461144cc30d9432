import { useInfiniteQuery } from '@tanstack/react-query';
import type { historyRoutes } from '@triplicate/server/history/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';

const client = hc<typeof historyRoutes>('/api/history');

export function useHistory(filter: { projectId?: string; recordId?: string }) {
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}
