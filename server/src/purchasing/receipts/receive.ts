import { numbered, summarizeLines } from '@triplicate/domain/purchasing/lines';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import {
  mediaKeysOfReceipt,
  namedLines,
  receiptContentSchema,
  signedContentOf,
  type ReceiptContent,
} from '@triplicate/domain/purchasing/receipt';
import { covers } from '@triplicate/domain/signatures/signature';
import { serverTimeOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { mailOffice } from '../../mail/recipients.ts';
import { checkUploadedBy, linkMedia } from '../../media/links.ts';
import { arrivalFlags } from '../../projects/queries.ts';
import { storeSignatures } from '../../signatures/store.ts';
import type { Push, Receiver } from '../../sync/receiver.ts';
import { checkNotStored, checkSubmitted } from '../arrivals.ts';
import { addOrderHistory } from '../orders/history.ts';
import { getOrder } from '../orders/queries.ts';
import { restateOrder } from '../orders/restate.ts';
import { receiptLines, receiptPhotos, receipts } from '../tables.ts';
import { findReceipts } from './queries.ts';

interface IncomingReceipt extends ReceiptContent {
  id: string;
  projectId: string;
  receivedAt: Date;
}

function readReceipt({ sender }: Push, change: Change): IncomingReceipt {
  const content = receiptContentSchema.parse(change.content);
  if (content.signature && !covers(content.signature, signedContentOf(content))) {
    throw refusal(422, 'This receipt changed after it was signed. Sign it again.');
  }

  return {
    ...content,
    id: change.recordId,
    projectId: change.projectId,
    receivedAt: serverTimeOf(change.updatedAt, sender),
  };
}

async function insertReceipt(
  { viewer }: Push,
  { tx, companyId, stamp }: Write,
  order: PurchaseOrder,
  incoming: IncomingReceipt,
) {
  const { lines, photos, signature, ...receipt } = incoming;

  await tx.insert(receipts).values({
    ...receipt,
    companyId,
    number: (await tx.$count(receipts, eq(receipts.orderId, order.id))) + 1,
    signatureId: signature?.id,
    afterVoid: order.status === 'void',
    flags: await arrivalFlags(tx, order.projectId),
    createdBy: viewer.user.id,
    receiverName: viewer.user.name,
    stamp,
  });
  await tx
    .insert(receiptLines)
    .values(lines.map((line) => ({ ...line, receiptId: receipt.id, orderId: order.id })));
}

async function storeEvidence(push: Push, write: Write, receipt: IncomingReceipt) {
  const { id, projectId, photos, signature } = receipt;
  const record = { kind: 'receipt', recordId: id, projectId } as const;
  const photoRows = numbered(photos).map((photo) => ({
    ...photo,
    receiptId: id,
    takenAt: new Date(photo.takenAt),
  }));

  if (photoRows.length > 0) await write.tx.insert(receiptPhotos).values(photoRows);
  if (signature) await storeSignatures(push, write, [{ ...record, signatures: [signature] }]);
  await linkMedia(write, [{ ...record, draft: false, keys: mediaKeysOfReceipt(receipt) }]);
}

async function storeReceipt(push: Push, write: Write, receipt: IncomingReceipt) {
  const order = await getOrder(write.tx, receipt.orderId, [receipt.projectId]);
  const lines = namedLines(order, receipt.lines);
  if (lines.length < receipt.lines.length) {
    throw refusal(422, `This receipt names a line that is not on ${order.number}.`);
  }

  await insertReceipt(push, write, order, receipt);
  await storeEvidence(push, write, receipt);
  await restateOrder(write, order);

  await addOrderHistory(write, push.viewer, order, {
    action: 'received a delivery on',
    detail: `${summarizeLines(lines)}\n${receipt.note}`.trim(),
  });
  // The goods are on site whatever the office did meanwhile, so the receipt is kept.
  if (order.status === 'void') await mailOffice(write, order, 'voidOrderDelivered');
}

export const receiptReceiver: Receiver = {
  kind: 'receipt',

  async prepare(push, changes) {
    checkSubmitted(changes);
    const incoming = changes.map((change) => readReceipt(push, change));
    await checkUploadedBy(push.services.db, push.viewer, incoming.flatMap(mediaKeysOfReceipt));

    return async (write) => {
      await checkNotStored(push, write, receipts, changes);
      for (const receipt of incoming) await storeReceipt(push, write, receipt);
    };
  },

  copies: (db, viewer, ids) => findReceipts(db, ids, viewer.user.projectIds),
};
