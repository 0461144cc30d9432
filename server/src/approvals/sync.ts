import type { Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';

export const approvalFeeds: Feed[] = [];
export const approvalReceivers: Receiver[] = [];
