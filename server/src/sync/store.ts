import type { Form } from '@triplicate/domain/forms/form';
import type { Change } from '@triplicate/domain/sync/protocol';
import { sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { insertRows } from '../database/insert-rows.ts';
import { storeForms } from '../forms/store.ts';
import { refusal } from '../http/refusals.ts';
import type { Prepared } from './receiver.ts';
import { checkIdsAreFree } from './record-ids.ts';
import { acceptedChanges } from './tables.ts';

/** Changes that have passed every check that needs no lock. */
export interface PreparedPush {
  userId: string;
  changes: Change[];
  prepared: Prepared[];
}

/** Gives the copies of the forms that it stored, so that they needn't be read back. */
export async function storePushes(write: Write, pushes: PreparedPush[]): Promise<Form[]> {
  const accepted = pushes.flatMap(({ userId, changes }) =>
    changes.map((change) => ({ userId, changeId: change.id })),
  );
  const fresh = await write.tx.execute(
    sql`${insertRows(acceptedChanges, accepted)} on conflict do nothing`,
  );
  if (fresh.rowCount !== accepted.length) throw refusal(409, 'This change was already applied.');

  await checkIdsAreFree(
    write.tx,
    pushes.flatMap((push) => push.changes),
  );

  const prepared = pushes.flatMap((push) => push.prepared);
  const forms = prepared.filter((part) => Array.isArray(part)).flat();
  const steps = prepared.filter((part) => typeof part === 'function');

  const copies = await storeForms(write, forms);
  for (const store of steps) await store(write);

  return copies;
}
