import type { Person } from '@triplicate/domain/company/person';
import type { Project } from '@triplicate/domain/projects/project';
import { useState } from 'react';
import { IoCreateOutline, IoMailOutline, IoPersonRemoveOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useInviteAgain, useSetPersonActive } from '@/hooks/usePeople';
import { showFailure } from '@/store/toastStore';
import { PersonDialog } from './PersonDialog';

function DeactivateDialog({ person, onClose }: { person: Person; onClose(): void }) {
  const setActive = useSetPersonActive(person.id);

  return (
    <Dialog
      danger
      icon={IoPersonRemoveOutline}
      title={`Deactivate ${person.name}?`}
      message="They lose access at once, and their records stay. Work that is still on their phone can’t be sent unless you reactivate them."
      confirmLabel="Deactivate"
      action={setActive}
      onConfirm={() => setActive.mutate(false, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function PersonActions({ person, projects }: { person: Person; projects: Project[] }) {
  const [dialog, setDialog] = useState<'edit' | 'deactivate' | null>(null);
  const inviteAgain = useInviteAgain(person.id);
  const setActive = useSetPersonActive(person.id);
  const close = () => setDialog(null);

  return (
    <div className="flex justify-end">
      {person.active ? (
        <>
          <IconButton
            icon={IoCreateOutline}
            label={`Edit ${person.name}`}
            onClick={() => setDialog('edit')}
          />
          <IconButton
            icon={IoMailOutline}
            label={`Send ${person.name} the invite again`}
            busy={inviteAgain.isPending}
            onClick={() => inviteAgain.mutate()}
          />
          <IconButton
            icon={IoPersonRemoveOutline}
            label={`Deactivate ${person.name}`}
            onClick={() => setDialog('deactivate')}
          />
        </>
      ) : (
        <Button
          variant="quiet"
          aria-label={`Reactivate ${person.name}`}
          busy={setActive.isPending}
          onClick={() => setActive.mutate(true, { onError: showFailure })}
        >
          Reactivate
        </Button>
      )}
      {dialog === 'edit' && <PersonDialog person={person} projects={projects} onClose={close} />}
      {dialog === 'deactivate' && <DeactivateDialog person={person} onClose={close} />}
    </div>
  );
}
