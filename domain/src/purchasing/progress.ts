import Big from 'big.js';
import type { Badge } from '../look/tokens.ts';
import type { CalendarDate } from '../values/dates.ts';
import { formatQuantity, type Decimal } from '../values/decimal.ts';
import {
  isLate,
  lateBadge,
  orderBadges,
  type OrderLine,
  type OrderStatus,
  type PurchaseOrder,
} from './order.ts';
import { deliveryBadges, type Receipt, type ReceiptLine } from './receipt.ts';
import { subtotalOf } from './totals.ts';

export interface LineProgress extends OrderLine {
  received: Decimal;
  /** Null once the line is met. */
  toCome: Decimal | null;
  /** Null unless more came than was ordered. */
  surplus: Decimal | null;
}

/** An order as its receipts leave it. */
export interface OrderProgress extends PurchaseOrder {
  lines: LineProgress[];
  overReceived: boolean;
  afterVoid: boolean;
}

type Counted = Pick<Receipt, 'voidReason' | 'afterVoid'> & { lines: ReceiptLine[] };

function excessOf(quantity: Big, limit: Big | Decimal): Decimal | null {
  return quantity.gt(limit) ? quantity.minus(limit).toFixed() : null;
}

function statusOf(lines: LineProgress[], receiptCount: number): OrderStatus {
  if (receiptCount === 0) return 'pending';

  return lines.some((line) => line.toCome !== null) ? 'partial' : 'received';
}

/** Judged line by line, so a surplus on one never hides a shortage on another. Void receipts don't count. */
export function progressOf(order: PurchaseOrder, receipts: Counted[]): OrderProgress {
  const standing = receipts.filter((receipt) => receipt.voidReason === null);

  const totals = new Map<number, Big>();
  for (const { orderLine, qty } of standing.flatMap((receipt) => receipt.lines)) {
    totals.set(orderLine, Big(qty).plus(totals.get(orderLine) ?? 0));
  }

  const lines = order.lines.map((line) => {
    const received = totals.get(line.number) ?? Big(0);
    return {
      ...line,
      received: received.toFixed(),
      toCome: excessOf(Big(line.qty), received),
      surplus: excessOf(received, line.qty),
    };
  });

  return {
    ...order,
    lines,
    status: order.status === 'void' ? 'void' : statusOf(lines, standing.length),
    overReceived: lines.some((line) => line.surplus !== null),
    afterVoid: standing.some((receipt) => receipt.afterVoid),
  };
}

/** How far past its ordered quantity this much more would take a line. Null if it wouldn't. */
export function surplusAfter(line: LineProgress, qty: Decimal): Decimal | null {
  return Big(qty).gt(0) ? excessOf(Big(line.received).plus(qty), line.qty) : null;
}

/** The lines that a new receipt would over-receive, each with its surplus as the quantity. */
export function surplusesAfter(order: OrderProgress, arriving: ReceiptLine[]): OrderLine[] {
  return arriving.flatMap(({ orderLine, qty }) => {
    const line = order.lines[orderLine - 1];
    const surplus = line && surplusAfter(line, qty);
    return surplus ? [{ ...line, qty: surplus }] : [];
  });
}

/** Of an order's receipts in the order of their arrival, those that took a line past its quantity. */
export function overReceiving<Counts extends Counted>(
  order: PurchaseOrder,
  receipts: Counts[],
): Counts[] {
  const left = new Map(order.lines.map((line) => [line.number, Big(line.qty)]));
  const leftOn = (orderLine: number) => left.get(orderLine) ?? Big(0);
  const over = [];

  for (const receipt of receipts.filter(({ voidReason }) => voidReason === null)) {
    for (const { orderLine, qty } of receipt.lines) {
      left.set(orderLine, leftOn(orderLine).minus(qty));
    }
    if (receipt.lines.some(({ orderLine }) => leftOn(orderLine).lt(0))) over.push(receipt);
  }
  return over;
}

/** The short lines, each with its shortage as the quantity. Nothing is to come on a void order. */
export function stillToCome({ status, lines }: OrderProgress): OrderLine[] {
  if (status === 'void') return [];

  return lines.flatMap((line) => (line.toCome === null ? [] : [{ ...line, qty: line.toCome }]));
}

/** All that arrived, surplus included, at the order's prices and before tax and freight. */
export function receivedCostOf({ lines }: OrderProgress): Decimal {
  return subtotalOf(lines.map((line) => ({ ...line, qty: line.received })));
}

export function lineBadge({ toCome, surplus, unit }: LineProgress): Badge {
  if (toCome !== null) return { label: `${formatQuantity(toCome, unit)} to come`, tone: 'orange' };
  if (surplus !== null) return { label: `${formatQuantity(surplus, unit)} over`, tone: 'orange' };

  return orderBadges.received;
}

/** An order's status, and after it whatever needs attention. */
export function badgesOfOrder(
  order: Pick<OrderProgress, 'status' | 'neededBy' | 'overReceived' | 'afterVoid'>,
  today: CalendarDate,
): Badge[] {
  return [
    orderBadges[order.status],
    ...(isLate(order, today) ? [lateBadge] : []),
    ...deliveryBadges(order),
  ];
}
