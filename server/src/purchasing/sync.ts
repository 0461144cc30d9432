import type { Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';

export const purchasingFeeds: Feed[] = [];
export const purchasingReceivers: Receiver[] = [];
