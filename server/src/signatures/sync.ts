import type { Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';

export const signatureFeeds: Feed[] = [];
export const signatureReceivers: Receiver[] = [];
