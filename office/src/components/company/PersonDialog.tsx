import { zodResolver } from '@hookform/resolvers/zod';
import {
  invitationSchema,
  roleDescriptions,
  type Invitation,
} from '@triplicate/domain/company/invitation';
import { roleLabels, roles, type Person } from '@triplicate/domain/company/person';
import { projectsOf, type Project } from '@triplicate/domain/projects/project';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { IoPersonAddOutline, IoPersonOutline } from 'react-icons/io5';
import { CheckboxList } from '@/components/CheckboxList';
import { Dialog } from '@/components/Dialog';
import { Input, Select } from '@/components/Fields';
import { useSavePerson } from '@/hooks/usePeople';

interface Props {
  /** Left out to invite someone new. */
  person?: Person;
  projects: Project[];
  onClose(): void;
}

function startingValues(person: Person | undefined, projects: Project[]): Invitation {
  if (!person) return { name: '', email: '', role: 'field', projectIds: [] };
  return { ...person, projectIds: projectsOf(person.id, projects).map(({ id }) => id) };
}

function optionOf({ id, name, number, status }: Project) {
  return { id, label: name, hint: status === 'closed' ? `${number} · Closed` : number };
}

export function PersonDialog({ person, projects, onClose }: Props) {
  const save = useSavePerson(person?.id);
  const { control, register, handleSubmit, formState } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: startingValues(person, projects),
  });
  const role = useWatch({ control, name: 'role' });
  const { errors } = formState;

  return (
    <Dialog
      wide
      icon={person ? IoPersonOutline : IoPersonAddOutline}
      title={person ? `Edit ${person.name}` : 'Invite someone'}
      message={person ? person.email : 'They get an email that says how to sign in.'}
      confirmLabel={person ? 'Save' : 'Send invite'}
      action={save}
      onConfirm={handleSubmit((values) => save.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <div className="grid auto-cols-fr gap-4 sm:grid-flow-col">
        <Input label="Name" required error={errors.name?.message} {...register('name')} />
        {!person && (
          <Input
            label="Email"
            type="email"
            required
            autoComplete="off"
            error={errors.email?.message}
            {...register('email')}
          />
        )}
      </div>
      <Select label="Role" hint={roleDescriptions[role]} {...register('role')}>
        {roles.map((option) => (
          <option key={option} value={option}>
            {roleLabels[option]}
          </option>
        ))}
      </Select>
      <Controller
        control={control}
        name="projectIds"
        render={({ field }) => (
          <CheckboxList
            label={role === 'admin' ? 'Projects whose emails they get' : 'Projects'}
            options={projects.map(optionOf)}
            emptyMessage="There are no projects yet. You can add them to one later."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Dialog>
  );
}
