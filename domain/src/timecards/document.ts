import type { Company } from '../company/company.ts';
import {
  letterheadOf,
  signatureBlocks,
  type Block,
  type PrintedDocument,
} from '../documents/document.ts';
import { projectTitle, type Project } from '../projects/project.ts';
import { formatInstant } from '../values/dates.ts';
import { namesOf } from './crew.ts';
import { decisionTitles } from './decisions.ts';
import { hoursOf, hourTotals, workedLines } from './hours.ts';
import { signaturesOf, yetToSign } from './signing.ts';
import {
  isPresent,
  timecardBadges,
  timecardTitle,
  type Timecard,
  type Worker,
} from './timecard.ts';

function hoursTable(crew: Worker[]): Block {
  return {
    type: 'table',
    label: 'Hours',
    columns: [
      { label: 'Employee', share: 3 },
      { label: 'Trade', share: 3 },
      { label: 'Cost code', share: 2 },
      { label: 'Regular', numeric: true, share: 1.5 },
      { label: 'Overtime', numeric: true, share: 1.5 },
    ],
    rows: crew.flatMap((worker) =>
      workedLines(worker).map(({ tradeName, costCode, regHours, otHours }) => [
        worker.employeeName,
        tradeName,
        costCode,
        regHours,
        otHours,
      ]),
    ),
  };
}

function remarks(label: string, text: string): Block[] {
  return text === '' ? [] : [{ type: 'answer', label, text }];
}

function reasonBlocks({ status, reason }: Timecard): Block[] {
  if (status !== 'rejected' && status !== 'void') return [];
  return remarks(decisionTitles[status], reason ?? '');
}

/** `project` is null on a phone that has lost it. */
export function timecardDocument(
  card: Timecard,
  project: Pick<Project, 'name' | 'number'> | null,
  company: Company,
): PrintedDocument {
  const { crew, submittedAt } = card;
  const absences = crew
    .filter((worker) => !isPresent(worker))
    .map((worker) => `${worker.employeeName}: ${worker.absence}`);

  const facts = [
    { label: 'Project', text: project ? projectTitle(project) : '' },
    { label: 'Entered by', text: card.authorName },
    { label: 'Submitted', text: submittedAt ? formatInstant(submittedAt, company.timeZone) : '' },
  ];

  return {
    company: letterheadOf(company),
    title: timecardTitle(card),
    status: timecardBadges[card.status],
    facts: facts.filter((fact) => fact.text !== ''),
    blocks: [
      ...reasonBlocks(card),
      hoursTable(crew),
      { type: 'totals', lines: hourTotals(hoursOf(crew)) },
      ...remarks('Absent', absences.join('\n')),
      ...remarks('Not signed', namesOf(yetToSign(crew))),
      ...signatureBlocks('Signatures', signaturesOf(crew), company.timeZone),
    ],
  };
}
