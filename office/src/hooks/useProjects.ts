import { useMutation, useQuery } from '@tanstack/react-query';
import type { NewProject } from '@triplicate/domain/projects/details';
import type { Project } from '@triplicate/domain/projects/project';
import type { projectRoutes } from '@triplicate/server/projects/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { showToast } from '@/store/toastStore';

const client = hc<typeof projectRoutes>('/api/projects');

export function useProjects() {
  return useQuery({ queryKey: ['projects'], queryFn: () => answerOf(client.index.$get()) });
}

export function useProjectName(): (id: string) => string {
  const { data: projects } = useProjects();
  return (id) => projects?.find((project) => project.id === id)?.name ?? '';
}

/** Changes a project's details, or with no id makes a project with its team. */
export function useSaveProject(id: string | undefined) {
  return useMutation({
    mutationFn: (json: NewProject) =>
      answerOf(id ? client[':id'].$put({ param: { id }, json }) : client.index.$post({ json })),
    onSuccess: ({ name }) => showToast('success', id ? 'Changes saved' : 'Project created', name),
  });
}

export function useSetTeam(id: string) {
  return useMutation({
    mutationFn: (teamIds: string[]) =>
      answerOf(client[':id'].team.$put({ param: { id }, json: { teamIds } })),
    onSuccess: ({ name }) => showToast('success', 'Team saved', name),
  });
}

export function useSetProjectStatus(id: string) {
  return useMutation({
    mutationFn: (status: Project['status']) =>
      answerOf(client[':id'].status.$put({ param: { id }, json: { status } })),
    onSuccess: ({ name, status }) =>
      showToast('success', status === 'closed' ? 'Project closed' : 'Project reopened', name),
  });
}
