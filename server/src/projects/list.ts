import type { Viewer } from '@triplicate/domain/auth/access';
import type { Project } from '@triplicate/domain/projects/project';
import { inArray } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { projectColumns } from './queries.ts';
import { projects } from './tables.ts';

export function listProjects(db: Database, viewer: Viewer): Promise<Project[]> {
  return db
    .select(projectColumns)
    .from(projects)
    .where(inArray(projects.id, viewer.user.projectIds))
    .orderBy(projects.status, projects.name);
}
