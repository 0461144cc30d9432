import type { Company } from '../company/company.ts';
import {
  letterheadOf,
  photoBlocks,
  signatureBlocks,
  type Block,
  type LabelledText,
  type PrintedDocument,
} from '../documents/document.ts';
import { projectTitle, type Project } from '../projects/project.ts';
import type { Signature } from '../signatures/signature.ts';
import { formatDate } from '../values/dates.ts';
import { formatQuantity, sum } from '../values/decimal.ts';
import { signedWorkOf, type SignedWork } from './signed-work.ts';
import { isStanding, ticketBadges, ticketTitle, type Ticket } from './ticket.ts';

export type PrintedSignature = Omit<Signature, 'snapshot'>;

function labourBlocks({ labour }: SignedWork): Block[] {
  if (labour.length === 0) return [];

  const columns = [
    { label: 'Employee', share: 2 },
    { label: 'Trade', share: 2 },
    { label: 'Regular h', numeric: true },
    { label: 'Overtime h', numeric: true },
  ];
  const rows = labour.map((line) => [
    line.employeeName,
    line.tradeName,
    line.regHours,
    line.otHours,
  ]);
  const regular = sum(labour.map((line) => line.regHours));
  const overtime = sum(labour.map((line) => line.otHours));

  return [
    {
      type: 'table',
      label: 'Labour',
      columns,
      rows: [...rows, ['Total hours', '', regular, overtime]],
    },
  ];
}

function materialBlocks({ materials }: SignedWork): Block[] {
  if (materials.length === 0) return [];

  const columns = [
    { label: 'Item', share: 4 },
    { label: 'Quantity', numeric: true },
  ];
  const rows = materials.map((line) => [line.name, formatQuantity(line.quantity, line.unit)]);

  return [{ type: 'table', label: 'Material and equipment', columns, rows }];
}

export function projectFacts(project: Project | null): LabelledText[] {
  if (!project) return [];

  return [
    { label: 'Project', text: projectTitle(project) },
    ...(project.clientName ? [{ label: 'Client', text: project.clientName }] : []),
  ];
}

export function ticketFacts(ticket: Ticket): LabelledText[] {
  return [
    { label: 'Reference', text: ticket.reference },
    { label: 'Work date', text: formatDate(ticket.workDate) },
    { label: 'Ordered by', text: ticket.orderedBy || 'Not entered yet' },
    { label: 'Written by', text: ticket.authorName },
  ];
}

export function ticketBlocks(
  ticket: Ticket,
  signatures: PrintedSignature[],
  timeZone: string,
): Block[] {
  const work = signedWorkOf(ticket);

  return [
    { type: 'answer', label: 'Extra work', text: work.description },
    ...labourBlocks(work),
    ...materialBlocks(work),
    ...signatureBlocks('Hours and quantities confirmed by', signatures, timeZone),
    ...photoBlocks(`Photos of ticket ${ticket.reference}`, ticket.photos),
  ];
}

interface TicketDetail {
  ticket: Ticket;
  company: Company;
  project: Project | null;
  signatures: PrintedSignature[];
}

/** The client's copy: hours and quantities, and nothing about prices or the office's pricing. */
export function ticketDocument({
  ticket,
  company,
  project,
  signatures,
}: TicketDetail): PrintedDocument {
  return {
    company: letterheadOf(company),
    title: ticketTitle(ticket),
    status: isStanding(ticket.status) ? null : ticketBadges[ticket.status],
    facts: [...projectFacts(project), ...ticketFacts(ticket)],
    blocks: ticketBlocks(ticket, signatures, company.timeZone),
  };
}
