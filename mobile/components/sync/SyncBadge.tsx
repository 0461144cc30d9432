import { toneClasses, type Tone } from '@triplicate/domain/look/tokens';
import { countOf } from '@triplicate/domain/values/text';
import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { useLastSyncAt, useUnsentCount } from '@/hooks/useSync';
import type { Outcome, Progress } from '@/lib/sync/run';
import { useSyncStore } from '@/store/syncStore';

function standingOf(
  unsent: { total: number; failed: number },
  outcome: Outcome | null,
): { tone: Tone; icon: IconName; title: string } {
  const pending = `${unsent.total} pending`;

  if (unsent.failed > 0) {
    return { tone: 'red', icon: 'alert-circle-outline', title: `${unsent.failed} not synced` };
  }
  if (outcome === 'offline' || outcome === 'failed') {
    const cause = outcome === 'offline' ? 'Offline' : 'Couldn’t sync';
    const title = unsent.total > 0 ? `${cause} · ${pending}` : cause;
    return { tone: 'orange', icon: 'cloud-offline-outline', title };
  }
  if (unsent.total > 0) return { tone: 'orange', icon: 'time-outline', title: pending };
  if (outcome === 'done') return { tone: 'green', icon: 'cloud-done-outline', title: 'Up to date' };
  return { tone: 'blue', icon: 'sync-outline', title: 'Syncing' };
}

function describeProgress(progress: Progress): string {
  if (progress.step === 'uploading') {
    return `Sending photo ${progress.done + 1} of ${progress.total}…`;
  }
  if (progress.step === 'sending') return `Sending ${countOf(progress.count, 'record')}…`;
  return progress.count === 0 ? 'Checking…' : `Received ${countOf(progress.count, 'item')}…`;
}

function describeLastSync(lastSyncAt: string | null, now: Date): string {
  if (!lastSyncAt) return 'Not synced yet';
  return `Last sync ${format(lastSyncAt, isSameDay(lastSyncAt, now) ? 'p' : 'MMM d, p')}`;
}

export function SyncBadge({ onPress }: { onPress(): void }) {
  const { progress, outcome, needsUpdate } = useSyncStore();
  const { now } = useDevice();
  const lastSyncAt = useLastSyncAt();
  const { tone, icon, title } = standingOf(useUnsentCount(), outcome);
  const whenIdle = needsUpdate ? 'Update the app' : describeLastSync(lastSyncAt, now());
  const detail = progress ? describeProgress(progress) : whenIdle;

  return (
    <Pressable
      role="button"
      aria-label={`Sync: ${title}. ${detail}`}
      onPress={() => void onPress()}
      className={clsx(
        'min-h-touch flex-row flex-wrap items-center gap-x-2 rounded-card px-4 py-3.5 active:opacity-70',
        toneClasses[tone].background,
      )}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} className="grow">
        {title}
      </Text>
      <Text variant="caption" color={tone}>
        {detail}
      </Text>
    </Pressable>
  );
}
