import { useQuery } from '@tanstack/react-query';
import type { formRoutes } from '@triplicate/server/forms/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';

const client = hc<typeof formRoutes>('/api/forms');

export function useFormDetail(id: string) {
  return useQuery({
    queryKey: ['form', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}
