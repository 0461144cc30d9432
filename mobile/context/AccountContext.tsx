import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import type { Account, Topic } from '@/lib/auth/account';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}

// By default React Query pauses while offline, which is when this app is needed most.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

/** Each account has its own query cache, so nothing of one user's is shown to the next. */
export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));

  useLayoutEffect(
    () =>
      account.changed.listen((changed) => {
        void queryClient.invalidateQueries({
          predicate: ({ meta }) => meta?.topics.some((topic) => changed.includes(topic)) ?? false,
        });
      }),
    [account, queryClient],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
