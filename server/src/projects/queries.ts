import type { Flag } from '@triplicate/domain/history/flags';
import type { Project } from '@triplicate/domain/projects/project';
import { builtOnce } from '@triplicate/domain/values/built-once';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { projects } from './tables.ts';

export const projectColumns = {
  id: projects.id,
  name: projects.name,
  number: projects.number,
  address: projects.address,
  clientName: projects.clientName,
  clientEmail: projects.clientEmail,
  status: projects.status,
  teamIds: sql<
    string[]
  >`array(select user_id::text from project_members where project_id = projects.id)`,
};

const projectQuery = builtOnce((db: Database) =>
  db
    .select(projectColumns)
    .from(projects)
    .where(eq(projects.id, sql.placeholder('id')))
    .prepare('project'),
);

/** Checks no access: the caller has. */
export async function getProject(db: Database, id: string): Promise<Project> {
  const [project] = await projectQuery(db).execute({ id });
  return found(project, 'project');
}

/** The flags that any record gets by arriving on a project with this status. */
export function flagsOnArrival(status: Project['status']): Flag[] {
  return status === 'closed' ? ['projectClosed'] : [];
}

export async function arrivalFlags(db: Database, projectId: string): Promise<Flag[]> {
  return flagsOnArrival((await getProject(db, projectId)).status);
}
