import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { mailRoutes } from '@triplicate/server/mail/routes';
import { hc, type InferResponseType } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof mailRoutes>('/api/mail');

/** A failed try changes no record, so no live update tells of it. */
const ASK_AGAIN_MS = 15_000;

export type FailingMail = InferResponseType<typeof client.failing.$get, 200>['rows'][number];

export function useFailingMail() {
  return useInfiniteQuery({
    queryKey: ['failingMail'],
    queryFn: ({ pageParam }) => answerOf(client.failing.$get({ query: { before: pageParam } })),
    refetchInterval: ASK_AGAIN_MS,
    ...pagedByTime,
  });
}

export function useResendMail(id: string) {
  return useMutation({
    mutationFn: () => answerOf(client[':id'].resend.$post({ param: { id } })),
    onSuccess: () =>
      showToast('success', 'Sending it again', 'If it still fails, it will be back on this page.'),
    onError: showFailure,
  });
}

export function useDismissMail(id: string) {
  return useMutation({
    mutationFn: () => answerOf(client[':id'].dismiss.$post({ param: { id } })),
  });
}
