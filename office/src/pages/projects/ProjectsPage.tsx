import { isAdmin, worksInOffice } from '@triplicate/domain/auth/access';
import type { Project } from '@triplicate/domain/projects/project';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { IoAdd, IoBusinessOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchFilter } from '@/components/Filters';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { NoProjectsAssigned } from '@/components/projects/NoProjectsAssigned';
import { ProjectDialog } from '@/components/projects/ProjectDialog';
import { ProjectTable } from '@/components/projects/ProjectTable';
import { useViewer } from '@/context/ViewerContext';
import { useFilter } from '@/hooks/useFilter';
import { useProjects } from '@/hooks/useProjects';

function NoProjects() {
  if (!isAdmin(useViewer())) return <NoProjectsAssigned />;

  return (
    <EmptyState
      icon={IoBusinessOutline}
      title="No projects yet"
      message="Add your first job with New project, and it appears on its team’s phones."
    />
  );
}

export default function ProjectsPage() {
  const canCreate = worksInOffice(useViewer());
  const projects = useProjects();
  const navigate = useNavigate();
  const [search = ''] = useFilter('search');
  const [creating, setCreating] = useState(false);

  const matches = ({ name, number, clientName, address }: Project) =>
    matchesSearch(search, name, number, clientName, address);

  return (
    <Page
      title="Projects"
      subtitle="Your jobs, each with its client and team."
      actions={
        <>
          <SearchFilter label="Search projects" />
          {canCreate && (
            <Button icon={IoAdd} onClick={() => setCreating(true)}>
              New project
            </Button>
          )}
        </>
      }
    >
      <Loaded query={projects}>
        {(all) =>
          all.length === 0 ? <NoProjects /> : <ProjectTable projects={all.filter(matches)} />
        }
      </Loaded>
      {creating && (
        <ProjectDialog
          onSaved={({ id }) => navigate(`/projects/${id}`)}
          onClose={() => setCreating(false)}
        />
      )}
    </Page>
  );
}
