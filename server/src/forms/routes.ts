import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { formFilterSchema, listForms } from './list.ts';
import { formsVisibleTo, getFormDetail } from './queries.ts';

export const formRoutes = new Hono<MemberEnv>()
  .get('/', valid('query', formFilterSchema), async (c) => {
    return c.json(await listForms(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })
  .get('/:id', validId, async (c) => {
    const { services, viewer } = c.var;
    return c.json(
      await getFormDetail(services.db, c.req.valid('param').id, formsVisibleTo(viewer)),
    );
  });
