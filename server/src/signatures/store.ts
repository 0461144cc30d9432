import { isClockOff, type Signature } from '@triplicate/domain/signatures/signature';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { and, eq, notInArray, or } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Push } from '../sync/receiver.ts';
import { signatures } from './tables.ts';

interface SignedRecord {
  kind: Kind;
  recordId: string;
  projectId: string;
  /** All that its content holds now. */
  signatures: Signature[];
}

/**
 * Makes the stored signatures of these records match their content. One that is already stored
 * keeps the flag from its first push. The caller checks and links their pictures with its photos.
 */
export async function storeSignatures(
  { viewer, sender }: Push,
  { tx, companyId, stamp }: Write,
  records: SignedRecord[],
): Promise<void> {
  if (records.length === 0) return;

  const dropped = records.map((record) =>
    and(
      eq(signatures.recordId, record.recordId),
      notInArray(
        signatures.id,
        record.signatures.map(({ id }) => id),
      ),
    ),
  );
  await tx.delete(signatures).where(and(eq(signatures.attached, false), or(...dropped)));

  const witnessed = {
    companyId,
    stamp,
    collectedBy: viewer.user.id,
    clockFlagged: isClockOff(sender),
  };
  const rows = records.flatMap(({ signatures: held, ...record }) =>
    held.map((signature) => ({
      ...record,
      ...signature,
      ...witnessed,
      signedAt: new Date(signature.signedAt),
    })),
  );
  if (rows.length > 0) await tx.insert(signatures).values(rows).onConflictDoNothing();
}
