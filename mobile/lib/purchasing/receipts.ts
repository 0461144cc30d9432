import { surplusesAfter, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import {
  mediaKeysOfReceipt,
  namedLines,
  receiptContentSchema,
  receiptTitle,
  type Receipt,
  type ReceiptContent,
} from '@triplicate/domain/purchasing/receipt';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { upsert } from '@/lib/sync/upsert';
import type { Editor } from '@/lib/unfinished/tables';
import { clearUnfinished } from '@/lib/unfinished/work';
import { checkCorrectable } from './corrections';
import { receipts } from './tables';

/** Sent or not, a receipt is one row here, which is why none is ever counted twice. */
export function receiptsOf(db: LocalDatabase, orderId: string) {
  return db
    .select({ ...getTableColumns(receipts), syncState: syncStateColumn })
    .from(receipts)
    .leftJoin(outbox, eq(outbox.recordId, receipts.id))
    .where(eq(receipts.orderId, orderId))
    .orderBy(desc(receipts.receivedAt))
    .all();
}

export function findReceipt(db: LocalDatabase, id: string): Receipt | null {
  return db.select().from(receipts).where(eq(receipts.id, id)).get() ?? null;
}

/** `order` is as its other receipts leave it. */
export function submitReceipt(
  account: Account,
  editor: Editor & { kind: 'receipt' },
  order: OrderProgress,
  typed: ReceiptContent,
): Receipt {
  const { db, device } = account;
  const { kind, projectId, receiptId: recordId = device.newId() } = editor;
  const content = receiptContentSchema.parse(typed);
  checkCorrectable(db, findReceipt(db, recordId));

  const receipt: Receipt = {
    ...content,
    id: recordId,
    projectId,
    orderNumber: order.number,
    number: null,
    lines: namedLines(order, content.lines),
    overReceived: surplusesAfter(order, content.lines).length > 0,
    afterVoid: order.status === 'void',
    flags: [],
    voidReason: null,
    receiverName: readViewer(db).user.name,
    receivedAt: device.now().toISOString(),
  };

  const change = {
    kind,
    recordId,
    projectId,
    title: receiptTitle(receipt),
    content,
    mediaKeys: mediaKeysOfReceipt(content),
  };
  recordChange(account, { ...change, intent: 'submit' }, (tx) => {
    upsert(tx, receipts, [receipt]);
    clearUnfinished(tx, editor);
  });
  return receipt;
}
