import type { Viewer } from '@triplicate/domain/auth/access';
import type { PersonDetails } from '@triplicate/domain/company/invitation';
import type { Person } from '@triplicate/domain/company/person';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found, refusal } from '../http/refusals.ts';
import { setProjectsOf } from '../projects/members.ts';
import type { Services } from '../services.ts';
import { toPerson } from './queries.ts';
import { users } from './tables.ts';
import { writeToCompany, type Write } from './write.ts';

export async function listPeople(db: Database, companyId: string): Promise<Person[]> {
  const rows = await db
    .select()
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(desc(users.active), users.name, users.email);

  return rows.map(toPerson);
}

/** Counted under the lock, so that two admins can't each remove the other at once. */
async function checkAnAdminIsLeft({ tx, companyId }: Write): Promise<void> {
  const admins = await tx.$count(
    users,
    and(eq(users.companyId, companyId), eq(users.role, 'admin'), eq(users.active, true)),
  );
  if (admins === 0) {
    throw refusal(409, 'This is the company’s last admin. Make someone else an admin first.');
  }
}

async function updatePerson(write: Write, id: string, changes: Partial<Person>): Promise<Person> {
  const [row] = await write.tx
    .update(users)
    .set({ ...changes, stamp: write.stamp })
    .where(and(eq(users.id, id), eq(users.companyId, write.companyId)))
    .returning();

  await checkAnAdminIsLeft(write);
  return toPerson(found(row, 'person'));
}

export function changePerson(
  services: Services,
  viewer: Viewer,
  id: string,
  { projectIds, ...details }: PersonDetails,
) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const person = await updatePerson(write, id, details);
    await setProjectsOf(write, id, projectIds);
    return person;
  });
}

/** Someone who is deactivated stays on their teams, so that reactivating gives it all back. */
export function setActive(services: Services, viewer: Viewer, id: string, active: boolean) {
  return writeToCompany(services, viewer.company.id, (write) =>
    updatePerson(write, id, { active }),
  );
}
