import { mediaKeysOf } from '@triplicate/domain/forms/answers';
import { mediaKeysOfPhotos } from '@triplicate/domain/media/photo';
import { mediaKeysOfReceipt, type ReceiptContent } from '@triplicate/domain/purchasing/receipt';
import { mediaKeysOfTicket } from '@triplicate/domain/tickets/ticket';
import { signatureKeysOf } from '@triplicate/domain/timecards/signing';
import type { LocalDatabase } from '@/lib/device';
import { forms } from '@/lib/forms/tables';
import { receipts } from '@/lib/purchasing/tables';
import { attachedSignatures } from '@/lib/signatures/tables';
import { readState } from '@/lib/sync/state';
import { outbox } from '@/lib/sync/tables';
import { tickets } from '@/lib/tickets/tables';
import { timecards } from '@/lib/timecards/tables';
import { unfinishedOfKind } from '@/lib/unfinished/work';
import { photoRequests } from './tables';

/** The pictures of work that has no copy anywhere else. */
export function keysOnlyOnDevice(db: LocalDatabase): string[] {
  const unsent = db.select({ keys: outbox.mediaKeys }).from(outbox).all();
  const rescued = db.select().from(photoRequests).all();

  return [
    ...unsent.flatMap(({ keys }) => keys),
    ...rescued.flatMap(({ photos }) => mediaKeysOfPhotos(photos ?? [])),
    ...unfinishedOfKind<ReceiptContent>(db, 'receipt').flatMap(mediaKeysOfReceipt),
  ];
}

/** The pictures that anything on this device can show. It reads every record. */
export function keysInUse(db: LocalDatabase): string[] {
  const logoKey = readState(db).viewer?.company.logoKey;
  const filledIn = db.select({ values: forms.values, rework: forms.rework }).from(forms).all();
  const cards = db.select({ crew: timecards.crew }).from(timecards).all();
  const attached = db.select({ id: attachedSignatures.id }).from(attachedSignatures).all();

  return [
    ...keysOnlyOnDevice(db),
    ...(logoKey ? [logoKey] : []),
    ...filledIn.flatMap(({ values }) => mediaKeysOf(values)),
    ...filledIn.flatMap(({ rework }) => mediaKeysOf(rework?.values ?? {})),
    ...cards.flatMap(({ crew }) => signatureKeysOf(crew)),
    ...db.select().from(tickets).all().flatMap(mediaKeysOfTicket),
    ...db.select().from(receipts).all().flatMap(mediaKeysOfReceipt),
    ...attached.map(({ id }) => id),
  ];
}
