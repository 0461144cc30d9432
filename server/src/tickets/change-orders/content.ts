import type { ChangeOrderContent } from '@triplicate/domain/tickets/change-orders/change-order';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import {
  changeOrderLines,
  changeOrderMarkups,
  changeOrderPrices,
  changeOrderTickets,
  type ChangeOrderRow,
} from './tables.ts';

export async function readContent(
  db: Database,
  { id, subject, notes }: ChangeOrderRow,
): Promise<ChangeOrderContent> {
  const tickets = await db
    .select()
    .from(changeOrderTickets)
    .where(eq(changeOrderTickets.changeOrderId, id))
    .orderBy(changeOrderTickets.position);
  const prices = await db
    .select()
    .from(changeOrderPrices)
    .where(eq(changeOrderPrices.changeOrderId, id));
  const lines = await db
    .select()
    .from(changeOrderLines)
    .where(eq(changeOrderLines.changeOrderId, id))
    .orderBy(changeOrderLines.position);
  const markups = await db
    .select()
    .from(changeOrderMarkups)
    .where(eq(changeOrderMarkups.changeOrderId, id))
    .orderBy(changeOrderMarkups.position);

  function pricesOf(ticketId: string) {
    const own = prices.filter((price) => price.ticketId === ticketId);
    return Object.fromEntries(own.map(({ lineKey, unitPrice }) => [lineKey, unitPrice]));
  }

  return {
    subject,
    notes,
    tickets: tickets.map(({ ticketId }) => ({ ticketId, prices: pricesOf(ticketId) })),
    lines: lines.map(({ changeOrderId, position, ...line }) => line),
    markups: markups.map(({ changeOrderId, position, ...markup }) => markup),
  };
}

export async function replaceContent(
  tx: Database,
  changeOrderId: string,
  { tickets, lines, markups }: ChangeOrderContent,
) {
  const inOrder = <Row>(rows: Row[]) =>
    rows.map((row, position) => ({ ...row, changeOrderId, position }));
  const pricesByTicket = tickets.map(({ ticketId, prices }) =>
    Object.entries(prices).flatMap(([lineKey, unitPrice]) =>
      unitPrice === null ? [] : { changeOrderId, ticketId, lineKey, unitPrice },
    ),
  );

  for (const table of [changeOrderTickets, changeOrderLines, changeOrderMarkups]) {
    await tx.delete(table).where(eq(table.changeOrderId, changeOrderId));
  }

  await tx
    .insert(changeOrderTickets)
    .values(inOrder(tickets.map(({ ticketId }) => ({ ticketId }))));
  // A ticket at a time, since all at once could pass PostgreSQL's 65,535 parameters.
  for (const prices of pricesByTicket) {
    if (prices.length > 0) await tx.insert(changeOrderPrices).values(prices);
  }
  if (lines.length > 0) await tx.insert(changeOrderLines).values(inOrder(lines));
  if (markups.length > 0) await tx.insert(changeOrderMarkups).values(inOrder(markups));
}
