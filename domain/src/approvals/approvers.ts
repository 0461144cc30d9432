import * as z from 'zod';
import type { Person } from '../company/person.ts';
import type { Form } from '../forms/form.ts';
import { personIdsSchema } from '../forms/routing.ts';
import type { Project } from '../projects/project.ts';
import { latestRound, type Approval } from './approval.ts';

/** Who approves every form of one template on one project. */
export const defaultApproversSchema = z.object({
  projectId: z.uuid(),
  templateId: z.uuid(),
  approverIds: personIdsSchema,
});
export type DefaultApprovers = z.infer<typeof defaultApproversSchema>;

export const approvalRouteSchema = defaultApproversSchema.extend({ id: z.uuid() });

/** Only those who can open a project's forms can approve them: its team, and admins. */
export function possibleApprovers<Of extends Pick<Person, 'id' | 'role' | 'active'>>(
  people: Of[],
  { teamIds }: Pick<Project, 'teamIds'>,
): Of[] {
  return people.filter(
    ({ id, role, active }) => active && (role === 'admin' || teamIds.includes(id)),
  );
}

/** The defaults and those whom the author added, but never the author. */
export function approversOf<Of extends { id: string }>(
  form: Pick<Form, 'createdBy' | 'approverIds'>,
  defaultIds: string[],
  possible: Of[],
): Of[] {
  const named = [...defaultIds, ...form.approverIds];
  return possible.filter(({ id }) => id !== form.createdBy && named.includes(id));
}

/** Who can take over a waiting approval: not the author, and nobody who is in the round already. */
export function substitutesFor<Of extends { id: string }>(
  form: Pick<Form, 'createdBy' | 'round'>,
  approvals: Approval[],
  possible: Of[],
): Of[] {
  const taken = [
    form.createdBy,
    ...latestRound(form, approvals).map(({ approverId }) => approverId),
  ];
  return possible.filter(({ id }) => !taken.includes(id));
}
