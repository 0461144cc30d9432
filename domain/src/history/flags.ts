import type { Badge } from '../look/tokens.ts';

/** What one phone couldn't know. The server accepts the record, and flags it for the office. */
export const flags = ['projectClosed', 'over24Hours', 'ratesDiffer', 'overReceived'] as const;
export type Flag = (typeof flags)[number];

export const flagBadges: Record<Flag, Badge> = {
  projectClosed: { label: 'Arrived after the project closed', tone: 'orange' },
  over24Hours: { label: 'Over 24 hours in a day', tone: 'red' },
  ratesDiffer: { label: 'Rates differ from the list', tone: 'orange' },
  overReceived: { label: 'Over-received', tone: 'orange' },
};
