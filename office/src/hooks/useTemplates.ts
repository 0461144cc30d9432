import { useMutation, useQuery } from '@tanstack/react-query';
import type { TemplateSave } from '@triplicate/domain/templates/builder-rules';
import type { templateRoutes } from '@triplicate/server/templates/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof templateRoutes>('/api/templates');

/** The newest version of each: the company's, archived ones included, and the library's. */
export function useTemplates() {
  return useQuery({ queryKey: ['templates'], queryFn: () => answerOf(client.index.$get()) });
}

export function useTemplateVersions(id: string) {
  return useQuery({
    queryKey: ['template', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
    // The builder keeps what it opens with, so it must not open with an old answer.
    gcTime: 0,
  });
}

export function useSaveTemplate() {
  return useMutation({
    mutationFn: (json: TemplateSave) => answerOf(client.index.$post({ json })),
    onSuccess: ({ name, version }) =>
      showToast('success', `${name} saved`, `Phones get version ${version} at their next sync.`),
  });
}

export function useSetArchived(id: string) {
  return useMutation({
    mutationFn: (archived: boolean) =>
      answerOf(client[':id'].archived.$post({ param: { id }, json: { archived } })),
    onSuccess: ({ name, archived }) =>
      showToast('success', `${name} ${archived ? 'archived' : 'restored'}`),
    onError: showFailure,
  });
}
