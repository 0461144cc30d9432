import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { syncBadges, type SyncState } from '@/lib/sync/unsent';

const ICONS: Record<SyncState, IconName> = {
  local: 'phone-portrait-outline',
  pending: 'time-outline',
  synced: 'cloud-done-outline',
  error: 'alert-circle-outline',
};

export function SyncPill({ state }: { state: SyncState }) {
  return <Pill {...syncBadges[state]} icon={ICONS[state]} />;
}
