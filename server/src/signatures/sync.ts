import type { AttachedSignature } from '@triplicate/domain/signatures/attached';
import { and, inArray } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { attachedAndVisibleTo } from './queries.ts';
import { readSignatures, storeSignedInPerson } from './receive.ts';
import { signatures } from './tables.ts';

const { id, kind, recordId, projectId, signerName, signedAt, stamp } = signatures;
const columns = { id, kind, recordId, projectId, signerName, signedAt };

type Selected = Omit<AttachedSignature, 'signerRole' | 'signedAt'> & { signedAt: Date };

function toAttached(row: Selected): AttachedSignature {
  return { ...row, signerRole: 'client', signedAt: row.signedAt.toISOString() };
}

const signatureFeed: Feed = {
  kind: 'signature',
  async read(db, window) {
    const rows = await db
      .select({ id, stamp, signature: columns })
      .from(signatures)
      .where(and(projectRowsIn(window, signatures), attachedAndVisibleTo(window.viewer)))
      .orderBy(stamp, id)
      .limit(window.limit);

    return rows.map(({ signature, ...position }) => ({
      ...position,
      record: toAttached(signature),
    }));
  },
};

const signatureReceiver: Receiver = {
  kind: 'signature',
  async prepare(push, changes) {
    const incoming = await readSignatures(push, changes);

    return async (write) => {
      for (const signature of incoming) await storeSignedInPerson(push, write, signature);
    };
  },
  async copies(db, viewer, ids) {
    const rows = await db
      .select(columns)
      .from(signatures)
      .where(and(inArray(id, ids), attachedAndVisibleTo(viewer)));
    return rows.map(toAttached);
  },
};

export const signatureFeeds = [signatureFeed];
export const signatureReceivers = [signatureReceiver];
