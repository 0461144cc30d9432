import type { Project } from '@triplicate/domain/projects/project';
import { useState } from 'react';
import { IoCreateOutline, IoLockClosedOutline, IoLockOpenOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useSetProjectStatus } from '@/hooks/useProjects';
import { showFailure } from '@/store/toastStore';
import { ProjectDialog } from './ProjectDialog';

export function ProjectActions({ project }: { project: Project }) {
  const [dialog, setDialog] = useState<'edit' | 'close' | null>(null);
  const setStatus = useSetProjectStatus(project.id);
  const dismiss = () => setDialog(null);

  return (
    <>
      {project.status === 'active' ? (
        <Button variant="outline" icon={IoLockClosedOutline} onClick={() => setDialog('close')}>
          Close project
        </Button>
      ) : (
        <Button
          variant="outline"
          icon={IoLockOpenOutline}
          busy={setStatus.isPending}
          onClick={() => setStatus.mutate('active', { onError: showFailure })}
        >
          Reopen project
        </Button>
      )}
      <Button icon={IoCreateOutline} onClick={() => setDialog('edit')}>
        Edit project
      </Button>

      {dialog === 'edit' && <ProjectDialog project={project} onSaved={dismiss} onClose={dismiss} />}
      {dialog === 'close' && (
        <Dialog
          icon={IoLockClosedOutline}
          title={`Close ${project.name}?`}
          message="It becomes read-only on phones. Work that a phone has yet to send still arrives, with a flag. You can reopen it at any time."
          confirmLabel="Close project"
          action={setStatus}
          onConfirm={() => setStatus.mutate('closed', { onSuccess: dismiss })}
          onClose={dismiss}
        />
      )}
    </>
  );
}
