import { Hono } from 'hono';
import * as z from 'zod';
import { beforeSchema } from '../database/paging.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { listHistory } from './queries.ts';

const filterSchema = z.object({
  projectId: z.uuid().optional(),
  recordId: z.uuid().optional(),
  before: beforeSchema,
});

export const historyRoutes = new Hono<MemberEnv>().get(
  '/',
  valid('query', filterSchema),
  async (c) => {
    return c.json(await listHistory(c.var.services.db, c.var.viewer, c.req.valid('query')));
  },
);
