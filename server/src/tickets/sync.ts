import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { findTickets, ticketsVisibleTo, toTickets } from './queries.ts';
import { readTickets, type IncomingTicket } from './receive.ts';
import { storeTickets } from './store.ts';
import { tickets } from './tables.ts';

/** Unlike other drafts, open tickets reach everyone on the project. */
const ticketFeed: Feed = {
  kind: 'ticket',
  hasLargeRows: true,
  async read(db, window) {
    const rows = await db
      .select()
      .from(tickets)
      .where(projectRowsIn(window, tickets))
      .orderBy(tickets.stamp, tickets.id)
      .limit(window.limit);
    const records = await toTickets(db, rows);

    return rows.map(({ id, stamp, deleted }, index) => ({
      id,
      stamp,
      record: deleted ? null : (records[index] ?? null),
    }));
  },
};

const ticketReceiver: Receiver = {
  kind: 'ticket',
  async prepare(push, changes) {
    const incoming = new Map<string, IncomingTicket[]>();
    for (const [projectId, ofProject] of Map.groupBy(changes, (change) => change.projectId)) {
      incoming.set(projectId, await readTickets(push, projectId, ofProject));
    }

    return async (write) => {
      for (const [projectId, ofProject] of incoming) {
        await storeTickets(push, write, projectId, ofProject);
      }
    };
  },
  copies: (db, viewer, ids) => findTickets(db, ids, ticketsVisibleTo(viewer)),
};

/** Change order requests have no feed: they never leave the office. */
export const ticketFeeds: Feed[] = [ticketFeed];
export const ticketReceivers: Receiver[] = [ticketReceiver];
