import * as z from 'zod';
import { emailOrBlankSchema } from '../values/email-or-blank.ts';
import { shortText } from '../values/text.ts';

export const supplierSchema = z.object({
  /** Made by the client, so that saving twice adds one supplier. */
  id: z.uuid(),
  name: shortText.min(1, 'Enter the supplier’s name'),
  contact: shortText,
  /** Empty for a supplier who takes no orders by email. */
  email: emailOrBlankSchema,
  /** Suppliers are deactivated and never deleted, because old orders name them. */
  active: z.boolean(),
});
export type Supplier = z.infer<typeof supplierSchema>;

export function blankSupplier(id: string, name = ''): Supplier {
  return { id, name, contact: '', email: '', active: true };
}
