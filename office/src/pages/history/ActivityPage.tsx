import { ActivityList } from '@/components/history/ActivityList';
import { Page } from '@/components/Page';
import { ProjectFilter } from '@/components/ProjectFilter';
import { useFilter } from '@/hooks/useFilter';

export function ActivityPage() {
  const [projectId] = useFilter('project');

  return (
    <Page
      title="Activity"
      subtitle="What is happening on your projects, as it happens."
      actions={<ProjectFilter />}
    >
      <ActivityList projectId={projectId} />
    </Page>
  );
}
