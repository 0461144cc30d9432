import { zodResolver } from '@hookform/resolvers/zod';
import { newProjectSchema } from '@triplicate/domain/projects/details';
import type { Project } from '@triplicate/domain/projects/project';
import { Controller, useForm } from 'react-hook-form';
import { IoBusinessOutline } from 'react-icons/io5';
import { Dialog } from '@/components/Dialog';
import { Input } from '@/components/Fields';
import { useViewer } from '@/context/ViewerContext';
import { useSaveProject } from '@/hooks/useProjects';
import { TeamField } from './TeamField';

const BLANK = { name: '', number: '', address: '', clientName: '', clientEmail: '' };

interface Props {
  /** Left out to make a new one. */
  project?: Project;
  onSaved(project: Project): void;
  onClose(): void;
}

export function ProjectDialog({ project, onSaved, onClose }: Props) {
  const { user } = useViewer();
  const save = useSaveProject(project?.id);
  const { control, register, handleSubmit, formState } = useForm({
    resolver: zodResolver(newProjectSchema),
    defaultValues: project ?? { ...BLANK, teamIds: [user.id] },
  });

  const input = (name: keyof typeof BLANK) => ({
    ...register(name),
    error: formState.errors[name]?.message,
  });

  return (
    <Dialog
      wide
      icon={IoBusinessOutline}
      title={project ? 'Edit project' : 'New project'}
      confirmLabel={project ? 'Save' : 'Create project'}
      action={save}
      onConfirm={handleSubmit((values) => save.mutate(values, { onSuccess: onSaved }))}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-[2fr_1fr]">
        <Input label="Project name" required {...input('name')} />
        <Input label="Number" required {...input('number')} />
      </div>
      <Input label="Site address" {...input('address')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <Input label="Client name" {...input('clientName')} />
        <Input
          label="Client email"
          type="email"
          autoComplete="off"
          hint="Gets client copies and signing links."
          {...input('clientEmail')}
        />
      </div>
      {!project && (
        <Controller
          control={control}
          name="teamIds"
          render={({ field }) => <TeamField value={field.value} onChange={field.onChange} />}
        />
      )}
    </Dialog>
  );
}
