import { worksInOffice } from '@triplicate/domain/auth/access';
import { roleLabels, type Person } from '@triplicate/domain/company/person';
import type { Project } from '@triplicate/domain/projects/project';
import { useState } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Loaded } from '@/components/Loaded';
import { useViewer } from '@/context/ViewerContext';
import { usePeople } from '@/hooks/usePeople';
import { useSetTeam } from '@/hooks/useProjects';
import { TeamField } from './TeamField';

function TeamDialog({ project, onClose }: { project: Project; onClose(): void }) {
  const [teamIds, setTeamIds] = useState(project.teamIds);
  const setTeam = useSetTeam(project.id);

  return (
    <Dialog
      wide
      icon={IoPeopleOutline}
      title="Edit team"
      message="The team has this project on their phones, and gets an email when a form is complete."
      confirmLabel="Save team"
      action={setTeam}
      onConfirm={() => setTeam.mutate(teamIds, { onSuccess: onClose })}
      onClose={onClose}
    >
      <TeamField value={teamIds} onChange={setTeamIds} />
    </Dialog>
  );
}

function Members({ members }: { members: Person[] }) {
  if (members.length === 0) return <p className="text-secondary">Nobody is on this team yet.</p>;

  return (
    <ul className="space-y-3">
      {members.map(({ id, name, role }) => (
        <li key={id} className="flex items-center gap-3">
          <Avatar name={name} />
          <p className="min-w-0 flex-1 font-medium">{name}</p>
          <p className="text-xs text-secondary">{roleLabels[role]}</p>
        </li>
      ))}
    </ul>
  );
}

export function TeamCard({ project }: { project: Project }) {
  const canEdit = worksInOffice(useViewer());
  const people = usePeople();
  const [editing, setEditing] = useState(false);

  const isMember = ({ id, active }: Person) => active && project.teamIds.includes(id);

  return (
    <Card
      title="Team"
      actions={
        canEdit && (
          <Button variant="quiet" onClick={() => setEditing(true)}>
            Edit team
          </Button>
        )
      }
    >
      <Loaded query={people}>
        {(everyone) => <Members members={everyone.filter(isMember)} />}
      </Loaded>
      {editing && <TeamDialog project={project} onClose={() => setEditing(false)} />}
    </Card>
  );
}
