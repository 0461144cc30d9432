import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';
import { validId } from '../http/validate.ts';
import { formsVisibleTo, getFormDetail } from './queries.ts';

export const formRoutes = new Hono<MemberEnv>().get('/:id', validId, async (c) => {
  const { services, viewer } = c.var;
  return c.json(await getFormDetail(services.db, c.req.valid('param').id, formsVisibleTo(viewer)));
});
