import * as z from 'zod';
import type { Sender } from '../sync/conflicts.ts';
import { instantSchema } from '../values/dates.ts';
import { shortText, storable } from '../values/text.ts';

const CLOCK_TOLERANCE_MS = 10 * 60_000;

export const signerRoles = ['employee', 'client', 'user'] as const;

/** A signature as the phone collects it. `id` is also the key of its picture. */
export const signatureSchema = z.object({
  id: z.uuid(),
  signerName: shortText.min(1, 'Enter the signer’s name'),
  signerRole: z.enum(signerRoles),
  /** By the device's clock. */
  signedAt: instantSchema,
  /** What was signed, from `snapshotOf`. */
  snapshot: z.string().overwrite(storable),
});
export type Signature = z.infer<typeof signatureSchema>;

/** What the server adds, for the office. */
export interface WitnessedSignature extends Omit<Signature, 'snapshot'> {
  /** Null when it was made on an emailed link. */
  collectorName: string | null;
  clockFlagged: boolean;
}

function canonical(_key: string, value: unknown): unknown {
  if (typeof value === 'string') return storable(value);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;

  return Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)));
}

/** JSON that is the same for the same content, on any device and after any database. */
export function snapshotOf(signedContent: unknown): string {
  return JSON.stringify(signedContent, canonical);
}

/** Whether the content is still what was signed. */
export function covers(signature: Signature, signedContent: unknown): boolean {
  return signature.snapshot === snapshotOf(signedContent);
}

/** Judged at the push, so a signature that syncs days late from a right clock is not flagged. */
export function isClockOff({ sentAt, receivedAt }: Sender): boolean {
  return Math.abs(sentAt.getTime() - receivedAt.getTime()) > CLOCK_TOLERANCE_MS;
}
