import { signedInSchema, type SignIn } from '@triplicate/domain/auth/sign-in';
import * as z from 'zod';
import { createApi, Refused, Unreachable } from '@/lib/api';
import type { Device } from '@/lib/device';
import { countRescued } from '@/lib/media/photos';
import { countUnsent } from '@/lib/sync/unsent';
import { countUnfinished } from '@/lib/unfinished/work';
import { openAccount, type Account } from './account';

export async function requestCode(device: Device, email: string): Promise<void> {
  await createApi(device).post('/auth/code', { email }, z.object({ sent: z.literal(true) }));
}

export async function signIn(device: Device, credentials: SignIn): Promise<Account> {
  const { token } = await createApi(device).post('/auth/verify', credentials, signedInSchema);
  await device.tokenStore.write(token);

  return openAccount(device, token);
}

/** Opens the account that was signed in last. It needs no connection, and no unexpired token. */
export async function resume(device: Device): Promise<Account | null> {
  const token = await device.tokenStore.read();
  return token ? openAccount(device, token) : null;
}

/** Offline, or with a token that has already ended, there is nothing more that the phone can do. */
async function revoke(device: Device, token: string): Promise<void> {
  const api = createApi(device, { token: () => token, signal: new AbortController().signal });

  await api.post('/auth/sign-out', {}, z.object({})).catch((error: unknown) => {
    if (!(error instanceof Unreachable || error instanceof Refused)) device.reportError(error);
  });
}

/** How many pieces of work have no copy anywhere else. */
export function countOnlyOnDevice({ db }: Account): number {
  return countUnsent(db).total + countUnfinished(db) + countRescued(db);
}

/** Unsent work stays on the device for this user's next sign-in. Otherwise nothing does. */
export async function signOut(account: Account): Promise<void> {
  const { device } = account;
  const token = await account.forgetToken();
  void revoke(device, token);

  account.closing.emit();
  const hasUnsentWork = countOnlyOnDevice(account) > 0;
  account.close();

  if (!hasUnsentWork) {
    device.databases.remove(account.id);
    device.files.removeFolder(account.id);
  }
}
