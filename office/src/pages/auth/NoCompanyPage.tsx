import { ASK_FOR_INVITE } from '@triplicate/domain/auth/access';
import { IoMailOpenOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useMe, useSignOut } from '@/hooks/useSession';

export function NoCompanyPage() {
  const me = useMe();
  const signOut = useSignOut();

  return (
    <main className="pt-[12vh]">
      <EmptyState
        wholePage
        icon={IoMailOpenOutline}
        title={ASK_FOR_INVITE}
        message="Your email address is not part of a company yet."
      >
        <Button variant="outline" onClick={() => signOut.mutate()}>
          Sign out
        </Button>
        <Button busy={me.isFetching} onClick={() => me.refetch()}>
          Check again
        </Button>
      </EmptyState>
    </main>
  );
}
