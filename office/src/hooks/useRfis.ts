import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { NewRfiAnswer, RfiState } from '@triplicate/domain/forms/rfi';
import type { rfiRoutes } from '@triplicate/server/forms/rfi-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { showToast } from '@/store/toastStore';

const client = hc<typeof rfiRoutes>('/api/rfis');

export function useRfiLog(filter: { projectId?: string; state?: RfiState }) {
  return useInfiniteQuery({
    queryKey: ['rfis', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useRfiCounts(projectId: string | undefined) {
  return useQuery({
    queryKey: ['rfiCounts', projectId],
    queryFn: () => answerOf(client.counts.$get({ query: { projectId } })),
  });
}

export function useAnswerRfi(id: string) {
  return useMutation({
    mutationFn: (json: NewRfiAnswer) =>
      answerOf(client[':id'].answer.$put({ param: { id }, json })),
    onSuccess: () => showToast('success', 'Answer saved', 'It is on its way to whoever asked.'),
  });
}
