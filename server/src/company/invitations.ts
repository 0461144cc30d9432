import type { Viewer } from '@triplicate/domain/auth/access';
import type { Invitation } from '@triplicate/domain/company/invitation';
import type { Person } from '@triplicate/domain/company/person';
import { and, eq } from 'drizzle-orm';
import { found, refusal } from '../http/refusals.ts';
import { queueMail } from '../mail/queue.ts';
import { setProjectsOf } from '../projects/members.ts';
import type { Services } from '../services.ts';
import { toPerson } from './queries.ts';
import { users } from './tables.ts';
import { writeToCompany, type Write } from './write.ts';

async function whyTaken({ tx, companyId }: Write, email: string): Promise<string> {
  const [colleague] = await tx
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.companyId, companyId)));

  if (!colleague) return `${email} belongs to another company. Invite them at another address.`;
  if (colleague.active) return `${colleague.name} is already invited at ${email}.`;
  return `${colleague.name} has this address and is deactivated. Reactivate them instead.`;
}

function queueInvitation(write: Write, { id, email }: Person): Promise<void> {
  return queueMail(write, [{ topic: 'invitation', recipient: email, recordId: id }]);
}

export function invite(services: Services, viewer: Viewer, { projectIds, ...person }: Invitation) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const [invited] = await write.tx
      .insert(users)
      .values({ ...person, companyId: write.companyId, stamp: write.stamp })
      .onConflictDoNothing()
      .returning();
    if (!invited) throw refusal(409, await whyTaken(write, person.email));

    await setProjectsOf(write, invited.id, projectIds);
    await queueInvitation(write, invited);
    return toPerson(invited);
  });
}

export function inviteAgain(services: Services, viewer: Viewer, id: string) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const [row] = await write.tx
      .select()
      .from(users)
      .where(and(eq(users.id, id), eq(users.companyId, write.companyId)));

    const person = toPerson(found(row, 'person'));
    if (!person.active) throw refusal(409, `${person.name} is deactivated. Reactivate them first.`);

    await queueInvitation(write, person);
    return person;
  });
}
