import type { Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';

export const timecardFeeds: Feed[] = [];
export const timecardReceivers: Receiver[] = [];
