import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApprovalsTile } from '@/components/approvals/ApprovalsTile';
import { FormsTile } from '@/components/forms/FormsTile';
import { Gone } from '@/components/Gone';
import { Notice } from '@/components/Notice';
import { Hero } from '@/components/projects/Hero';
import { ProjectFacts } from '@/components/projects/ProjectFacts';
import { MaterialsTile } from '@/components/purchasing/MaterialsTile';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TicketsTile } from '@/components/tickets/TicketsTile';
import { TimecardsTile } from '@/components/timecards/TimecardsTile';
import { useProject } from '@/hooks/useProjects';

export function ProjectHomeScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const navigation = useNavigation();
  const { right, bottom, left } = useSafeAreaInsets();
  const project = useProject(route.params.projectId);
  if (!project) return <Gone what="project" />;

  return (
    <View className="flex-1 bg-page">
      <Hero />
      <View className="-mt-6 flex-1 overflow-hidden rounded-t-sheet bg-page">
        <ScrollView
          contentContainerStyle={{ paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="gap-4 p-4 pt-5">
            <ProjectFacts large project={project} />
            {project.status === 'closed' && (
              <Notice
                tone="grey"
                title="This project is closed"
                message="You can read its records, but not add to them."
              />
            )}
            <SyncBadge onPress={() => navigation.navigate('Settings')} />
            <View className="-m-1.5 flex-row flex-wrap">
              <FormsTile projectId={project.id} />
              <TimecardsTile projectId={project.id} />
              <TicketsTile projectId={project.id} />
              <MaterialsTile projectId={project.id} />
              <ApprovalsTile projectId={project.id} />
            </View>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
