import type { Person } from '@triplicate/domain/company/person';
import { isComplete } from '@triplicate/domain/forms/form';
import { listOfNames } from '../approvals/names.ts';
import { requestApprovals } from '../approvals/rounds.ts';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { sendCompleted } from './completion.ts';
import { eventOn } from './events.ts';
import type { IncomingForm } from './receive.ts';

function sentTo(approvers: Person[]): string | null {
  if (approvers.length === 0) return null;
  return `For approval by ${listOfNames(approvers.map(({ name }) => name))}`;
}

/** Puts newly submitted forms in the history, and sends each to its approvers or else to the team. */
export async function announceSubmitted(write: Write, submitted: IncomingForm[]): Promise<void> {
  await addHistory(
    write,
    submitted.map(({ row, approvers }) =>
      eventOn(row, row.authorName, row.round > 1 ? 'resubmitted' : 'submitted', sentTo(approvers)),
    ),
  );

  await requestApprovals(
    write,
    submitted.flatMap(({ row, approvers }) =>
      approvers.map((approver) => ({ form: row, approver })),
    ),
  );

  const complete = submitted.filter(({ row }) => isComplete(row.status));
  await sendCompleted(
    write,
    complete.map(({ row, team }) => ({ ...row, team })),
  );
}
