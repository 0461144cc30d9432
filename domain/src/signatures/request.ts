import type { Badge } from '../look/tokens.ts';

export const LINK_DAYS = 7;

/** What a client is told when part of their answer is left empty. */
export const whenEmpty = {
  name: 'Enter your name',
  ink: 'Sign in the box first',
  reason: 'Give a reason',
};

export const requestStatuses = ['open', 'signed', 'declined', 'withdrawn'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export type LinkState = RequestStatus | 'expired';

/** `expiresAt` is null until the email with the link has been written. */
export function linkStateOf(status: RequestStatus, expiresAt: Date | null, now: Date): LinkState {
  return status === 'open' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

export const linkBadges: Record<LinkState, Badge> = {
  open: { label: 'Waiting for signature', tone: 'orange' },
  expired: { label: 'Link expired', tone: 'red' },
  signed: { label: 'Signed', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  withdrawn: { label: 'Link withdrawn', tone: 'grey' },
};
