import { useMutation, useQuery } from '@tanstack/react-query';
import type { CompanySettings } from '@triplicate/domain/company/settings';
import { uploadedSchema } from '@triplicate/domain/media/photo';
import type { companyRoutes } from '@triplicate/server/company/routes';
import { hc } from 'hono/client';
import { answerOf, succeeded, unreachable } from '@/lib/api';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof companyRoutes>('/api/company');

export function useSaveSettings() {
  return useMutation({
    mutationFn: (json: CompanySettings) => answerOf(client.index.$put({ json })),
    onSuccess: () => showToast('success', 'Settings saved', 'Phones get them at their next sync.'),
    onError: showFailure,
  });
}

/** Gives the picture's key. It becomes the logo when the settings are saved. */
export function useUploadLogo() {
  return useMutation({
    async mutationFn(file: File) {
      const body = new FormData();
      body.set('file', file);

      const response = await succeeded(fetch('/media', { method: 'POST', body }));
      return uploadedSchema.parse(await response.json().catch(unreachable)).remoteKey;
    },
  });
}

export function useChecklist() {
  return useQuery({ queryKey: ['checklist'], queryFn: () => answerOf(client.checklist.$get()) });
}

export function useHideChecklist() {
  return useMutation({
    mutationFn: () => answerOf(client.checklist.hide.$post()),
    onError: showFailure,
  });
}
