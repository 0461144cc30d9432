import { useMutation, useQuery } from '@tanstack/react-query';
import type { formRoutes } from '@triplicate/server/forms/routes';
import { hc, type InferResponseType } from 'hono/client';
import { answerOf } from '@/lib/api';
import { showToast } from '@/store/toastStore';

const client = hc<typeof formRoutes>('/api/forms');

export type FormDetail = InferResponseType<(typeof client)[':id']['$get'], 200>;

export function useFormDetail(id: string) {
  return useQuery({
    queryKey: ['form', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}

export function useVoidForm(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) =>
      answerOf(client[':id'].void.$post({ param: { id }, json })),
    onSuccess: () => showToast('success', 'Form voided'),
  });
}
