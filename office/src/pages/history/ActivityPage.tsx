import { isAdmin } from '@triplicate/domain/auth/access';
import { SetupChecklist } from '@/components/company/SetupChecklist';
import { ActivityList } from '@/components/history/ActivityList';
import { Page } from '@/components/Page';
import { ProjectFilter } from '@/components/ProjectFilter';
import { useViewer } from '@/context/ViewerContext';
import { useFilter } from '@/hooks/useFilter';

export function ActivityPage() {
  const viewer = useViewer();
  const [projectId] = useFilter('project');

  return (
    <Page
      title="Activity"
      subtitle="What is happening on your projects, as it happens."
      actions={<ProjectFilter />}
    >
      {isAdmin(viewer) && <SetupChecklist />}
      <ActivityList projectId={projectId} />
    </Page>
  );
}
