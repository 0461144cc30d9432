import { visibleKinds } from '@triplicate/domain/auth/access';
import { attachedSignatureSchema } from '@triplicate/domain/signatures/attached';
import { notInArray } from 'drizzle-orm';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { attachedSignatures } from './tables';

export const signatureReplicas: Replica[] = [
  {
    kind: 'signature',
    table: attachedSignatures,
    store: (tx, records) =>
      upsert(tx, attachedSignatures, attachedSignatureSchema.array().parse(records)),
    alsoHiddenFrom: (viewer) => notInArray(attachedSignatures.kind, visibleKinds(viewer)),
  },
];
