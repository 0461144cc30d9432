import * as z from 'zod';
import { kinds } from '../sync/kinds.ts';
import { signatureSchema } from './signature.ts';

/** A client's signature, with the submitted record that it is for. */
export const attachingSchema = signatureSchema.extend({
  signerRole: z.literal('client'),
  kind: z.enum(kinds),
  recordId: z.uuid(),
});
export type Attaching = z.infer<typeof attachingSchema>;

/** What a phone sends when a client signs a submitted record in person. */
export const signedInPersonSchema = attachingSchema.extend({
  /** The unsent submit that the client read. Unless the server took that one, they signed something else. */
  submitId: z.uuid().optional(),
});

/** A client's signature on a submitted record, as phones keep it. The snapshot stays on the server. */
export const attachedSignatureSchema = attachingSchema
  .omit({ snapshot: true })
  .extend({ projectId: z.uuid() });
export type AttachedSignature = z.infer<typeof attachedSignatureSchema>;
