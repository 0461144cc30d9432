import type { SignIn } from '@triplicate/domain/auth/sign-in';
import { countOf } from '@triplicate/domain/values/text';
import { useCallback, useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useDevice } from '@/context/DeviceContext';
import { countOnlyOnDevice, requestCode, resume, signIn, signOut } from '@/lib/auth/sign-in';
import { confirm } from '@/store/dialogStore';
import { setSession, useSessionStore } from '@/store/sessionStore';
import { useAppState } from './useAppState';
import { useShowFailure } from './useShowFailure';

/** Opens the last sign-in at start. If that fails, nobody is signed out: it is tried again. */
export function useResumedSession() {
  const device = useDevice();
  const session = useSessionStore();

  const open = useCallback(async () => {
    // After a crash's "Try again" it is still open, and a database opened twice can't be removed.
    if (useSessionStore.getState().status === 'signedIn') return;

    setSession({ status: 'opening' });
    try {
      const account = await resume(device);
      setSession(account ? { status: 'signedIn', account } : { status: 'signedOut' });
    } catch (error) {
      device.reportError(error);
      setSession({ status: 'unreadable' });
    }
  }, [device]);

  useEffect(() => void open(), [open]);
  useAppState('foreground', () => {
    if (session.status === 'unreadable') void open();
  });

  return { session, tryAgain: open };
}

export function useSignIn() {
  const device = useDevice();

  return {
    requestCode: (email: string) => requestCode(device, email),
    async signIn(credentials: SignIn) {
      setSession({ status: 'signedIn', account: await signIn(device, credentials) });
    },
  };
}

export function useSignOut() {
  const account = useAccount();
  const showFailure = useShowFailure();

  function unsentWarning(): string | null {
    const total = countOnlyOnDevice(account);
    if (total === 0) return null;

    return `You have ${countOf(total, 'unsynced item')}. Unsynced work stays on this device, and is sent when you sign in here again as ${account.email}.`;
  }

  async function leave() {
    await signOut(account).catch((error: unknown) =>
      showFailure('Couldn’t finish signing out', error),
    );
    if (account.isClosed()) setSession({ status: 'signedOut' });
  }

  return {
    async byChoice() {
      const confirmed = await confirm({
        icon: 'log-out-outline',
        title: 'Sign out?',
        message:
          unsentWarning() ?? 'Everything is synced. Your records will be removed from this device.',
        confirmLabel: 'Sign out',
        danger: true,
      });
      if (confirmed) await leave();
    },

    async becauseItEnded() {
      await confirm({
        icon: 'key-outline',
        title: 'Your sign-in has ended',
        message: unsentWarning() ?? 'Sign in again to carry on.',
        confirmLabel: 'Sign in again',
        cancelLabel: null,
      });
      await leave();
    },
  };
}
