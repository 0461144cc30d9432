import type { Viewer } from '@triplicate/domain/auth/access';
import { numbered } from '@triplicate/domain/purchasing/lines';
import { hasSameTerms, type NewOrder } from '@triplicate/domain/purchasing/new-order';
import { orderNumberOf, type PurchaseOrder } from '@triplicate/domain/purchasing/order';
import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { orderTotals } from '@triplicate/domain/purchasing/totals';
import { searchable } from '@triplicate/domain/values/search';
import { eq } from 'drizzle-orm';
import { checkOnProject } from '../../auth/guards.ts';
import { takeNumbers, type Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { getProject } from '../../projects/queries.ts';
import { checkIdsAreFree } from '../../sync/record-ids.ts';
import { checkMaterials } from '../materials.ts';
import { claimRequestLines } from '../requests/claims.ts';
import { getSupplier } from '../suppliers.ts';
import { orderLines, purchaseOrders } from '../tables.ts';
import { queueOrderMail } from './email.ts';
import { addOrderHistory } from './history.ts';
import { getOrder } from './queries.ts';

/** A second try, after a lost reply or a double tap, gets the order that the first one made. */
async function issuedEarlier(
  { tx }: Write,
  { user }: Viewer,
  sent: NewOrder,
): Promise<PurchaseOrder | null> {
  if ((await tx.$count(purchaseOrders, eq(purchaseOrders.id, sent.id))) === 0) return null;

  const order = await getOrder(tx, sent.id, user.projectIds);
  if (hasSameTerms(order, sent)) return order;

  throw refusal(
    409,
    `This was already issued as ${order.number}, without your latest changes. To change it, void it and start a new PO.`,
  );
}

async function insertOrder(write: Write, { user }: Viewer, sent: NewOrder, supplier: Supplier) {
  const { tx, companyId, stamp, now } = write;
  const { lines, emailSupplier, ...terms } = sent;
  const number = orderNumberOf(await takeNumbers(write, 'purchase orders'));

  await tx.insert(purchaseOrders).values({
    ...terms,
    ...orderTotals(sent),
    companyId,
    number,
    supplierName: supplier.name,
    supplierContact: supplier.contact,
    search: searchable(number, supplier.name, ...lines.flatMap((line) => [line.name, line.code])),
    issuedBy: user.id,
    buyerName: user.name,
    buyerEmail: user.email,
    issuedAt: now,
    stamp,
  });
  await tx
    .insert(orderLines)
    .values(numbered(lines).map((line) => ({ ...line, orderId: sent.id })));

  return getOrder(tx, sent.id);
}

export async function issueOrder(
  write: Write,
  viewer: Viewer,
  sent: NewOrder,
): Promise<PurchaseOrder> {
  checkOnProject(viewer, sent.projectId);

  const earlier = await issuedEarlier(write, viewer, sent);
  if (earlier) return earlier;
  await checkIdsAreFree(write.tx, [{ kind: 'purchaseOrder', recordId: sent.id }]);

  const project = await getProject(write.tx, sent.projectId);
  const supplier = await getSupplier(write, sent.supplierId);
  if (project.status === 'closed') {
    throw refusal(409, 'This project is closed. Reopen it to order for it.');
  }
  if (!supplier.active) {
    throw refusal(409, `${supplier.name} is no longer in use. Pick another supplier.`);
  }
  await checkMaterials(write.tx, write.companyId, sent);

  const order = await insertOrder(write, viewer, sent, supplier);
  await claimRequestLines(write, viewer, order);

  const emailing = sent.emailSupplier && supplier.email !== '';
  if (emailing) await queueOrderMail(write, order, supplier.email);
  await addOrderHistory(write, viewer, order, {
    action: 'issued',
    detail: emailing ? `${supplier.name}, by email to ${supplier.email}` : supplier.name,
  });

  return order;
}
