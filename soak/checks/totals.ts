import assert from 'node:assert/strict';
import { purchaseOrderSchema } from '@triplicate/domain/purchasing/order';
import { receiptSchema } from '@triplicate/domain/purchasing/receipt';
import { materialRequestSchema } from '@triplicate/domain/purchasing/request';
import { ticketSchema } from '@triplicate/domain/tickets/ticket';
import { timecardSchema, type Timecard } from '@triplicate/domain/timecards/timecard';
import { holdersOf } from '@triplicate/server/tickets/change-orders/queries';
import { timecards } from '@triplicate/server/timecards/tables';
import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type { Client } from '../../dev/fixtures/client.ts';
import type { World } from '../world.ts';

// The sums here are written out again on purpose: the rules in `domain` are what is being checked.

/** An admin's first pull. */
export type OfficeView = Awaited<ReturnType<Client['pull']>>;

const sumOf = (numbers: (Big | string)[]) =>
  numbers.reduce<Big>((sum, one) => sum.plus(one), Big(0));
const amountOf = (quantity: string, price: string | null) =>
  Big(quantity)
    .times(price ?? 0)
    .round(2);

function checkEqual(what: string, stored: unknown, afresh: unknown): void {
  assert(stored === afresh, `${what} is ${stored}, but works out to ${afresh}`);
}

async function checkTickets({ services }: World, { recordsOf }: OfficeView): Promise<void> {
  const tickets = ticketSchema.array().parse(recordsOf('ticket').filter(Boolean));
  const holders = await holdersOf(
    services.db,
    tickets.map(({ id }) => id),
  );

  for (const { id, labour, materials, costTotal, status } of tickets) {
    const total = sumOf([
      ...labour.map((line) => amountOf(line.regHours, line.regularRate)),
      ...labour.map((line) => amountOf(line.otHours, line.overtimeRate)),
      ...materials.map((line) => amountOf(line.quantity, line.unitPrice)),
    ]);
    const inChangeOrder = holders.some(({ ticketId }) => ticketId === id);

    checkEqual('A ticket’s total', costTotal, total.toFixed(2));
    checkEqual('Whether a ticket is priced', status === 'priced', inChangeOrder);
  }
}

function hoursOn({ crew }: Timecard): Big {
  return sumOf(crew.flatMap(({ lines }) => lines.flatMap((line) => [line.regHours, line.otHours])));
}

/** Every card is for the same employee and day. */
async function checkTimecards(
  { services, company }: World,
  { recordsOf }: OfficeView,
): Promise<void> {
  const cards = timecardSchema.array().parse(recordsOf('timecard'));
  const counted = cards.filter(({ status }) => status !== 'void');
  const dayIsLong = sumOf(counted.map(hoursOn)).gt(24);
  const rows = await services.db
    .select()
    .from(timecards)
    .where(eq(timecards.companyId, company.id));

  for (const card of counted) {
    const stored = rows
      .filter(({ id }) => id === card.id)
      .flatMap((row) => [row.regHours, row.otHours]);

    checkEqual('A timecard’s total', sumOf(stored).toFixed(), hoursOn(card).toFixed());
    checkEqual('A timecard’s 24-hour flag', card.flags.includes('over24Hours'), dayIsLong);
  }
}

function checkOrders({ recordsOf }: OfficeView): void {
  const orders = purchaseOrderSchema.array().parse(recordsOf('purchaseOrder'));
  const receipts = receiptSchema.array().parse(recordsOf('receipt'));

  for (const order of orders.filter(({ status }) => status !== 'void')) {
    const standing = receipts.filter((one) => one.orderId === order.id && one.voidReason === null);
    const delivered = standing.flatMap(({ lines }) => lines);
    const balances = order.lines.map(({ number, qty }) =>
      sumOf(delivered.filter((line) => line.orderLine === number).map((line) => line.qty)).minus(
        qty,
      ),
    );

    const onceStarted = balances.some((balance) => balance.lt(0)) ? 'partial' : 'received';
    checkEqual(order.number, order.status, standing.length === 0 ? 'pending' : onceStarted);
    checkEqual(
      `Whether ${order.number} is over-received`,
      standing.some((receipt) => receipt.overReceived),
      balances.some((balance) => balance.gt(0)),
    );
  }
}

function checkRequests({ recordsOf }: OfficeView): void {
  const orders = purchaseOrderSchema.array().parse(recordsOf('purchaseOrder'));
  const requests = materialRequestSchema.array().parse(recordsOf('materialRequest'));

  for (const { id, lines, status } of requests.filter((one) => one.status !== 'cancelled')) {
    const standing = orders.filter((order) => order.requestId === id && order.status !== 'void');
    const orderedCount = standing.flatMap((order) => order.lines).length;

    checkEqual('A request', status, orderedCount === lines.length ? 'ordered' : 'submitted');
  }
}

/** Totals and statuses equal those worked out afresh from the records' lines. */
export async function checkTotals(world: World, office: OfficeView): Promise<void> {
  await checkTickets(world, office);
  await checkTimecards(world, office);
  checkOrders(office);
  checkRequests(office);
}
