import type { Intent } from '@triplicate/domain/sync/protocol';
import { signatureKeysOf } from '@triplicate/domain/timecards/signing';
import { fillIn } from '@triplicate/domain/timecards/submission';
import {
  timecardContentSchema,
  timecardTitle,
  type CrewDay,
  type Timecard,
} from '@triplicate/domain/timecards/timecard';
import { localDateOf } from '@triplicate/domain/values/dates';
import { eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { upsert } from '@/lib/sync/upsert';
import { timecards, type LocalTimecard } from './tables';

export function changeTo(card: Timecard, intent: Intent) {
  return {
    kind: 'timecard' as const,
    recordId: card.id,
    projectId: card.projectId,
    title: timecardTitle(card),
    intent,
    content: timecardContentSchema.parse(card),
    mediaKeys: signatureKeysOf(card.crew),
  };
}

function write(account: Account, card: Timecard, intent: 'save' | 'submit'): Timecard {
  const written = { ...card, ...fillIn(card, intent, card.round) };

  recordChange(account, changeTo(written, intent), (tx) => upsert(tx, timecards, [written]));
  return written;
}

/** Today's empty card. It is stored by its first save, so backing out of one leaves no draft. */
export function blankTimecard({ db, device }: Account, projectId: string): LocalTimecard {
  const { user } = readViewer(db);
  const now = device.now();

  return {
    id: device.newId(),
    projectId,
    date: localDateOf(now),
    crew: [],
    status: 'draft',
    reason: null,
    round: 0,
    flags: [],
    createdBy: user.id,
    authorName: user.name,
    createdAt: now.toISOString(),
    submittedAt: null,
    recovered: false,
  };
}

export function saveTimecard(account: Account, card: Timecard, day: CrewDay): Timecard {
  return write(account, { ...card, ...day }, 'save');
}

export function submitTimecard(account: Account, card: Timecard, day: CrewDay): Timecard {
  const submittedAt = account.device.now().toISOString();
  return write(account, { ...card, ...day, submittedAt }, 'submit');
}

/** The server is told too, so that the draft leaves the author's other devices. */
export function deleteTimecard(account: Account, card: Timecard): void {
  recordChange(account, changeTo({ ...card, crew: [] }, 'delete'), (tx) => {
    tx.delete(timecards).where(eq(timecards.id, card.id)).run();
  });
}
