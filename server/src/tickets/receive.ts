import type { Flag } from '@triplicate/domain/history/flags';
import type { Change } from '@triplicate/domain/sync/protocol';
import { ratesDiffer } from '@triplicate/domain/tickets/rates';
import { writeUp, type WrittenTicket } from '@triplicate/domain/tickets/submission';
import { mediaKeysOfTicket } from '@triplicate/domain/tickets/ticket';
import { checkUploadedBy } from '../media/links.ts';
import type { Push } from '../sync/receiver.ts';
import { priceListFor } from './price-list.ts';

export interface IncomingTicket {
  change: Change;
  ticket: WrittenTicket;
  rateFlags: Flag[];
}

/** Parses and checks one project's changes. Their totals come from the rates that the phone showed. */
export async function readTickets(
  { services: { db }, viewer }: Push,
  projectId: string,
  changes: Change[],
): Promise<IncomingTicket[]> {
  const parsed = changes.map((change) => ({
    change,
    ticket: writeUp(change.content, change.intent),
  }));
  const written = parsed.map(({ ticket }) => ticket);

  await checkUploadedBy(db, viewer, written.flatMap(mediaKeysOfTicket));
  const list = await priceListFor(db, { companyId: viewer.company.id, projectId }, written);

  return parsed.map(({ change, ticket }) => ({
    change,
    ticket,
    rateFlags: ratesDiffer(ticket, list) ? ['ratesDiffer'] : [],
  }));
}
