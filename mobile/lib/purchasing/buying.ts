import type { NewOrder } from '@triplicate/domain/purchasing/new-order';
import { purchaseOrderSchema, type PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { supplierSchema, type Supplier } from '@triplicate/domain/purchasing/supplier';
import { eq, sql } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { upsert } from '@/lib/sync/upsert';
import type { Editor } from '@/lib/unfinished/tables';
import { clearUnfinished } from '@/lib/unfinished/work';
import { purchaseOrders, suppliers } from './tables';

export function listActiveSuppliers(db: LocalDatabase): Supplier[] {
  return db
    .select()
    .from(suppliers)
    .where(eq(suppliers.active, true))
    .orderBy(sql`lower(${suppliers.name})`)
    .all();
}

/** Needs a connection. */
export async function addSupplier(
  { api, db, changed }: Account,
  supplier: Supplier,
): Promise<Supplier> {
  const added = await api.post('/api/suppliers', supplier, supplierSchema);

  upsert(db, suppliers, [added]);
  changed.emit(['supplier']);
  return added;
}

/** Needs a connection, since only the server can number it. Sending it again issues nothing more. */
export async function issueOrder(
  { api, db, changed }: Account,
  editor: Editor,
  order: NewOrder,
): Promise<PurchaseOrder> {
  const issued = await api.post('/api/purchase-orders', order, purchaseOrderSchema);

  db.transaction((tx) => {
    // A pull may have brought a newer copy while this answer was on its way.
    tx.insert(purchaseOrders).values(issued).onConflictDoNothing().run();
    clearUnfinished(tx, editor);
  });
  changed.emit(['purchaseOrder']);
  return issued;
}
