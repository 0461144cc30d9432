import { NOT_ON_PROJECT, worksInOffice } from '@triplicate/domain/auth/access';
import { projectBadges, type Project } from '@triplicate/domain/projects/project';
import { IoBusinessOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { DefaultApproversCard } from '@/components/approvals/DefaultApproversCard';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Fact, Facts } from '@/components/Facts';
import { ActivityList } from '@/components/history/ActivityList';
import { ProjectListsCard } from '@/components/lists/ProjectListsCard';
import { Loaded } from '@/components/Loaded';
import { DetailColumns, Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { ProjectActions } from '@/components/projects/ProjectActions';
import { RecordLinks } from '@/components/projects/RecordLinks';
import { TeamCard } from '@/components/projects/TeamCard';
import { useViewer } from '@/context/ViewerContext';
import { useProjects } from '@/hooks/useProjects';

function DetailsCard({ project }: { project: Project }) {
  return (
    <Card title="Details">
      <Facts>
        <Fact label="Site address">{project.address || 'Not given'}</Fact>
        <Fact label="Client">{project.clientName || 'Not given'}</Fact>
        <Fact label="Client email">
          {project.clientEmail || 'Not given, so the client gets no copies or signing links'}
        </Fact>
      </Facts>
    </Card>
  );
}

function ProjectDetail({ project }: { project: Project | undefined }) {
  const canEdit = worksInOffice(useViewer());
  if (!project) {
    return (
      <EmptyState
        wholePage
        icon={IoBusinessOutline}
        title="You can’t open this project"
        message={NOT_ON_PROJECT}
      />
    );
  }

  return (
    <Page
      title={project.name}
      back={{ to: '/projects', label: 'Projects' }}
      subtitle={
        <span className="flex gap-1.5 pt-1">
          <Pill {...projectBadges[project.status]} />
          <Pill tone="grey" label={project.number} />
        </span>
      }
      actions={canEdit && <ProjectActions project={project} />}
    >
      <DetailColumns
        aside={
          <>
            <DetailsCard project={project} />
            <TeamCard project={project} />
            {canEdit && <DefaultApproversCard project={project} />}
          </>
        }
        last={
          <>
            <h2 className="font-dm text-lg font-medium">Activity</h2>
            <ActivityList projectId={project.id} />
          </>
        }
      >
        <RecordLinks projectId={project.id} />
        {canEdit && <ProjectListsCard projectId={project.id} />}
      </DetailColumns>
    </Page>
  );
}

export default function ProjectPage() {
  const { id } = useParams();

  return (
    <Loaded wholePage query={useProjects()}>
      {(projects) => <ProjectDetail project={projects.find((project) => project.id === id)} />}
    </Loaded>
  );
}
