import { SESSION_DAYS, startSession } from '@triplicate/server/auth/sessions';
import { eq } from 'drizzle-orm';
import { freeSpace } from '@/lib/media/storage';
import { retry } from '@/lib/sync/outbox';
import { discard } from '@/lib/sync/settle';
import { outbox } from '@/lib/sync/tables';
import { listUnsent } from '@/lib/sync/unsent';
import type { Turn } from '../world.ts';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const YEAR = 365 * DAY;

export async function killApp({ phone }: Turn) {
  await phone.restart();
}

export async function jumpClock({ phone, dice }: Turn) {
  const offset = dice.pick([0, HOUR, -HOUR, YEAR, -YEAR]);
  phone.device.now = () => new Date(Date.now() + offset);
}

export async function switchSignal({ phone, dice }: Turn) {
  phone.setOnline(dice.oneIn(2));
}

/** Leaves the phone with a token that has expired, or with one that is due for renewal. */
export async function ageToken({ world, phone, dice }: Turn) {
  const issuedAt = new Date(Date.now() - dice.pick([SESSION_DAYS + 1, SESSION_DAYS - 1]) * DAY);
  const account = phone.account();

  const token = await startSession({ ...world.services, now: () => issuedAt }, account.email);
  if (!account.isClosed()) await account.renewToken(token);
}

export async function handOver({ world, phone, dice }: Turn) {
  await phone.signInAs(dice.pick(world.people));
}

export async function freePhotos({ phone }: Turn) {
  freeSpace(phone.account());
}

export async function retryAll({ phone }: Turn) {
  for (const { recordId } of listUnsent(phone.account().db)) retry(phone.account(), recordId);
}

export async function discardRefused({ world, phone, dice }: Turn) {
  const { db } = phone.account();
  const entry = dice.pick(db.select().from(outbox).where(eq(outbox.refused, true)).all());
  if (!entry) return;

  discard(phone.account(), entry.recordId);
  world.ledger.giveUp([entry.recordId, entry.content]);
}

export async function lateRequestsArrive({ world }: Turn) {
  await world.network.deliverLate();
}

export async function everyoneSyncs({ world }: Turn) {
  await Promise.all(Object.values(world.phones).map((phone) => phone.sync()));
}
