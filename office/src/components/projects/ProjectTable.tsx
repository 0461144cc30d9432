import { projectBadges, type Project } from '@triplicate/domain/projects/project';
import { IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';

export function ProjectTable({ projects }: { projects: Project[] }) {
  if (projects.length === 0) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title="No project matches"
        message="Try another name, number, client or address."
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
            <TextLink to={`/projects/${project.id}`}>{project.name}</TextLink>
            <p className="text-xs text-secondary">{project.address}</p>
          </Td>
          <Td className="whitespace-nowrap">{project.number}</Td>
          <Td>{project.clientName}</Td>
          <Td>
            <Pill {...projectBadges[project.status]} />
          </Td>
        </tr>
      ))}
    </Table>
  );
}
