import { companyRowsIn, projectRowsIn, type Feed, type Position } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { toOrders } from './orders/queries.ts';
import { selectReceipts, toReceipts } from './receipts/queries.ts';
import { receiptReceiver } from './receipts/receive.ts';
import { toRequests } from './requests/queries.ts';
import { requestReceiver } from './requests/receive.ts';
import { supplierColumns } from './suppliers.ts';
import { materialRequests, purchaseOrders, receipts, suppliers } from './tables.ts';

/** Pairs each row's position with the record that was made of it. */
function positioned<Made extends Record<string, unknown>>(rows: Position[], records: Made[]) {
  return rows.map(({ id, stamp }, index) => ({ id, stamp, record: records[index] ?? null }));
}

const supplierFeed: Feed = {
  kind: 'supplier',

  read(db, window) {
    const { id, stamp } = suppliers;
    return db
      .select({ id, stamp, record: supplierColumns })
      .from(suppliers)
      .where(companyRowsIn(window, suppliers))
      .orderBy(stamp, id)
      .limit(window.limit);
  },
};

const receiptFeed: Feed = {
  kind: 'receipt',

  async read(db, window) {
    const rows = await selectReceipts(db)
      .where(projectRowsIn(window, receipts))
      .orderBy(receipts.stamp, receipts.id)
      .limit(window.limit);
    return positioned(rows, await toReceipts(db, rows));
  },
};

const orderFeed: Feed = {
  kind: 'purchaseOrder',

  async read(db, window) {
    const rows = await db
      .select()
      .from(purchaseOrders)
      .where(projectRowsIn(window, purchaseOrders))
      .orderBy(purchaseOrders.stamp, purchaseOrders.id)
      .limit(window.limit);
    return positioned(rows, await toOrders(db, rows));
  },
};

const requestFeed: Feed = {
  kind: 'materialRequest',

  async read(db, window) {
    const rows = await db
      .select()
      .from(materialRequests)
      .where(projectRowsIn(window, materialRequests))
      .orderBy(materialRequests.stamp, materialRequests.id)
      .limit(window.limit);
    return positioned(rows, await toRequests(db, rows));
  },
};

/** Receipts come before orders, so a pull that is cut short never shows delivered goods as still to come. */
export const purchasingFeeds: Feed[] = [supplierFeed, receiptFeed, orderFeed, requestFeed];

export const purchasingReceivers: Receiver[] = [requestReceiver, receiptReceiver];
