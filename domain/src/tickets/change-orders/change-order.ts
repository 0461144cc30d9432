import * as z from 'zod';
import { MAX_LINES } from '../../limits.ts';
import type { Badge } from '../../look/tokens.ts';
import { dateIn } from '../../values/dates.ts';
import { positiveQuantitySchema, priceOrBlankSchema, type Decimal } from '../../values/decimal.ts';
import { emailSchema, longText, shortText } from '../../values/text.ts';
import { costTypes } from '../costs.ts';
import { daysSince } from '../follow-up.ts';
import { TOO_MANY_LINES } from '../ticket.ts';
import { markupsSchema } from './markups.ts';

export const MAX_TICKETS = 100;
const NO_TICKETS = 'A request needs at least one ticket';
const TOO_MANY_TICKETS = `Put at most ${MAX_TICKETS} tickets in one request`;

export const changeOrderStatuses = ['draft', 'sent', 'accepted', 'declined', 'void'] as const;
export type ChangeOrderStatus = (typeof changeOrderStatuses)[number];

export const changeOrderBadges: Record<ChangeOrderStatus, Badge> = {
  draft: { label: 'Draft', tone: 'grey' },
  sent: { label: 'Sent', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  void: { label: 'Void', tone: 'grey' },
};

const includedTicketSchema = z.object({
  ticketId: z.uuid(),
  /** The office's prices for the ticket's unpriced lines, by each line's key. */
  prices: z.record(shortText, priceOrBlankSchema),
});

const addedLineSchema = z.object({
  description: shortText.min(1, 'Describe the line'),
  type: z.enum(costTypes),
  quantity: positiveQuantitySchema,
  unit: shortText,
  unitPrice: priceOrBlankSchema,
  credit: z.boolean(),
});
export type AddedLine = z.infer<typeof addedLineSchema>;

/** What the office decides. It holds nothing of the tickets themselves, so it can't change them. */
export const changeOrderContentSchema = z.object({
  subject: shortText.min(1, 'Say what the request is for'),
  notes: longText.trim(),
  tickets: z.array(includedTicketSchema).min(1, NO_TICKETS).max(MAX_TICKETS, TOO_MANY_TICKETS),
  lines: z.array(addedLineSchema).max(MAX_LINES, TOO_MANY_LINES),
  markups: markupsSchema,
});
export type ChangeOrderContent = z.infer<typeof changeOrderContentSchema>;

export const gatheringSchema = z.object({
  projectId: z.uuid(),
  ticketIds: z.array(z.uuid()).min(1, NO_TICKETS).max(MAX_TICKETS, TOO_MANY_TICKETS),
});
export type Gathering = z.infer<typeof gatheringSchema>;

export const editSchema = changeOrderContentSchema.extend({ version: z.int() });
export type ChangeOrderEdit = z.infer<typeof editSchema>;

export const sendingSchema = z.object({ recipient: emailSchema, version: z.int() });
export type Sending = z.infer<typeof sendingSchema>;

export interface ChangeOrder {
  id: string;
  projectId: string;
  /** Counted per project. A request's revisions share its number. */
  number: number;
  /** 0 for the first. */
  revision: number;
  /** Counts a draft's saves, so that nobody overwrites or sends what they haven't seen. */
  version: number;
  status: ChangeOrderStatus;
  /** A later revision has taken over its tickets. */
  replaced: boolean;
  subject: string;
  total: Decimal;
  unpricedLines: number;
  authorName: string;
  createdAt: string;
  sentAt: string | null;
  sentTo: string | null;
  /** When it stopped waiting for an answer. */
  closedAt: string | null;
  answeredBy: string | null;
  declineReason: string | null;
  voidReason: string | null;
}

export function changeOrderNumber({ number, revision }: Pick<ChangeOrder, 'number' | 'revision'>) {
  return revision === 0 ? `#${number}` : `#${number} rev. ${revision}`;
}

export function changeOrderTitle(order: Pick<ChangeOrder, 'number' | 'revision'>): string {
  return `Change order request ${changeOrderNumber(order)}`;
}

/** A live request holds its tickets. A declined one does until it is revised or voided. */
export function isLive({ status, replaced }: Pick<ChangeOrder, 'status' | 'replaced'>): boolean {
  return status !== 'void' && !replaced;
}

export function canRevise(order: Pick<ChangeOrder, 'status' | 'replaced'>): boolean {
  return isLive(order) && (order.status === 'sent' || order.status === 'declined');
}

/** Calendar days from sending until the answer, or until now. Null if it was never sent. */
export function daysOutstanding(
  { sentAt, closedAt }: Pick<ChangeOrder, 'sentAt' | 'closedAt'>,
  timeZone: string,
  now: Date,
): number | null {
  if (!sentAt) return null;

  const until = closedAt ? new Date(closedAt) : now;
  return daysSince(dateIn(timeZone, new Date(sentAt)), dateIn(timeZone, until));
}
