import type { Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';

export const ticketFeeds: Feed[] = [];
export const ticketReceivers: Receiver[] = [];
