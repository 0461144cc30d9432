import * as z from 'zod';
import { emailSchema, shortText } from '../values/text.ts';

const emailOrBlank = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    'Enter one email address, or leave it empty',
  );

export const projectDetailsSchema = z.object({
  name: shortText.min(1, 'Enter the project’s name'),
  number: shortText.min(1, 'Enter the project’s number'),
  address: shortText,
  clientName: shortText,
  clientEmail: emailOrBlank,
});
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export const teamSchema = z.object({ teamIds: z.array(z.uuid()) });

export const newProjectSchema = projectDetailsSchema.extend(teamSchema.shape);
export type NewProject = z.infer<typeof newProjectSchema>;
