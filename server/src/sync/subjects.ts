import { approvalFeeds, approvalReceivers } from '../approvals/sync.ts';
import { personFeed } from '../company/sync.ts';
import { formFeed, formReceiver } from '../forms/sync.ts';
import { historyFeed } from '../history/sync.ts';
import { listFeeds } from '../lists/sync.ts';
import { projectFeed } from '../projects/sync.ts';
import { purchasingFeeds, purchasingReceivers } from '../purchasing/sync.ts';
import { signatureFeeds, signatureReceivers } from '../signatures/sync.ts';
import { templateFeed } from '../templates/sync.ts';
import { ticketFeeds, ticketReceivers } from '../tickets/sync.ts';
import { timecardFeeds, timecardReceivers } from '../timecards/sync.ts';
import type { Feed } from './feed.ts';
import type { Receiver } from './receiver.ts';

/** In the order of a pull: what a phone needs to start work comes before old records. */
export const feeds: Feed[] = [
  personFeed,
  projectFeed,
  templateFeed,
  ...listFeeds,
  ...approvalFeeds,
  ...purchasingFeeds,
  ...timecardFeeds,
  ...ticketFeeds,
  formFeed,
  ...signatureFeeds,
  historyFeed,
];

/** In the order of storing: a record comes before what refers to it. */
export const receivers: Receiver[] = [
  formReceiver,
  ...approvalReceivers,
  ...timecardReceivers,
  ...ticketReceivers,
  ...purchasingReceivers,
  ...signatureReceivers,
];
