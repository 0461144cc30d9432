import * as z from 'zod';
import { kinds } from '../sync/kinds.ts';
import { signatureSchema } from './signature.ts';

/** What a phone sends when a client signs a submitted record in person. */
export const attachingSchema = signatureSchema.extend({
  signerRole: z.literal('client'),
  kind: z.enum(kinds),
  recordId: z.uuid(),
});
export type Attaching = z.infer<typeof attachingSchema>;

/** A client's signature on a submitted record, as phones keep it. The snapshot stays on the server. */
export const attachedSignatureSchema = attachingSchema
  .omit({ snapshot: true })
  .extend({ projectId: z.uuid() });
export type AttachedSignature = z.infer<typeof attachedSignatureSchema>;
