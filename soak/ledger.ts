import type { Kind } from '@triplicate/domain/sync/kinds';
import type { Intent } from '@triplicate/domain/sync/protocol';
import type { Account } from '@/lib/auth/account';
import { readState } from '@/lib/sync/state';

interface Entered {
  kind: Kind;
  recordId: string;
  intent: Intent;
  /** Text that was typed into this work and into no other. */
  mark: string;
  mediaKeys: string[];
}

export interface Work extends Entered {
  email: string;
  deviceId: string;
  /** Its author had it in front of them, and typed over it or threw it away. */
  givenUp: boolean;
}

const MARK = /Work \d+\./;

export function holds(record: unknown, text: string): boolean {
  return JSON.stringify(record).includes(text);
}

export function markOf(record: unknown): string {
  return MARK.exec(JSON.stringify(record))?.[0] ?? '';
}

/** Ids differ from run to run and marks don't, so this order lets a seed pick the same record. */
export function inOrderOfEntry<Item>(records: Item[]): Item[] {
  return records.toSorted((one, other) => markOf(one).localeCompare(markOf(other)));
}

/** What people entered, noted apart from the app and the server so that both can be held to it. */
export function createLedger() {
  const entries: Work[] = [];
  let marks = 0;

  return {
    entries,
    newMark: () => `Work ${++marks}.`,

    note({ email, db }: Account, entered: Entered) {
      entries.push({ ...entered, email, deviceId: readState(db).deviceId, givenUp: false });
    },

    giveUp(shown: unknown) {
      for (const work of entries) work.givenUp ||= holds(shown, work.mark);
    },
  };
}
