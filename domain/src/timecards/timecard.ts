import * as z from 'zod';
import { flags } from '../history/flags.ts';
import { MAX_LINES } from '../limits.ts';
import type { Badge } from '../look/tokens.ts';
import { signatureSchema } from '../signatures/signature.ts';
import { calendarDateSchema, formatDate, instantSchema } from '../values/dates.ts';
import { shortText } from '../values/text.ts';

export const timecardStatuses = ['draft', 'submitted', 'approved', 'rejected', 'void'] as const;
export type TimecardStatus = (typeof timecardStatuses)[number];

/** The cards whose hours are in totals. A rejected card's hours were worked, and await correction. */
export const countedStatuses: TimecardStatus[] = ['submitted', 'approved', 'rejected'];

export const timecardBadges: Record<TimecardStatus, Badge> = {
  draft: { label: 'Draft', tone: 'grey' },
  submitted: { label: 'Submitted', tone: 'blue' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  void: { label: 'Void', tone: 'grey' },
};

export const TOO_MANY_LINES = `A timecard holds at most ${MAX_LINES} lines. Start another for the rest.`;

/** Hours at any point of typing them, from nothing to "7," to "7,25". */
export const typedHoursSchema = z
  .string()
  .regex(/^\d{0,2}([.,]\d{0,2})?$/, 'Enter hours from 0 to 24, such as 7.5');

const lineSchema = z.object({
  tradeId: z.uuid().nullable(),
  tradeName: shortText,
  costCode: shortText,
  regHours: typedHoursSchema,
  otHours: typedHoursSchema,
});
export type Line = z.infer<typeof lineSchema>;

/** One employee's part of a card. */
export const workerSchema = z.object({
  employeeId: z.uuid(),
  employeeName: shortText,
  /** Why they were away. Null for someone who came to work. */
  absence: shortText.nullable(),
  lines: z.array(lineSchema),
  signature: signatureSchema.nullable(),
});
export type Worker = z.infer<typeof workerSchema>;

export function fitsOnCard(crew: Worker[]): boolean {
  return crew.reduce((count, { lines }) => count + Math.max(1, lines.length), 0) <= MAX_LINES;
}

function namesEachOnce(crew: Worker[]): boolean {
  return new Set(crew.map((worker) => worker.employeeId)).size === crew.length;
}

/** What the author decides. The server sets everything else. */
export const timecardContentSchema = z.object({
  date: calendarDateSchema,
  crew: z
    .array(workerSchema)
    .refine(fitsOnCard, TOO_MANY_LINES)
    .refine(namesEachOnce, 'An employee is on this timecard twice.'),
  createdAt: instantSchema,
  /** The last round that the sender knew of, so that it can't overwrite one that it never saw. */
  round: z.int32().nonnegative().optional(),
});

export const timecardSchema = timecardContentSchema.extend({
  id: z.uuid(),
  projectId: z.uuid(),
  status: z.enum(timecardStatuses),
  /** Why the office rejected or voided it. */
  reason: z.string().nullable(),
  /** How many submissions have reached the server. The office's decision names one. */
  round: z.int(),
  flags: z.array(z.enum(flags)),
  createdBy: z.uuid(),
  authorName: z.string(),
  submittedAt: instantSchema.nullable(),
});
export type Timecard = z.infer<typeof timecardSchema>;

/** The part of a card that its editor changes. */
export type CrewDay = Pick<Timecard, 'date' | 'crew'>;

export function isEditable(status: TimecardStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

export function isPresent(worker: Pick<Worker, 'absence'>): boolean {
  return worker.absence === null;
}

export function timecardTitle({ date }: Pick<Timecard, 'date'>): string {
  return `Timecard for ${formatDate(date)}`;
}
