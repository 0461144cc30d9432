import * as z from 'zod';
import { emailSchema } from '../values/text.ts';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const WRONG_CODE = 'That code is wrong or has expired. Check it, or ask for a new one.';

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'Enter the six digits from the email'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signedInSchema = z.object({ token: z.string() });

/** The claims that the phone relies on. `account` names one email address's data on a device. */
export const claimsSchema = z.object({ email: z.string(), account: z.hex() });
