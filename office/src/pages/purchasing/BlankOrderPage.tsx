import type { Project } from '@triplicate/domain/projects/project';
import { IoBusinessOutline } from 'react-icons/io5';
import { Link, Navigate } from 'react-router';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { StartOrder } from '@/components/purchasing/StartOrder';
import { useFilter } from '@/hooks/useFilter';
import { useProjects } from '@/hooks/useProjects';
import { pathWith } from '@/lib/paths';

const isActive = (project: Project) => project.status === 'active';

/** The project comes first, because its prices and address fill the order. */
function ProjectChoice({ projects }: { projects: Project[] }) {
  if (projects.length === 0) {
    return (
      <EmptyState
        icon={IoBusinessOutline}
        title="No active projects"
        message="Add or reopen a project to order for it."
      />
    );
  }

  return (
    <ul className="grid gap-3 sm:grid-cols-2 xl:grid-cols-3">
      {projects.map(({ id, name, number, address }) => (
        <li key={id}>
          <Link
            replace
            to={`?project=${id}`}
            className="block h-full rounded-card bg-card p-4 hover:bg-violet-tint"
          >
            <p className="text-xs text-secondary">{number}</p>
            <p className="font-dm text-lg font-medium">{name}</p>
            <p className="text-secondary">{address}</p>
          </Link>
        </li>
      ))}
    </ul>
  );
}

export default function BlankOrderPage() {
  const [projectId] = useFilter('project');
  const projectQuery = useProjects();
  const active = projectQuery.data?.filter(isActive) ?? [];
  const project = active.find(({ id }) => id === projectId);

  if (!projectId && active.length === 1) {
    return <Navigate replace to={pathWith('', { project: active[0]?.id })} />;
  }

  return (
    <Page
      title="New purchase order"
      subtitle={project?.name ?? 'Which project is it for?'}
      back={{ to: '/purchase-orders', label: 'Purchase orders' }}
    >
      {project ? (
        <StartOrder key={project.id} project={project} />
      ) : (
        <Loaded query={projectQuery}>{() => <ProjectChoice projects={active} />}</Loaded>
      )}
    </Page>
  );
}
