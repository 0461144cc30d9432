import { recipientsOf, type Routing } from '@triplicate/domain/forms/routing';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Write } from '../company/write.ts';
import { queueMail } from '../mail/queue.ts';
import { projects } from '../projects/tables.ts';
import { requestSignature } from '../signatures/links.ts';
import { mailAbout } from './events.ts';
import type { FormRow } from './tables.ts';

type Completed = Routing & Pick<FormRow, 'id' | 'projectId'> & { team: { email: string }[] };

async function copiedColleagues({ tx, companyId }: Write, completed: Completed[]) {
  const ids = completed.flatMap((form) => form.copyUserIds);
  if (ids.length === 0) return [];

  return tx
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(inArray(users.id, ids), eq(users.companyId, companyId), eq(users.active, true)));
}

async function clientsToEmail({ tx }: Write, completed: Completed[]) {
  const projectIds = completed
    .filter((form) => form.copyClient || form.requestClientSignature)
    .map((form) => form.projectId);
  if (projectIds.length === 0) return [];

  return tx
    .select({ projectId: projects.id, email: projects.clientEmail })
    .from(projects)
    .where(inArray(projects.id, projectIds));
}

/** Emails newly complete forms to their project's team, to those copied and to the client. */
export async function sendCompleted(write: Write, completed: Completed[]): Promise<void> {
  const colleagues = await copiedColleagues(write, completed);
  const clients = await clientsToEmail(write, completed);

  const mailings = completed.map((form) => {
    const clientEmail = clients.find(({ projectId }) => projectId === form.projectId)?.email ?? '';
    return { form, ...recipientsOf(form, { team: form.team, colleagues, clientEmail }) };
  });

  await queueMail(
    write,
    mailings.flatMap(({ form, readers }) =>
      readers.map((reader) => mailAbout(form, 'formCompleted', reader)),
    ),
  );

  for (const { form, signer } of mailings) {
    if (signer === null) continue;
    await requestSignature(write, {
      kind: 'form',
      recordId: form.id,
      projectId: form.projectId,
      recipient: signer,
    });
  }
}
