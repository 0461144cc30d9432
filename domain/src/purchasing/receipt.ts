import * as z from 'zod';
import { flagBadges, flags } from '../history/flags.ts';
import { MAX_LINES } from '../limits.ts';
import type { Badge } from '../look/tokens.ts';
import { mediaKeysOfPhotos, photosSchema } from '../media/photo.ts';
import { signatureSchema } from '../signatures/signature.ts';
import { instantSchema } from '../values/dates.ts';
import { positiveQuantitySchema, quantitySchema, zeroIfBlank } from '../values/decimal.ts';
import { longText } from '../values/text.ts';
import { lineNumberSchema } from './lines.ts';
import { orderBadges, type PurchaseOrder } from './order.ts';

export const NOTHING_RECEIVED = 'Enter what arrived on at least one line.';

const receiptLineSchema = z.object({ orderLine: lineNumberSchema, qty: positiveQuantitySchema });
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

/** What the receiver decides. The server sets everything else. */
export const receiptContentSchema = z.object({
  orderId: z.uuid(),
  lines: z
    .array(receiptLineSchema)
    .min(1, NOTHING_RECEIVED)
    .max(MAX_LINES)
    .refine(
      (lines) => new Set(lines.map((line) => line.orderLine)).size === lines.length,
      'A receipt names each line of its order once.',
    ),
  note: longText.trim(),
  photos: photosSchema,
  signature: signatureSchema.nullable(),
});
export type ReceiptContent = z.infer<typeof receiptContentSchema>;

/** Reads the Receive screen, which has a quantity for every line of the order, most of them blank. */
export const typedReceiptSchema = receiptContentSchema
  .omit({ lines: true })
  .extend({ quantities: z.array(zeroIfBlank.pipe(quantitySchema)) })
  .transform(({ quantities, ...rest }): ReceiptContent => {
    const lines = quantities.map((qty, index) => ({ orderLine: index + 1, qty }));
    return { ...rest, lines: lines.filter(({ qty }) => Number(qty) > 0) };
  });

/** What the Receive screen opens with: a blank receipt, or one that is to be corrected. */
export function typedReceiptOf(
  order: PurchaseOrder,
  receipt: ReceiptContent | null,
): z.input<typeof typedReceiptSchema> {
  const { lines = [], note = '', photos = [], signature = null } = receipt ?? {};
  const quantities = order.lines.map(
    ({ number }) => lines.find((line) => line.orderLine === number)?.qty ?? '',
  );

  return { orderId: order.id, quantities, note, photos, signature };
}

export const receiptSchema = receiptContentSchema.extend({
  id: z.uuid(),
  projectId: z.uuid(),
  orderNumber: z.string(),
  /** Counted per order, as receipts reach the server. */
  number: z.int().nullable(),
  lines: z.array(
    z.object({ orderLine: lineNumberSchema, qty: z.string(), name: z.string(), unit: z.string() }),
  ),
  /** It took one of its lines past the ordered quantity. */
  overReceived: z.boolean(),
  /** It reached the server after the office had voided its order. */
  afterVoid: z.boolean(),
  flags: z.array(z.enum(flags)),
  /** Null unless the office has voided it. */
  voidReason: z.string().nullable(),
  receiverName: z.string(),
  receivedAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export function receiptTitle({
  number,
  orderNumber,
}: Pick<Receipt, 'number' | 'orderNumber'>): string {
  return number === null ? `Receipt for ${orderNumber}` : `Receipt ${number} for ${orderNumber}`;
}

/** Each line with the name and unit that the order gives it. One that is not on the order is left out. */
export function namedLines(order: PurchaseOrder, lines: ReceiptLine[]): Receipt['lines'] {
  return lines.flatMap((line) => {
    const ordered = order.lines[line.orderLine - 1];
    return ordered ? [{ ...line, name: ordered.name, unit: ordered.unit }] : [];
  });
}

/** What the receiver's signature covers. Photos can be added after signing. */
export function signedContentOf({
  orderId,
  lines,
  note,
}: Pick<ReceiptContent, 'orderId' | 'lines' | 'note'>) {
  return { orderId, lines: lines.map(({ orderLine, qty }) => ({ orderLine, qty })), note };
}

export function mediaKeysOfReceipt({ photos, signature }: ReceiptContent): string[] {
  return [...mediaKeysOfPhotos(photos), ...(signature ? [signature.id] : [])];
}

const afterVoidBadge: Badge = { label: 'Delivered on a void PO', tone: 'red' };

/** What the office should look into, on a receipt or on the order that it belongs to. */
export function deliveryBadges({
  overReceived,
  afterVoid,
}: Pick<Receipt, 'overReceived' | 'afterVoid'>): Badge[] {
  return [
    ...(overReceived ? [flagBadges.overReceived] : []),
    ...(afterVoid ? [afterVoidBadge] : []),
  ];
}

export function badgesOfReceipt(receipt: Receipt): Badge[] {
  if (receipt.voidReason !== null) return [orderBadges.void];

  return [...deliveryBadges(receipt), ...receipt.flags.map((flag) => flagBadges[flag])];
}
