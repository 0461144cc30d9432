import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { syncBadges, type SyncState } from '@/lib/sync/unsent';

const ICONS: Record<SyncState, IconName> = {
  local: 'phone-portrait-outline',
  pending: 'time-outline',
  synced: 'cloud-done-outline',
  error: 'alert-circle-outline',
};

/** Nearly every record is synced, so that state has no colour and the others stand out. */
export function SyncPill({ state }: { state: SyncState }) {
  if (state !== 'synced') return <Pill {...syncBadges[state]} icon={ICONS[state]} />;

  return (
    <View className="flex-row items-center gap-1">
      <Icon name={ICONS.synced} size={14} color="secondary" />
      <Text variant="caption" color="secondary">
        {syncBadges.synced.label}
      </Text>
    </View>
  );
}
