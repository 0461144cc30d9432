import { claimsSchema } from '@triplicate/domain/auth/sign-in';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { jwtDecode } from 'jwt-decode';
import { createApi, type Api } from '@/lib/api';
import type { Device, LocalDatabase } from '@/lib/device';
import { createEvent, type Event } from '@/lib/event';
import { removeAbandonedPictures } from '@/lib/media/storage';
import { releaseAll } from '@/lib/sync/outbox';
import { ensureState } from '@/lib/sync/state';
import { holdToken } from './token';

/** What a screen can watch: a kind of record, or part of the phone's own bookkeeping. */
export type Topic = Kind | 'outbox' | 'state' | 'media';

/** One signed-in user's database, folder and connection on this device. */
export interface Account {
  id: string;
  email: string;
  device: Device;
  db: LocalDatabase;
  api: Api;
  /** Emitted after each local write, with what it touched. */
  changed: Event<Topic[]>;
  /** Emitted before signing out, so that open editors can save. */
  closing: Event<void>;
  /** Emitted with a record's id when the user gives up its refused change, so that its editor can close. */
  discarded: Event<string>;
  isClosed(): boolean;
  renewToken(token: string): Promise<void>;
  /** Takes the token out of the keychain, and gives it so that it can be revoked. */
  forgetToken(): Promise<string>;
  close(): void;
}

export async function openAccount(device: Device, firstToken: string): Promise<Account> {
  const { account: id, email } = claimsSchema.parse(jwtDecode(firstToken));
  const { db, close } = await device.databases.open(id);
  const lifetime = new AbortController();
  const token = holdToken(device.tokenStore, firstToken);

  ensureState(db, device.newId());
  // No editor is open yet, so any draft that says so was left by an app that was killed.
  releaseAll(db);

  const account: Account = {
    id,
    email,
    device,
    db,
    api: createApi(device, { token: token.current, signal: lifetime.signal }),
    changed: createEvent(),
    closing: createEvent(),
    discarded: createEvent(),
    isClosed: () => lifetime.signal.aborted,
    renewToken: token.renew,
    forgetToken: token.forget,
    close() {
      if (lifetime.signal.aborted) return;

      lifetime.abort();
      close();
    },
  };

  removeAbandonedPictures(account);
  return account;
}
