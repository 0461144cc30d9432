import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@triplicate/domain/auth/access';
import { roleLabels } from '@triplicate/domain/company/person';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { UnfinishedWork } from '@/components/purchasing/UnfinishedWork';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { StorageSection } from '@/components/settings/StorageSection';
import { UnsentSection } from '@/components/settings/UnsentSection';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { useViewer } from '@/context/ViewerContext';
import { useSignOut } from '@/hooks/useSession';
import { syncNow, useSyncStore } from '@/store/syncStore';

export function SettingsScreen() {
  const navigation = useNavigation();
  const viewer = useViewer();
  const { user, company } = viewer;
  const { appVersion } = useDevice();
  const syncing = useSyncStore((sync) => sync.progress !== null);
  const signOut = useSignOut();

  return (
    <ScrollScreen title="Settings">
      <View className="items-center gap-1">
        <Avatar large name={user.name} />
        <Text variant="title" className="mt-2 text-center">
          {user.name}
        </Text>
        <Text
          variant="detail"
          color="secondary"
          className="text-center"
        >{`${roleLabels[user.role]} · ${company.name}`}</Text>
        <Text variant="detail" color="secondary" className="text-center">
          {user.email}
        </Text>
      </View>

      <Section title="Sync">
        <SyncBadge onPress={syncNow} />
        <Button
          variant="grey"
          icon="sync-outline"
          label="Sync now"
          busy={syncing}
          onPress={syncNow}
        />
      </Section>
      <UnsentSection />
      <UnfinishedWork />
      <StorageSection />
      {isAdmin(viewer) && (
        <Section title="Company">
          <Rows>
            <Row
              icon="construct-outline"
              title="Templates"
              summary="Build and edit your company’s forms"
              onPress={() => navigation.navigate('Templates')}
            />
          </Rows>
        </Section>
      )}

      <Button
        variant="dangerTint"
        icon="log-out-outline"
        label="Sign out"
        onPress={signOut.byChoice}
      />
      <Text
        variant="caption"
        color="hint"
        className="text-center"
      >{`Triplicate ${appVersion}`}</Text>
    </ScrollScreen>
  );
}
