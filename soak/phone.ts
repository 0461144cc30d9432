import path from 'node:path';
import { inspect } from 'node:util';
import { sql } from 'drizzle-orm';
import { nodePhone } from '@/dev/node/device';
import { openAccount } from '@/lib/auth/account';
import { resume, signOut } from '@/lib/auth/sign-in';
import { syncOnce, type Outcome } from '@/lib/sync/run';
import type { Member, TestCompany } from '../dev/fixtures/company.ts';
import { networkFaults, noAnswer, type Network } from './network.ts';

const MIGRATIONS = path.join(import.meta.dirname, '../mobile/migrations');
const KILLED = 'The app was killed';

/** Each comes after other writes that must not outlive a kill without it. */
const CLOSING_WRITES = [
  'insert on outbox',
  'delete on outbox',
  'update of since on syncState',
  'update on media',
];

export const faults = [
  ...networkFaults,
  'killedBeforeSending',
  'killedBeforeReply',
  'killedWhileStoring',
] as const;

/** What happens to each request of a sync, in turn. Null lets one through. */
export type Fates = ((typeof faults)[number] | null)[];

/** The app's own storage and sync code on SQLite, with faults between it and the server. */
export async function startPhone(
  url: string,
  network: Network,
  company: TestCompany,
  owner: Member,
) {
  const { device, setOnline, reportedErrors } = nodePhone({
    apiUrl: url,
    reachServer,
    migrationsFolder: MIGRATIONS,
  });
  const users = new Set([owner]);
  let user = owner;
  let account = await open((await company.signIn(owner)).token);
  let fates: Fates = [];
  let dying = false;
  let lastSync = Promise.resolve<Outcome>('done');

  async function open(token: string) {
    await device.tokenStore.write(token);
    return openAccount(device, token);
  }

  async function restart(): Promise<void> {
    account.close();
    const resumed = await resume(device);
    if (!resumed) throw new Error(`A restart signed ${user.name} out`);

    account = resumed;
    dying = false;
  }

  async function signInAs(next: Member): Promise<void> {
    const { token } = await company.signIn(next);
    await signOut(account);

    account = await open(token);
    user = next;
    users.add(next);
  }

  function dieInNextWrite(): void {
    dying = true;
    CLOSING_WRITES.forEach((write, index) => {
      const trigger = `kill${index} before ${write} begin select raise(fail, '${KILLED}'); end`;
      account.db.run(sql.raw(`create temp trigger if not exists ${trigger}`));
    });
  }

  /** Runs something that a kill may cut short, and then starts the app again. */
  async function survive<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await work();
    } catch (error) {
      if (!inspect(error).includes(KILLED)) throw error;
      return undefined;
    } finally {
      if (dying) await restart();
    }
  }

  async function reachServer(address: string, request: RequestInit): Promise<Response> {
    const send = () => network.deliver(address, request);
    const fate = address.endsWith('/auth/sign-out') ? null : fates.shift();
    if (!fate) return send();

    if (fate === 'killedBeforeSending') return restart().then(noAnswer);
    if (fate === 'killedBeforeReply') return send().then(restart).then(noAnswer);
    if (fate === 'killedWhileStoring') return send().finally(dieInNextWrite);
    return network.faults[fate](send);
  }

  async function syncWith(planned: Fates): Promise<Outcome> {
    fates = [...planned];
    const outcome = await survive(() => syncOnce(account));
    fates = [];

    if (outcome === 'signedOut') await signInAs(user);
    return outcome ?? 'failed';
  }

  return {
    device,
    setOnline,
    reportedErrors,
    /** Everyone who has signed in on it. */
    users,
    user: () => user,
    account: () => account,
    restart,
    signInAs,
    dieInNextWrite,
    survive,
    /** One at a time, as the app's scheduler runs them. */
    sync(planned: Fates = []): Promise<Outcome> {
      lastSync = lastSync.then(() => syncWith(planned));
      return lastSync;
    },
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
