import { Hono } from 'hono';
import { formRoutes } from './forms/routes.ts';
import { historyRoutes } from './history/routes.ts';
import type { MemberEnv } from './http/env.ts';
import { liveRoutes } from './live/routes.ts';
import { projectRoutes } from './projects/routes.ts';

/** The office's routes, under `/api`. */
export const apiRoutes = new Hono<MemberEnv>();

apiRoutes.route('/events', liveRoutes);
apiRoutes.route('/history', historyRoutes);
apiRoutes.route('/projects', projectRoutes);
apiRoutes.route('/forms', formRoutes);
apiRoutes.all('*', (c) => c.notFound());
