import * as z from 'zod';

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
