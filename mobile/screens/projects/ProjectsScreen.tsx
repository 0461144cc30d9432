import { useNavigation } from '@react-navigation/native';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HardHatArt } from '@/components/Artwork';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { NotLoadedYet } from '@/components/sync/NotLoadedYet';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useViewer } from '@/context/ViewerContext';
import { useProjects } from '@/hooks/useProjects';
import { usePullToSync } from '@/hooks/useSync';

const CARD_WIDTH = 340;
const SEARCH_FROM = 6;

function NoProjects({ searching }: { searching: boolean }) {
  const { user } = useViewer();

  if (searching) {
    return (
      <EmptyState
        art={HardHatArt}
        title="No projects match"
        message="Try another name or number."
      />
    );
  }
  if (user.projectIds.length > 0) return <NotLoadedYet />;
  return (
    <EmptyState
      art={HardHatArt}
      title="No projects assigned"
      message="Ask the office to add you to a project, then pull down to refresh."
    />
  );
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const { company } = useViewer();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const pullToSync = usePullToSync();
  const projects = useProjects();
  const [search, setSearch] = useState('');

  const matching = projects.filter(({ name, number, clientName }) =>
    matchesSearch(search, name, number, clientName),
  );
  const columns = Math.max(1, Math.floor(width / CARD_WIDTH));
  const openSettings = () => navigation.navigate('Settings');

  return (
    <Screen
      title="Projects"
      subtitle={company.name}
      actions={<IconButton icon="settings-outline" label="Settings" onPress={openSettings} />}
    >
      <View className="gap-3 px-4 pb-1.5">
        <SyncBadge onPress={openSettings} />
        {(projects.length >= SEARCH_FROM || search !== '') && (
          <SearchInput label="Search projects" value={search} onChange={setSearch} />
        )}
      </View>
      <FlatList
        key={columns}
        {...pullToSync}
        data={matching}
        keyExtractor={(project) => project.id}
        numColumns={columns}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: bottom + 16 }}
        ListEmptyComponent={<NoProjects searching={search !== ''} />}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%` }}>
            <ProjectCard
              project={item}
              onPress={() => navigation.navigate('ProjectHome', { projectId: item.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}
