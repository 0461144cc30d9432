import { ASK_FOR_INVITE } from '@triplicate/domain/auth/access';
import { UNREACHABLE } from '@triplicate/domain/sync/messages';
import { countOf } from '@triplicate/domain/values/text';
import { ConeArt, HardHatArt } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Skeleton } from '@/components/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { useSignOut } from '@/hooks/useSession';
import { useHasSynced, useUnsentCount } from '@/hooks/useSync';
import { syncNow, useSyncStore } from '@/store/syncStore';

/** Shown while the user's company is loading, and when they have none. */
export function NoCompanyScreen() {
  const { email } = useAccount();
  const { outcome, progress } = useSyncStore();
  const serverAnswered = useHasSynced();
  const unsent = useUnsentCount();
  const signOut = useSignOut();

  if (!serverAnswered && outcome !== 'offline' && outcome !== 'failed') {
    return (
      <ScrollScreen title="Triplicate">
        <Skeleton />
      </ScrollScreen>
    );
  }

  const state = serverAnswered
    ? { art: HardHatArt, title: ASK_FOR_INVITE, message: `${email} is not part of a company yet.` }
    : {
        art: ConeArt,
        title: UNREACHABLE,
        message: 'Your projects need a connection the first time.',
      };

  return (
    <ScrollScreen title="Triplicate">
      {unsent.total > 0 && (
        <Notice
          tone="orange"
          title={countOf(unsent.total, 'unsynced item')}
          message="Your work is kept on this device, and can be sent once you are invited again."
        />
      )}
      <EmptyState {...state}>
        <Button label="Check again" busy={progress !== null} onPress={syncNow} />
        <Button variant="outline" label="Sign out" onPress={signOut.byChoice} />
      </EmptyState>
    </ScrollScreen>
  );
}
