import * as z from 'zod';
import { emailOrBlankSchema } from '../values/email-or-blank.ts';
import { shortText } from '../values/text.ts';

export const projectDetailsSchema = z.object({
  name: shortText.min(1, 'Enter the project’s name'),
  number: shortText.min(1, 'Enter the project’s number'),
  address: shortText,
  clientName: shortText,
  clientEmail: emailOrBlankSchema,
});
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export const teamSchema = z.object({ teamIds: z.array(z.uuid()) });

export const newProjectSchema = projectDetailsSchema.extend(teamSchema.shape);
export type NewProject = z.infer<typeof newProjectSchema>;
