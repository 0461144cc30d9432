import { personBadge, type Person } from '@triplicate/domain/company/person';
import { projectsOf, type Project } from '@triplicate/domain/projects/project';
import { IoSearchOutline } from 'react-icons/io5';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { PersonActions } from './PersonActions';

function accessOf(person: Person, projects: Project[]): string {
  if (!person.active) return 'None';
  if (person.role === 'admin') return 'All projects';

  const names = projectsOf(person.id, projects).map((project) => project.name);
  return names.join(', ') || 'None yet';
}

export function PeopleTable({ people, projects }: { people: Person[]; projects: Project[] }) {
  if (people.length === 0) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title="Nobody matches"
        message="Try another name or address, or invite them."
      />
    );
  }

  return (
    <Table
      label="People"
      head={
        <>
          <Th>Person</Th>
          <Th>Role</Th>
          <Th>Projects</Th>
          <HiddenTh label="Actions" />
        </>
      }
    >
      {people.map((person) => (
        <tr key={person.id}>
          <Td>
            <div className="flex items-center gap-3">
              <Avatar name={person.name} />
              <div>
                <p className="font-medium">{person.name}</p>
                <p className="text-xs text-secondary">{person.email}</p>
              </div>
            </div>
          </Td>
          <Td>
            <Pill {...personBadge(person)} />
          </Td>
          <Td>
            <p className="line-clamp-2 max-w-md text-secondary">{accessOf(person, projects)}</p>
          </Td>
          <Td>
            <PersonActions person={person} projects={projects} />
          </Td>
        </tr>
      ))}
    </Table>
  );
}
