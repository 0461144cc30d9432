import { useMutation, useQuery } from '@tanstack/react-query';
import { meSchema } from '@triplicate/domain/auth/access';
import type { SignIn } from '@triplicate/domain/auth/sign-in';
import type { authRoutes } from '@triplicate/server/auth/routes';
import { hc } from 'hono/client';
import { answerOf, ApiError, succeeded, unreachable } from '@/lib/api';
import { showFailure } from '@/store/toastStore';

const client = hc<typeof authRoutes>('/auth');

async function fetchMe() {
  try {
    const response = await succeeded(fetch('/me'));
    return meSchema.parse(await response.json().catch(unreachable));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) return null;
    throw error;
  }
}

/** Its data is null while signed out. */
export function useMe() {
  return useQuery({ queryKey: ['me'], queryFn: fetchMe });
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => answerOf(client.code.$post({ json: { email } })),
  });
}

export function useSignIn() {
  return useMutation({
    async mutationFn(json: SignIn, { client: queryClient }) {
      await answerOf(client.cookie.$post({ json }));
      // What an earlier sign-in left in memory may be someone else's.
      queryClient.removeQueries({ type: 'inactive' });
    },
  });
}

export function useSignOut() {
  return useMutation({
    async mutationFn() {
      await answerOf(client['sign-out'].$post());
      location.assign('/');
    },
    onError: showFailure,
  });
}
