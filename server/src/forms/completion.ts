import { recipientsOf, type Routing } from '@triplicate/domain/forms/routing';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Write } from '../company/write.ts';
import { queueMail } from '../mail/queue.ts';
import { getProject } from '../projects/queries.ts';
import { requestSignature } from '../signatures/links.ts';
import { mailAbout } from './events.ts';
import type { FormRow } from './tables.ts';

type Completed = Routing & Pick<FormRow, 'id' | 'projectId'>;

async function copiedColleagues({ tx, companyId }: Write, completed: Completed[]) {
  const ids = completed.flatMap((form) => form.copyUserIds);
  if (ids.length === 0) return [];

  return tx
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(inArray(users.id, ids), eq(users.companyId, companyId), eq(users.active, true)));
}

async function clientEmailIfNeeded({ tx }: Write, projectId: string, completed: Completed[]) {
  const needed = completed.some((form) => form.copyClient || form.requestClientSignature);
  return needed ? (await getProject(tx, projectId)).clientEmail : '';
}

/** Emails one project's newly complete forms to its team, to those copied and to the client. */
export async function sendCompleted(
  write: Write,
  projectId: string,
  team: { email: string }[],
  completed: Completed[],
): Promise<void> {
  const addressBook = {
    team,
    colleagues: await copiedColleagues(write, completed),
    clientEmail: await clientEmailIfNeeded(write, projectId, completed),
  };
  const mailings = completed.map((form) => ({ form, ...recipientsOf(form, addressBook) }));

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
      projectId,
      recipient: signer,
    });
  }
}
