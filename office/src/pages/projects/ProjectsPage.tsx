import { projectBadges, type Project } from '@triplicate/domain/projects/project';
import { IoBusinessOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useProjects } from '@/hooks/useProjects';

function ProjectTable({ projects }: { projects: Project[] }) {
  if (projects.length === 0) {
    return (
      <EmptyState
        icon={IoBusinessOutline}
        title="No projects assigned"
        message="Ask your admin to add you to a project."
      />
    );
  }

  return (
    <Table
      label="Projects"
      head={
        <>
          <Th>Project</Th>
          <Th>Number</Th>
          <Th>Client</Th>
          <Th>Status</Th>
        </>
      }
    >
      {projects.map((project) => (
        <tr key={project.id}>
          <Td>
            <TextLink to={`/forms?project=${project.id}`}>{project.name}</TextLink>
          </Td>
          <Td>{project.number}</Td>
          <Td>{project.clientName}</Td>
          <Td>
            <Pill {...projectBadges[project.status]} />
          </Td>
        </tr>
      ))}
    </Table>
  );
}

export default function ProjectsPage() {
  return (
    <Page title="Projects">
      <Loaded query={useProjects()}>{(projects) => <ProjectTable projects={projects} />}</Loaded>
    </Page>
  );
}
