import isEqual from 'fast-deep-equal';
import { storable } from '../values/text.ts';
import { counted } from './lines.ts';
import { NO_WORK, type TicketContent } from './ticket.ts';

export const TICKET_CONSENT =
  'I confirm that this work was ordered, and that these hours and quantities are correct.';

const tidy = (text: string) => storable(text).trim();

/** All that the client reads and signs. Every view for the client is made from it: it has no prices. */
export function signedWorkOf(ticket: TicketContent) {
  return {
    reference: ticket.reference,
    workDate: ticket.workDate,
    orderedBy: tidy(ticket.orderedBy),
    description: tidy(ticket.description),
    labour: ticket.labour.map((line) => ({
      employeeName: tidy(line.employeeName),
      tradeName: tidy(line.tradeName),
      regHours: counted(line.regHours),
      otHours: counted(line.otHours),
    })),
    materials: ticket.materials.map((line) => ({
      name: tidy(line.name),
      quantity: counted(line.quantity),
      unit: tidy(line.unit),
    })),
  };
}
export type SignedWork = ReturnType<typeof signedWorkOf>;

/** Whether dropping `mine` in favour of `kept` would lose anything that was entered. */
export function holdsOtherWork(mine: TicketContent, kept: TicketContent | null): boolean {
  const blank = { ...mine, ...NO_WORK };
  const other = kept ?? blank;

  const work = signedWorkOf(mine);
  const otherWork = !isEqual(work, signedWorkOf(other)) && !isEqual(work, signedWorkOf(blank));
  const otherPhoto = mine.photos.some((photo) => !other.photos.some((one) => isEqual(one, photo)));
  const otherSignature = mine.signature !== null && mine.signature.id !== other.signature?.id;

  return otherWork || otherPhoto || otherSignature;
}
