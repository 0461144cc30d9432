import { isAdmin } from '@triplicate/domain/auth/access';
import { SetupChecklist } from '@/components/company/SetupChecklist';
import { ProjectFilter } from '@/components/Filters';
import { ActivityList } from '@/components/history/ActivityList';
import { WaitingWork } from '@/components/history/WaitingWork';
import { Page } from '@/components/Page';
import { NoProjectsAssigned } from '@/components/projects/NoProjectsAssigned';
import { useViewer } from '@/context/ViewerContext';
import { useFilter } from '@/hooks/useFilter';

export function ActivityPage() {
  const viewer = useViewer();
  const [projectId] = useFilter('project');
  const unassigned = !isAdmin(viewer) && viewer.user.projectIds.length === 0;

  return (
    <Page
      title="Activity"
      subtitle="What is happening on your projects, as it happens."
      actions={<ProjectFilter />}
    >
      {isAdmin(viewer) && <SetupChecklist />}
      <WaitingWork project={projectId} />
      {unassigned ? <NoProjectsAssigned /> : <ActivityList projectId={projectId} />}
    </Page>
  );
}
