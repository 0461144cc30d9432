import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { formFilterSchema, listForms } from './list.ts';

export const formListRoutes = new Hono<MemberEnv>().get(
  '/',
  valid('query', formFilterSchema),
  async (c) => {
    return c.json(await listForms(c.var.services.db, c.var.viewer, c.req.valid('query')));
  },
);
