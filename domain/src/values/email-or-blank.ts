import * as z from 'zod';
import { emailSchema } from './text.ts';

export const emailOrBlankSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    'Enter one email address, or leave it empty',
  );
