import { newRfiAnswerSchema } from '@triplicate/domain/forms/rfi';
import { Hono } from 'hono';
import { officeOnly } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { answerRfi } from './rfi-answer.ts';
import { countRfis, listRfis, rfiFilterSchema } from './rfi-log.ts';

export const rfiRoutes = new Hono<MemberEnv>()
  .get('/', valid('query', rfiFilterSchema), async (c) => {
    return c.json(await listRfis(c.var.services, c.var.viewer, c.req.valid('query')));
  })
  .get('/counts', valid('query', rfiFilterSchema.pick({ projectId: true })), async (c) => {
    return c.json(await countRfis(c.var.services, c.var.viewer, c.req.valid('query')));
  })
  .put('/:id/answer', officeOnly, validId, valid('json', newRfiAnswerSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      answerRfi(write, viewer, id, c.req.valid('json')),
    );
    return c.json({ id });
  });
