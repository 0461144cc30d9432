import { withReasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import { mayUse, officeOnly } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { cancelRequest } from './requests/cancel.ts';
import { getRequestDetail } from './requests/queries.ts';
import { listRequests, requestFilterSchema } from './requests/queue.ts';

export const requestRoutes = new Hono<MemberEnv>()
  .use(mayUse('materialRequest'))
  .get('/', officeOnly, valid('query', requestFilterSchema), async (c) => {
    return c.json(await listRequests(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })
  .get('/:id', validId, async (c) => {
    return c.json(await getRequestDetail(c.var.services.db, c.var.viewer, c.req.valid('param').id));
  })
  .post('/:id/cancel', officeOnly, validId, valid('json', withReasonSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      cancelRequest(write, viewer, id, c.req.valid('json').reason),
    );
    return c.json({ id });
  });
