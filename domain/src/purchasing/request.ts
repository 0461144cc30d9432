import * as z from 'zod';
import { flags } from '../history/flags.ts';
import type { Badge } from '../look/tokens.ts';
import { calendarDateSchema, instantSchema, type CalendarDate } from '../values/dates.ts';
import { longText } from '../values/text.ts';
import { goodsSchema, lineNumberSchema, linesSchema } from './lines.ts';
import { lateBadge } from './order.ts';

export const requestStatuses = ['submitted', 'ordered', 'cancelled'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestBadges: Record<RequestStatus, Badge> = {
  submitted: { label: 'Submitted', tone: 'blue' },
  ordered: { label: 'Ordered', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

/** What the foreman decides. The server sets everything else. */
export const requestContentSchema = z.object({
  lines: linesSchema(goodsSchema),
  neededBy: calendarDateSchema,
  note: longText.trim(),
});
export type RequestContent = z.infer<typeof requestContentSchema>;

const requestLineSchema = goodsSchema.extend({
  number: lineNumberSchema,
  /** The purchase order that the line is on. */
  orderId: z.uuid().nullable(),
});
export type RequestLine = z.infer<typeof requestLineSchema>;

export const materialRequestSchema = requestContentSchema.extend({
  id: z.uuid(),
  projectId: z.uuid(),
  /** Counted per project. Null until the request reaches the server. */
  number: z.int().nullable(),
  lines: z.array(requestLineSchema),
  status: z.enum(requestStatuses),
  flags: z.array(z.enum(flags)),
  cancelReason: z.string().nullable(),
  authorName: z.string(),
  submittedAt: instantSchema,
});
export type MaterialRequest = z.infer<typeof materialRequestSchema>;

export function requestTitle({ number }: Pick<MaterialRequest, 'number'>): string {
  return number === null ? 'Material request' : `Material request #${number}`;
}

/** The lines that a buyer can still put on an order. */
export function linesToOrder({
  status,
  lines,
}: Pick<MaterialRequest, 'status' | 'lines'>): RequestLine[] {
  return status === 'cancelled' ? [] : lines.filter((line) => line.orderId === null);
}

/** The status that a request has once its lines have joined or left an order. */
export function requestStatusOf(request: Pick<MaterialRequest, 'status' | 'lines'>): RequestStatus {
  if (request.status === 'cancelled') return 'cancelled';

  return linesToOrder(request).length === 0 ? 'ordered' : 'submitted';
}

/** A request's status, how far it has got while only some lines are ordered, and whether it is late. */
export function badgesOfRequest(
  { status, lines, neededBy }: MaterialRequest,
  today: CalendarDate,
): Badge[] {
  const badges = [requestBadges[status]];
  const ordered = lines.filter((line) => line.orderId !== null).length;

  if (ordered > 0 && ordered < lines.length) {
    badges.push({ label: `${ordered} of ${lines.length} ordered`, tone: 'violet' });
  }
  if (status === 'submitted' && neededBy < today) badges.push(lateBadge);
  return badges;
}

/** What became of a line that is on no order. */
export function unorderedBadge({ status }: Pick<MaterialRequest, 'status'>): Badge {
  return status === 'cancelled'
    ? requestBadges.cancelled
    : { label: 'Not ordered yet', tone: 'blue' };
}
