import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './api';

const RETRIES = 2;

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

function noticeEndedSignIn(error: Error) {
  if (error instanceof ApiError && error.status === 401) {
    void queryClient.invalidateQueries({ queryKey: ['me'] });
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (tries, error) => !isRefusal(error) && tries < RETRIES,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: noticeEndedSignIn }),
  // A page has few queries, so after any change it simply asks for all of them again.
  mutationCache: new MutationCache({
    onError: noticeEndedSignIn,
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});

/** Options for a list that the server pages by `before` and `next`. */
export const pagedByTime = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }) => page.next,
};
