import type { Photo } from '@triplicate/domain/media/photo';
import type { Receipt } from '@triplicate/domain/purchasing/receipt';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import { signaturesById } from '../../signatures/queries.ts';
import { orderLines, purchaseOrders, receiptLines, receiptPhotos, receipts } from '../tables.ts';

export function selectReceipts(db: Database) {
  return db
    .select({ ...getTableColumns(receipts), orderNumber: purchaseOrders.number })
    .from(receipts)
    .innerJoin(purchaseOrders, eq(purchaseOrders.id, receipts.orderId));
}

async function linesByReceipt(db: Database, ids: string[]) {
  const { receiptId, orderId, orderLine, qty } = receiptLines;

  const rows = await db
    .select({ receiptId, line: { orderLine, qty, name: orderLines.name, unit: orderLines.unit } })
    .from(receiptLines)
    .innerJoin(orderLines, and(eq(orderLines.orderId, orderId), eq(orderLines.number, orderLine)))
    .where(inArray(receiptId, ids))
    .orderBy(orderLine);
  return Map.groupBy(rows, (row) => row.receiptId);
}

async function photosByReceipt(db: Database, ids: string[]) {
  const rows = await db
    .select()
    .from(receiptPhotos)
    .where(inArray(receiptPhotos.receiptId, ids))
    .orderBy(receiptPhotos.number);
  return Map.groupBy(rows, (row) => row.receiptId);
}

function toPhoto({ id, takenAt, caption, markupId }: typeof receiptPhotos.$inferSelect): Photo {
  return {
    id,
    takenAt: takenAt.toISOString(),
    caption: caption ?? undefined,
    markupId: markupId ?? undefined,
  };
}

/** Each row with its lines, photos and signature. */
export async function toReceipts(
  db: Database,
  rows: Awaited<ReturnType<typeof selectReceipts>>,
): Promise<Receipt[]> {
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const lines = await linesByReceipt(db, ids);
  const photos = await photosByReceipt(db, ids);
  const signatures = await signaturesById(db, ids);

  return rows.map(({ companyId, createdBy, signatureId, stamp, ...receipt }) => ({
    ...receipt,
    receivedAt: receipt.receivedAt.toISOString(),
    lines: (lines.get(receipt.id) ?? []).map(({ line }) => line),
    photos: (photos.get(receipt.id) ?? []).map(toPhoto),
    signature: signatureId === null ? null : (signatures.get(signatureId) ?? null),
  }));
}

/** Void ones too, in the order of their arrival. */
export async function receiptsOf(db: Database, orderId: string): Promise<Receipt[]> {
  return toReceipts(
    db,
    await selectReceipts(db).where(eq(receipts.orderId, orderId)).orderBy(receipts.number),
  );
}

/** Those of the receipts that are on one of these projects. */
export async function findReceipts(
  db: Database,
  ids: string[],
  projectIds: string[],
): Promise<Receipt[]> {
  const wanted = and(inArray(receipts.id, ids), inArray(receipts.projectId, projectIds));
  return toReceipts(db, await selectReceipts(db).where(wanted));
}
