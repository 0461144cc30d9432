import { ConeArt } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { syncNow, useSyncStore } from '@/store/syncStore';

/** In place of a list that the first sync hasn't brought: a skeleton, or why the sync stopped. */
export function NotLoadedYet() {
  const { outcome, progress } = useSyncStore();
  if (outcome !== 'offline' && outcome !== 'failed') return <Skeleton />;

  return (
    <EmptyState
      art={ConeArt}
      title="This list hasn’t loaded yet"
      message="It needs a connection the first time. After that it works without one."
    >
      <Button label="Try again" busy={progress !== null} onPress={syncNow} />
    </EmptyState>
  );
}
