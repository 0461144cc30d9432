import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import { projectMembers, projects } from './tables.ts';

async function allInCompany(write: Write, table: typeof users | typeof projects, ids: string[]) {
  const ours = and(inArray(table.id, ids), eq(table.companyId, write.companyId));
  return (await write.tx.$count(table, ours)) === new Set(ids).size;
}

/** Those who stay keep the stamp of their joining, so their phones don't pull the project again. */
async function addMembers({ tx, stamp }: Write, members: { projectId: string; userId: string }[]) {
  if (members.length === 0) return [];

  return tx
    .insert(projectMembers)
    .values(members.map((member) => ({ ...member, stamp })))
    .onConflictDoNothing()
    .returning();
}

function removeMembers({ tx }: Write, ...conditions: SQL[]) {
  return tx
    .delete(projectMembers)
    .where(and(...conditions))
    .returning();
}

/** A project's row carries its team to phones. */
async function stampProjects({ tx, stamp }: Write, changed: { projectId: string }[]) {
  const ids = changed.map((member) => member.projectId);
  await tx.update(projects).set({ stamp }).where(inArray(projects.id, ids));
}

export async function setTeamOf(write: Write, projectId: string, userIds: string[]) {
  if (!(await allInCompany(write, users, userIds))) {
    throw refusal(422, 'Someone on this team is not in your company.');
  }

  const left = await removeMembers(
    write,
    eq(projectMembers.projectId, projectId),
    notInArray(projectMembers.userId, userIds),
  );
  const joined = await addMembers(
    write,
    userIds.map((userId) => ({ projectId, userId })),
  );
  await stampProjects(write, [...left, ...joined]);
}

export async function setProjectsOf(write: Write, userId: string, projectIds: string[]) {
  if (!(await allInCompany(write, projects, projectIds))) {
    throw refusal(422, 'One of these projects is not your company’s.');
  }

  const left = await removeMembers(
    write,
    eq(projectMembers.userId, userId),
    notInArray(projectMembers.projectId, projectIds),
  );
  const joined = await addMembers(
    write,
    projectIds.map((projectId) => ({ projectId, userId })),
  );
  await stampProjects(write, [...left, ...joined]);
}
