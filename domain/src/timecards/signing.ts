import type { Badge } from '../look/tokens.ts';
import { covers, snapshotOf, type Signature } from '../signatures/signature.ts';
import { workedLines } from './hours.ts';
import { isPresent, workerSchema, type Timecard, type Worker } from './timecard.ts';

type Signed = Pick<Timecard, 'projectId' | 'date' | 'crew'>;

/** An employee signs for their own lines on that day and project, and for nobody else's. */
export function signedContentOf({ projectId, date }: Omit<Signed, 'crew'>, worker: Worker) {
  // Parsed first, so that text is signed as it will be stored. Renaming a trade changes nothing.
  const lines = workedLines(workerSchema.parse(worker)).map(({ tradeName, ...line }) => line);

  return { projectId, date, employeeId: worker.employeeId, lines };
}

export function hasStaleSignature(card: Signed, worker: Worker): boolean {
  return worker.signature !== null && !covers(worker.signature, signedContentOf(card, worker));
}

export function withoutStaleSignatures(card: Signed): Worker[] {
  return card.crew.map((worker) =>
    hasStaleSignature(card, worker) ? { ...worker, signature: null } : worker,
  );
}

/** Those who had signed before an edit, and are still on the card without that signature. */
export function losingSignatures(before: Worker[], after: Worker[]): Worker[] {
  const signerIds = new Set(
    before.flatMap((worker) => (worker.signature ? worker.employeeId : [])),
  );
  return after.filter((worker) => worker.signature === null && signerIds.has(worker.employeeId));
}

export function signaturesOf(crew: Worker[]): Signature[] {
  return crew.flatMap((worker) => worker.signature ?? []);
}

export function signatureKeysOf(crew: Worker[]): string[] {
  return signaturesOf(crew).map((signature) => signature.id);
}

/** Absentees have no hours to sign for. */
export function yetToSign(crew: Worker[]): Worker[] {
  return crew.filter((worker) => isPresent(worker) && worker.signature === null);
}

export function workerBadge(worker: Worker): Badge {
  if (!isPresent(worker)) return { label: 'Absent', tone: 'grey' };
  if (worker.signature) return { label: 'Signed', tone: 'green' };
  return { label: 'Not signed', tone: 'orange' };
}

/** Whether dropping `mine` in favour of `kept` would lose hours, an absence or a signature. */
export function holdsOtherWork(mine: Signed, kept: Signed | null): boolean {
  return mine.crew.some((worker) => {
    const twin = kept?.crew.find(({ employeeId }) => employeeId === worker.employeeId);
    if (!kept || !twin || worker.absence !== twin.absence) return true;
    if (worker.signature && worker.signature.id !== twin.signature?.id) return true;

    return snapshotOf(signedContentOf(mine, worker)) !== snapshotOf(signedContentOf(kept, twin));
  });
}
