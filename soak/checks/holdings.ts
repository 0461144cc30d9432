import type { Kind } from '@triplicate/domain/sync/kinds';
import { media } from '@/lib/media/tables';
import { replicas } from '@/lib/sync/subjects';
import { listUnsent } from '@/lib/sync/unsent';
import type { Phone } from '../phone.ts';

export interface HeldRow {
  kind: Kind;
  id: string;
  record: Record<string, unknown>;
}

/** All that the signed-in user has on a phone. */
export function holdingsOf(phone: Phone) {
  const { db, device } = phone.account();

  const rows = replicas.flatMap(({ kind, table }): HeldRow[] => {
    const records = db.select().from(table).all();
    return records.map((record) => ({ kind, id: String(record.id), record }));
  });
  const files = db.select().from(media).all();

  return {
    user: phone.user(),
    rows,
    unsent: listUnsent(db),
    mediaKeys: files.filter(({ path }) => device.files.exists(path)).map(({ key }) => key),
  };
}

export type Holdings = ReturnType<typeof holdingsOf>;
