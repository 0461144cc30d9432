import * as z from 'zod';
import type { Badge, Tone } from '../look/tokens.ts';

export const roles = ['field', 'office', 'admin'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  field: 'Field',
  office: 'Office',
  admin: 'Admin',
};

/** Someone who can sign in to a company, as their colleagues see them. */
export const personSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  email: z.string(),
  role: z.enum(roles),
  active: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

const ROLE_TONES: Record<Role, Tone> = { field: 'green', office: 'blue', admin: 'violet' };

export function personBadge({ role, active }: Person): Badge {
  if (!active) return { label: 'Deactivated', tone: 'grey' };
  return { label: roleLabels[role], tone: ROLE_TONES[role] };
}
