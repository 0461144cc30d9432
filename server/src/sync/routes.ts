import { pushSchema, type PullPage } from '@triplicate/domain/sync/protocol';
import { Hono } from 'hono';
import * as z from 'zod';
import { renewedToken } from '../auth/sessions.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validBatch } from '../http/validate.ts';
import { sinceSchema } from './cursor.ts';
import { pull } from './pull.ts';
import { answerPush } from './push.ts';

export const syncRoutes = new Hono<MemberEnv>()
  .post('/push', validBatch(pushSchema), async (c) => {
    const { services, viewer } = c.var;
    const { deviceId, sentAt, changes } = c.req.valid('json');
    const sender = { deviceId, sentAt: new Date(sentAt), receivedAt: services.now() };

    return c.json(await answerPush({ services, viewer, sender }, changes));
  })
  .get('/pull', valid('query', z.object({ since: sinceSchema })), async (c) => {
    const { services, session, viewer } = c.var;

    const page: PullPage = {
      ...(await pull(services.db, viewer, session.stamp, c.req.valid('query').since)),
      viewer,
      renewedToken: await renewedToken(services, session),
    };
    return c.json(page);
  });
