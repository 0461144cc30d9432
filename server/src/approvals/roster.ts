import { possibleApprovers } from '@triplicate/domain/approvals/approvers';
import type { Person } from '@triplicate/domain/company/person';
import type { Project } from '@triplicate/domain/projects/project';
import { builtOnce } from '@triplicate/domain/values/built-once';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { projectMembers } from '../projects/tables.ts';

/** The active people who can open a project. */
export interface Roster {
  team: Person[];
  /** The team, and the admins who are not on it. */
  everyone: Person[];
  includes(userId: string): boolean;
  defaultApproverIds(templateId: string): string[];
  projectStatus: Project['status'];
}

/** One statement, since every push of a form asks for it. */
const rosterQuery = builtOnce((db: Database) => {
  const companyId = sql.placeholder('companyId');
  const projectId = sql.placeholder('projectId');
  const { id, name, email, role, active } = users;
  const memberId = projectMembers.userId;
  const approvesTemplateIds = sql<string[]>`array(
    select template_id::text from approval_routes
    where project_id = ${projectId} and users.id = any(approver_ids))`;
  const projectStatus = sql<
    Project['status']
  >`(select status from projects where id = ${projectId})`;

  return db
    .select({ id, name, email, role, active, memberId, approvesTemplateIds, projectStatus })
    .from(users)
    .leftJoin(projectMembers, and(eq(memberId, id), eq(projectMembers.projectId, projectId)))
    .where(and(eq(users.companyId, companyId), or(isNotNull(memberId), eq(role, 'admin'))))
    .orderBy(name)
    .prepare('roster');
});

export async function rosterOf(
  db: Database,
  companyId: string,
  projectId: string,
): Promise<Roster> {
  const rows = await rosterQuery(db).execute({ companyId, projectId });
  const everyone = possibleApprovers(rows, { teamIds: rows.flatMap((row) => row.memberId ?? []) });

  return {
    everyone,
    team: everyone.filter((person) => person.memberId !== null),
    includes: (userId) => everyone.some((person) => person.id === userId),
    defaultApproverIds: (templateId) =>
      everyone
        .filter((person) => person.approvesTemplateIds.includes(templateId))
        .map((person) => person.id),
    // A company always has an admin, so there is a row.
    projectStatus: found(rows[0], 'project').projectStatus,
  };
}
