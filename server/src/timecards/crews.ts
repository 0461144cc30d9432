import { hoursOf } from '@triplicate/domain/timecards/hours';
import { signatureKeysOf, signaturesOf } from '@triplicate/domain/timecards/signing';
import type { Line, Timecard, Worker } from '@triplicate/domain/timecards/timecard';
import { readDecimal } from '@triplicate/domain/values/decimal';
import { inArray } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { linkMedia } from '../media/links.ts';
import { storeSignatures } from '../signatures/store.ts';
import { signaturesById } from '../signatures/queries.ts';
import type { Push } from '../sync/receiver.ts';
import { lines, workers } from './tables.ts';

type CardWithCrew = Pick<Timecard, 'id' | 'projectId' | 'status' | 'crew'>;

function workerRowsOf({ id: timecardId, crew }: CardWithCrew) {
  return crew.map((worker, position) => ({
    timecardId,
    position,
    employeeId: worker.employeeId,
    employeeName: worker.employeeName,
    absence: worker.absence,
    ...hoursOf([worker]),
    signatureId: worker.signature?.id ?? null,
  }));
}

function lineRowsOf({ id: timecardId, crew }: CardWithCrew) {
  return crew.flatMap((worker) =>
    worker.lines.map((line, position) => ({
      ...line,
      timecardId,
      position,
      employeeId: worker.employeeId,
      regHours: readDecimal(line.regHours),
      otHours: readDecimal(line.otHours),
    })),
  );
}

/** Replaces the workers, lines and signatures of these cards. */
export async function writeCrews(push: Push, write: Write, cards: CardWithCrew[]): Promise<void> {
  const { tx } = write;
  const ids = cards.map((card) => card.id);
  const workerRows = cards.flatMap(workerRowsOf);
  const lineRows = cards.flatMap(lineRowsOf);
  const recordOf = ({ id, projectId }: CardWithCrew) =>
    ({ kind: 'timecard', recordId: id, projectId }) as const;

  await tx.delete(workers).where(inArray(workers.timecardId, ids));
  await storeSignatures(
    push,
    write,
    cards.map((card) => ({ ...recordOf(card), signatures: signaturesOf(card.crew) })),
  );
  if (workerRows.length > 0) await tx.insert(workers).values(workerRows);
  if (lineRows.length > 0) await tx.insert(lines).values(lineRows);

  await linkMedia(
    write,
    cards.map((card) => ({
      ...recordOf(card),
      draft: card.status === 'draft',
      keys: signatureKeysOf(card.crew),
    })),
  );
}

function toLine(row: typeof lines.$inferSelect): Line {
  const { tradeId, tradeName, costCode, regHours, otHours } = row;
  return { tradeId, tradeName, costCode, regHours: regHours ?? '', otHours: otHours ?? '' };
}

/** Reads the crews of these cards, and gives a way to look each one up. */
export async function readCrews(db: Database, ids: string[]): Promise<(id: string) => Worker[]> {
  if (ids.length === 0) return () => [];

  const [workerRows, lineRows, signatures] = await Promise.all([
    db.select().from(workers).where(inArray(workers.timecardId, ids)).orderBy(workers.position),
    db.select().from(lines).where(inArray(lines.timecardId, ids)).orderBy(lines.position),
    signaturesById(db, ids),
  ]);

  const workersByCard = Map.groupBy(workerRows, (row) => row.timecardId);
  const linesByWorker = Map.groupBy(lineRows, (row) => row.timecardId + row.employeeId);

  return (id) =>
    (workersByCard.get(id) ?? []).map(({ employeeId, employeeName, absence, signatureId }) => ({
      employeeId,
      employeeName,
      absence,
      lines: (linesByWorker.get(id + employeeId) ?? []).map(toLine),
      signature: signatureId === null ? null : (signatures.get(signatureId) ?? null),
    }));
}
