import assert from 'node:assert/strict';
import { historyEventSchema } from '@triplicate/domain/history/history';
import { signatures } from '@triplicate/server/signatures/tables';
import { and, eq } from 'drizzle-orm';
import { markOf } from '../ledger.ts';
import type { World } from '../world.ts';
import type { OfficeView } from './totals.ts';

function checkHistory({ ledger }: World, { recordsOf }: OfficeView): void {
  const events = historyEventSchema.array().parse(recordsOf('history'));
  const submissions = events.filter(({ action }) => action.endsWith('submitted'));

  for (const [id, ofRecord] of Map.groupBy(submissions, (event) => event.recordId)) {
    const made = ledger.entries.filter((work) => work.recordId === id && work.intent === 'submit');
    assert(ofRecord.length <= made.length, 'A record’s history shows a submit that nobody made');
  }
}

async function checkSignatures({ services, company }: World, { rows }: OfficeView): Promise<void> {
  const ofClients = and(eq(signatures.companyId, company.id), eq(signatures.attached, true));

  for (const { recordId, snapshot } of await services.db
    .select()
    .from(signatures)
    .where(ofClients)) {
    const record = rows.find(({ id }) => id === recordId);
    assert(
      markOf(snapshot) === markOf(record),
      'A client’s signature is on a version that they never saw',
    );
  }
}

/** The server records no submit that nobody made, and no signature on what its signer never read. */
export async function checkNothingInvented(world: World, office: OfficeView): Promise<void> {
  checkHistory(world, office);
  await checkSignatures(world, office);
}
