import * as z from 'zod';
import { emailSchema, shortText } from '../values/text.ts';
import { roles, type Role } from './person.ts';

export const roleDescriptions: Record<Role, string> = {
  field: 'Fills in forms, timecards, tickets and orders on the phone.',
  office: 'Also reviews, approves and prices work, and sets up projects, lists and templates.',
  admin: 'Sees every project, and also manages people and the company.',
};

/** What an admin may change about someone. Their address is who they are, so it stays. */
export const personDetailsSchema = z.object({
  name: shortText.min(1, 'Enter their name'),
  role: z.enum(roles, 'Pick a role'),
  projectIds: z.array(z.uuid()),
});
export type PersonDetails = z.infer<typeof personDetailsSchema>;

export const invitationSchema = personDetailsSchema.extend({ email: emailSchema });
export type Invitation = z.infer<typeof invitationSchema>;
