import { visibleKinds, type Viewer } from '@triplicate/domain/auth/access';
import type { Signature, WitnessedSignature } from '@triplicate/domain/signatures/signature';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { signatures, type SignatureRow } from './tables.ts';

function toSignature({ id, signerName, signerRole, signedAt, snapshot }: SignatureRow): Signature {
  return { id, signerName, signerRole, signedAt: signedAt.toISOString(), snapshot };
}

/** These records' signatures by id, as their content holds them. */
export async function signaturesById(
  db: Database,
  recordIds: string[],
): Promise<Map<string, Signature>> {
  const rows = await db.select().from(signatures).where(inArray(signatures.recordId, recordIds));
  return new Map(rows.map((row) => [row.id, toSignature(row)]));
}

/** Every signature on these records, oldest first, as the office sees them. */
export async function witnessedSignatures(
  db: Database,
  recordIds: string[],
): Promise<(WitnessedSignature & { recordId: string; attached: boolean })[]> {
  const rows = await db
    .select({ row: signatures, collectorName: users.name })
    .from(signatures)
    .leftJoin(users, eq(users.id, signatures.collectedBy))
    .where(inArray(signatures.recordId, recordIds))
    .orderBy(signatures.signedAt);

  return rows.map(({ row, collectorName }) => {
    const { snapshot, ...signature } = toSignature(row);
    const { recordId, clockFlagged, attached } = row;
    return { ...signature, recordId, collectorName, clockFlagged, attached };
  });
}

/** The first signature that a client added to this record after it was submitted. */
export async function firstAttachedTo(
  db: Database,
  recordId: string,
): Promise<SignatureRow | undefined> {
  const [first] = await db
    .select()
    .from(signatures)
    .where(and(eq(signatures.recordId, recordId), eq(signatures.attached, true)))
    .orderBy(signatures.stamp)
    .limit(1);
  return first;
}

export function attachedAndVisibleTo(viewer: Viewer) {
  return and(
    eq(signatures.attached, true),
    eq(signatures.companyId, viewer.company.id),
    inArray(signatures.projectId, viewer.user.projectIds),
    inArray(signatures.kind, visibleKinds(viewer)),
  );
}
