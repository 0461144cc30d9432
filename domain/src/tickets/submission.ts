import Big from 'big.js';
import * as z from 'zod';
import { covers } from '../signatures/signature.ts';
import type { Intent } from '../sync/protocol.ts';
import { HOURS_IN_DAY } from '../timecards/hours.ts';
import { hoursSchema, positiveQuantitySchema, zeroIfBlank } from '../values/decimal.ts';
import { longText, shortText } from '../values/text.ts';
import { costLinesOf, costsOf } from './costs.ts';
import { counted, labourLineSchema, materialLineSchema, type LabourLine } from './lines.ts';
import { signedWorkOf } from './signed-work.ts';
import { ticketContentSchema, type Ticket, type TicketContent } from './ticket.ts';

export const NO_LINES = 'Add labour, material or equipment';

export const lineHoursSchema = zeroIfBlank.pipe(hoursSchema);

function checkHours(labour: LabourLine[], context: z.RefinementCtx): void {
  const hoursByEmployee = new Map<string, Big>();

  labour.forEach((line, index) => {
    const complain = (message: string) =>
      context.addIssue({ code: 'custom', path: [index, 'regHours'], message });

    const hours = Big(counted(line.regHours)).plus(counted(line.otHours));
    const soFar = hours.plus(hoursByEmployee.get(line.employeeId) ?? 0);
    hoursByEmployee.set(line.employeeId, soFar);

    if (hours.eq(0)) complain('Enter the hours');
    if (soFar.gt(HOURS_IN_DAY)) complain(`${line.employeeName} has over 24 hours in one day`);
  });
}

/** What a ticket must hold to be signed or submitted. */
export const completeTicketSchema = ticketContentSchema
  .extend({
    orderedBy: shortText.min(1, 'Enter who ordered the work'),
    description: longText.trim().min(1, 'Describe the extra work'),
    labour: z
      .array(labourLineSchema.extend({ regHours: lineHoursSchema, otHours: lineHoursSchema }))
      .superRefine(checkHours),
    materials: z.array(
      materialLineSchema.extend({
        name: shortText.min(1, 'Say what it is'),
        quantity: positiveQuantitySchema,
      }),
    ),
  })
  .refine(({ labour, materials }) => labour.length + materials.length > 0, {
    path: ['labour'],
    error: NO_LINES,
  });

function isSignedAsItStands(ticket: TicketContent): boolean {
  const { signature } = ticket;
  return (
    !signature || (signature.signerRole === 'client' && covers(signature, signedWorkOf(ticket)))
  );
}

function pricesOnlyWhatIsListed({ labour, materials }: TicketContent): boolean {
  return (
    labour.every((line) => line.tradeId || (line.regularRate ?? line.overtimeRate) === null) &&
    materials.every((line) => line.materialId || line.unitPrice === null)
  );
}

/** What holds for any ticket, however unfinished. */
const soundTicketSchema = ticketContentSchema
  .refine(
    isSignedAsItStands,
    'This is not the ticket that the client signed. Ask them to sign again.',
  )
  .refine(pricesOnlyWhatIsListed, 'Only the office can price something that is not on the list.');

export type WrittenTicket = TicketContent &
  Pick<Ticket, 'status' | 'costTotal' | 'unpricedLines' | 'signed'>;

/** What a ticket becomes when its author saves or submits it. Throws if it can't. */
export function writeUp(entered: unknown, intent: Intent): WrittenTicket {
  const submitting = intent === 'submit';
  const sound = soundTicketSchema.parse(entered);
  const content = submitting ? completeTicketSchema.parse(sound) : sound;
  const { total, unpricedLines } = costsOf(costLinesOf(content));

  return {
    ...content,
    status: submitting ? 'submitted' : 'open',
    costTotal: total,
    unpricedLines,
    signed: content.signature !== null,
  };
}
