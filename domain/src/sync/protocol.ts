import * as z from 'zod';
import { viewerSchema } from '../auth/access.ts';
import { MAX_CHANGES_PER_PUSH, MAX_RECORD_BYTES } from '../limits.ts';
import { instantSchema } from '../values/dates.ts';
import { hasFewEnoughValues } from '../values/size.ts';
import { kinds } from './kinds.ts';

export const intents = ['save', 'submit', 'delete'] as const;
export type Intent = (typeof intents)[number];

export const RECORD_TOO_LARGE = 'This record is too large to send. Shorten it, or split it in two.';

export function bytesOf(content: unknown): number {
  return new TextEncoder().encode(JSON.stringify(content)).length;
}

export function fitsInRecord(content: unknown): boolean {
  return hasFewEnoughValues(content) && bytesOf(content) <= MAX_RECORD_BYTES;
}

/** One thing that a user did to one record. Each kind has its own schema for `content`. */
export const changeSchema = z.object({
  id: z.uuid(),
  kind: z.enum(kinds),
  recordId: z.uuid(),
  projectId: z.uuid(),
  intent: z.enum(intents),
  /** Counts up with every edit on a device, whatever its clock does. */
  revision: z.int32().nonnegative(),
  updatedAt: instantSchema,
  content: z.unknown().refine(fitsInRecord, RECORD_TOO_LARGE),
});
export type Change = z.infer<typeof changeSchema>;

/** Changes are parsed one by one later, so that a bad one can't refuse its neighbours. */
export const pushSchema = z.object({
  deviceId: z.uuid(),
  sentAt: instantSchema,
  changes: z
    .array(z.looseObject({ id: z.uuid() }))
    .max(MAX_CHANGES_PER_PUSH, `Send at most ${MAX_CHANGES_PER_PUSH} changes at a time`),
});
export type PushRequest = z.infer<typeof pushSchema>;

const changeResultSchema = z.object({
  changeId: z.uuid(),
  status: z.literal([200, 403, 409, 422, 500]),
  message: z.string().nullable(),
  /** The server's copy after the change; null if it has none that this user may see. */
  record: z.looseObject({}).nullable(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const pushAnswerSchema = z.object({ results: z.array(changeResultSchema) });
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

/** `kind` is any string, so that a phone can skip kinds that are newer than it is. */
const pulledRowSchema = z.object({
  kind: z.string(),
  id: z.string(),
  /** Null tells the phone to remove its copy. */
  record: z.looseObject({}).nullable(),
});
export type PulledRow = z.infer<typeof pulledRowSchema>;
export type ServerCopy = PulledRow['record'];

export const pullPageSchema = z.object({
  viewer: viewerSchema,
  rows: z.array(pulledRowSchema),
  /** What to send as `since` next time. */
  next: z.string(),
  more: z.boolean(),
  renewedToken: z.string().nullable(),
});
export type PullPage = z.infer<typeof pullPageSchema>;

export const refusalSchema = z.object({ message: z.string() });
