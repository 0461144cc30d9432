import * as z from 'zod';
import type { Badge } from '../look/tokens.ts';
import { emailSchema, reasonSchema, shortText } from '../values/text.ts';

export const LINK_DAYS = 7;
export const SIGN_FIRST = 'Sign in the box first';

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

export const newLinkSchema = z.object({ recipient: emailSchema });

const ownName = shortText.min(1, 'Enter your name');

/** `ink` is a picture of the signature. */
export const signingSchema = z.object({ name: ownName, ink: z.base64().min(1, SIGN_FIRST) });
export type SigningAnswer = z.infer<typeof signingSchema>;

export const decliningSchema = z.object({ name: ownName, reason: reasonSchema });
export type DecliningAnswer = z.infer<typeof decliningSchema>;
