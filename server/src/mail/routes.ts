import { Hono } from 'hono';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import { beforeSchema } from '../database/paging.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { dismissMail, listFailingMail, resendMail } from './failing.ts';

export const mailRoutes = new Hono<MemberEnv>()
  .use(officeOnly)
  .get('/failing', valid('query', z.object({ before: beforeSchema })), async (c) => {
    const { services, viewer } = c.var;
    return c.json(await listFailingMail(services.db, viewer, c.req.valid('query').before));
  })
  .post('/:id/resend', validId, async (c) => {
    await resendMail(c.var.services, c.var.viewer, c.req.valid('param').id);
    return c.json({ ok: true });
  })
  .post('/:id/dismiss', validId, async (c) => {
    await dismissMail(c.var.services, c.var.viewer, c.req.valid('param').id);
    return c.json({ ok: true });
  });
