import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';
import { listLatest } from './versions.ts';

export const templateRoutes = new Hono<MemberEnv>().get('/', async (c) => {
  return c.json(await listLatest(c.var.services.db, c.var.viewer.company.id));
});
