import * as z from 'zod';
import { flags } from '../history/flags.ts';
import { MAX_LINES } from '../limits.ts';
import type { Badge } from '../look/tokens.ts';
import { mediaKeysOfPhotos, photosSchema } from '../media/photo.ts';
import { signatureSchema } from '../signatures/signature.ts';
import { calendarDateSchema, instantSchema } from '../values/dates.ts';
import { longText, shortText, storable } from '../values/text.ts';
import { labourLineSchema, materialLineSchema } from './lines.ts';
import { referenceSchema } from './reference.ts';

const HEADLINE_LENGTH = 120;

export const ticketStatuses = ['open', 'submitted', 'priced', 'void'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export const ticketBadges: Record<TicketStatus, Badge> = {
  open: { label: 'Open', tone: 'violet' },
  submitted: { label: 'Submitted', tone: 'blue' },
  priced: { label: 'Priced', tone: 'green' },
  void: { label: 'Void', tone: 'grey' },
};

export function signedBadge(signed: boolean): Badge {
  return signed ? { label: 'Signed', tone: 'green' } : { label: 'Unsigned', tone: 'orange' };
}

export const TOO_MANY_LINES = `Use at most ${MAX_LINES} lines`;

/** What the author decides. The server sets everything else. */
export const ticketContentSchema = z.object({
  reference: referenceSchema,
  workDate: calendarDateSchema,
  orderedBy: shortText,
  description: longText,
  labour: z.array(labourLineSchema).max(MAX_LINES, TOO_MANY_LINES),
  materials: z.array(materialLineSchema).max(MAX_LINES, TOO_MANY_LINES),
  photos: photosSchema,
  /** Made in person before the ticket was submitted. A later one is attached to the record. */
  signature: signatureSchema.nullable(),
  requestSignature: z.boolean(),
  createdAt: instantSchema,
});
export type TicketContent = z.infer<typeof ticketContentSchema>;

export const ticketSchema = ticketContentSchema.extend({
  id: z.uuid(),
  projectId: z.uuid(),
  /** Counted per project. Null until the ticket first reaches the server. */
  number: z.int().nullable(),
  status: z.enum(ticketStatuses),
  flags: z.array(z.enum(flags)),
  costTotal: z.string(),
  unpricedLines: z.int(),
  /** In person or by link, before or after it was submitted. */
  signed: z.boolean(),
  voidReason: z.string().nullable(),
  createdBy: z.uuid(),
  authorName: z.string(),
  submittedAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const NO_WORK: Omit<TicketContent, 'reference' | 'workDate' | 'createdAt'> = {
  orderedBy: '',
  description: '',
  labour: [],
  materials: [],
  photos: [],
  signature: null,
  requestSignature: false,
};

export function ticketTitle({ number, reference }: Pick<Ticket, 'number' | 'reference'>): string {
  return number === null ? `T&M ticket ${reference}` : `T&M ticket #${number}`;
}

/** The first sentence of its description, or as much as fits in a summary. */
export function headlineOf({ description }: Pick<Ticket, 'description'>): string {
  const sentence = description.split(/\.(?=\s+[A-Z]|$)|\n/)[0]?.trim() || 'Extra work';
  return sentence.length > HEADLINE_LENGTH
    ? `${storable(sentence.slice(0, HEADLINE_LENGTH))}…`
    : sentence;
}

/** Submitted and not void: the client can sign it, and the office can price or void it. */
export const standingStatuses: TicketStatus[] = ['submitted', 'priced'];

export function isStanding(status: TicketStatus): boolean {
  return standingStatuses.includes(status);
}

/** Open, and its author can no longer reach it. The office may then submit or void it. */
export function isAbandoned(
  { status, createdBy }: Pick<Ticket, 'status' | 'createdBy'>,
  onProject: { includes(userId: string): boolean },
): boolean {
  return status === 'open' && !onProject.includes(createdBy);
}

export function mediaKeysOfTicket({ photos, signature }: TicketContent): string[] {
  return [...mediaKeysOfPhotos(photos), ...(signature ? [signature.id] : [])];
}
