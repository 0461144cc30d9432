import { formTitle } from '@triplicate/domain/forms/form';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { queueMail } from '../mail/queue.ts';
import { teamOf } from '../projects/queries.ts';
import type { FormRow } from './tables.ts';

type Submitted = Pick<FormRow, 'id' | 'name' | 'number' | 'authorName'>;

/** Tells the office's activity page and the project's team of newly submitted forms. */
export async function announceSubmitted(write: Write, projectId: string, submitted: Submitted[]) {
  await addHistory(
    write,
    submitted.map((form) => ({
      kind: 'form',
      recordId: form.id,
      projectId,
      actorName: form.authorName,
      action: 'submitted',
      title: formTitle(form),
    })),
  );

  const team = await teamOf(write.tx, projectId);
  await queueMail(
    write,
    submitted.flatMap((form) =>
      team.map(({ email }) => ({
        topic: 'formCompleted',
        recipient: email,
        projectId,
        recordId: form.id,
      })),
    ),
  );
}
