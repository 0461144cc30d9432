import { useInfiniteQuery } from '@tanstack/react-query';
import type { formListRoutes } from '@triplicate/server/forms/list-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';

const client = hc<typeof formListRoutes>('/api/forms');

export function useFormList(filter: { projectId?: string }) {
  return useInfiniteQuery({
    queryKey: ['forms', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}
