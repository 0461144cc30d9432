import {
  attachedSignatureSchema,
  signedInPersonSchema,
  type AttachedSignature,
} from '@triplicate/domain/signatures/attached';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { recordChange } from '@/lib/sync/outbox';
import { outbox } from '@/lib/sync/tables';
import { upsert } from '@/lib/sync/upsert';
import { attachedSignatures } from './tables';

export interface RecordToSign extends Pick<AttachedSignature, 'kind' | 'recordId' | 'projectId'> {
  title: string;
}

/** Adds a client's signature to a submitted record. It is sent once the record has been. */
export function attachSignature(
  account: Account,
  record: RecordToSign,
  signature: Signature,
): void {
  const signed = { ...record, ...signature };
  const unsent = account.db.select().from(outbox).where(eq(outbox.recordId, record.recordId)).get();

  recordChange(
    account,
    {
      kind: 'signature',
      recordId: signature.id,
      projectId: record.projectId,
      title: `Signature of ${signature.signerName} on ${record.title}`,
      intent: 'submit',
      content: signedInPersonSchema.parse({ ...signed, submitId: unsent?.changeId }),
      mediaKeys: [signature.id],
      dependsOn: record.recordId,
    },
    (tx) => upsert(tx, attachedSignatures, [attachedSignatureSchema.parse(signed)]),
  );
}

export function signaturesAttachedTo(db: LocalDatabase, recordId: string): AttachedSignature[] {
  return db
    .select()
    .from(attachedSignatures)
    .where(eq(attachedSignatures.recordId, recordId))
    .orderBy(attachedSignatures.signedAt)
    .all();
}

export function findAttachedSignature(db: LocalDatabase, id: string): AttachedSignature | null {
  return db.select().from(attachedSignatures).where(eq(attachedSignatures.id, id)).get() ?? null;
}
