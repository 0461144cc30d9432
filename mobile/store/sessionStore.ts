import { create } from 'zustand';
import type { Account } from '@/lib/auth/account';

type Session =
  | { status: 'opening' }
  /** The token or the database can't be read just now, as when the phone is locked. */
  | { status: 'unreadable' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account };

export const useSessionStore = create<Session>(() => ({ status: 'opening' }));

export function setSession(session: Session): void {
  useSessionStore.setState(session, true);
}
