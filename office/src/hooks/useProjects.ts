import { useQuery } from '@tanstack/react-query';
import type { projectRoutes } from '@triplicate/server/projects/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';

const client = hc<typeof projectRoutes>('/api/projects');

export function useProjects() {
  return useQuery({ queryKey: ['projects'], queryFn: () => answerOf(client.index.$get()) });
}

export function useProjectName(): (id: string) => string {
  const { data: projects } = useProjects();
  return (id) => projects?.find((project) => project.id === id)?.name ?? '';
}
