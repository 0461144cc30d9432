import { useQuery } from '@tanstack/react-query';
import type { templateRoutes } from '@triplicate/server/templates/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';

const client = hc<typeof templateRoutes>('/api/templates');

/** The newest version of each: the company's, archived ones included, and the library's. */
export function useTemplates() {
  return useQuery({ queryKey: ['templates'], queryFn: () => answerOf(client.index.$get()) });
}
