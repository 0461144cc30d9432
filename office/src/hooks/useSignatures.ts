import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { signatureRoutes } from '@triplicate/server/signatures/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { showToast } from '@/store/toastStore';

const client = hc<typeof signatureRoutes>('/api/signatures');

export interface SignableRecord {
  kind: Kind;
  recordId: string;
}

export function useUnsigned(filter: { projectId?: string }) {
  return useInfiniteQuery({
    queryKey: ['unsigned', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.unsigned.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useSigningStatus(record: SignableRecord) {
  return useQuery({
    queryKey: ['signingStatus', record],
    queryFn: () => answerOf(client[':kind'][':recordId'].$get({ param: record })),
  });
}

export function useSendLink(record: SignableRecord) {
  return useMutation({
    mutationFn: (json: { recipient: string }) =>
      answerOf(client[':kind'][':recordId'].links.$post({ param: record, json })),
    onSuccess: (_answer, { recipient }) =>
      showToast('success', 'The link is on its way', `To ${recipient}`),
  });
}
