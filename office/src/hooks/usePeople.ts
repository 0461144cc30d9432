import { useMutation, useQuery } from '@tanstack/react-query';
import type { Invitation } from '@triplicate/domain/company/invitation';
import type { peopleRoutes } from '@triplicate/server/company/people-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof peopleRoutes>('/api/people');

/** Everyone in the company by name, with the deactivated last. */
export function usePeople() {
  return useQuery({ queryKey: ['people'], queryFn: () => answerOf(client.index.$get()) });
}

/** Changes a person, or with no id invites one. */
export function useSavePerson(id: string | undefined) {
  return useMutation({
    mutationFn: (json: Invitation) =>
      answerOf(id ? client[':id'].$put({ param: { id }, json }) : client.index.$post({ json })),
    onSuccess: ({ email }) => showToast('success', id ? 'Changes saved' : 'Invite sent', email),
  });
}

export function useSetPersonActive(id: string) {
  return useMutation({
    mutationFn: (active: boolean) =>
      answerOf(client[':id'].active.$put({ param: { id }, json: { active } })),
    onSuccess: ({ name, active }) =>
      showToast('success', `${name} is ${active ? 'active again' : 'deactivated'}`),
  });
}

export function useInviteAgain(id: string) {
  return useMutation({
    mutationFn: () => answerOf(client[':id'].invitation.$post({ param: { id } })),
    onSuccess: ({ email }) => showToast('success', 'Invite sent', email),
    onError: showFailure,
  });
}
