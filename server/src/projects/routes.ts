import { inArray } from 'drizzle-orm';
import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';
import { projectColumns } from './queries.ts';
import { projects } from './tables.ts';

export const projectRoutes = new Hono<MemberEnv>().get('/', async (c) => {
  const { services, viewer } = c.var;

  const rows = await services.db
    .select(projectColumns)
    .from(projects)
    .where(inArray(projects.id, viewer.user.projectIds))
    .orderBy(projects.status, projects.name);

  return c.json(rows);
});
