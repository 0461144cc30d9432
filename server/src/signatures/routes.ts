import { newLinkSchema } from '@triplicate/domain/signatures/link-inputs';
import { kinds } from '@triplicate/domain/sync/kinds';
import { Hono } from 'hono';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import { limitEmails } from '../auth/request-rates.ts';
import { beforeSchema } from '../database/paging.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { getSigningStatus, listUnsigned, sendNewLink } from './follow-up.ts';

const filterSchema = z.object({ projectId: z.uuid().optional(), before: beforeSchema });
const validRecord = valid('param', z.object({ kind: z.enum(kinds), recordId: z.uuid() }));

export const signatureRoutes = new Hono<MemberEnv>()
  .get('/unsigned', officeOnly, valid('query', filterSchema), async (c) => {
    return c.json(await listUnsigned(c.var.services, c.var.viewer, c.req.valid('query')));
  })
  .get('/:kind/:recordId', validRecord, async (c) => {
    return c.json(await getSigningStatus(c.var.services, c.var.viewer, c.req.valid('param')));
  })
  .post(
    '/:kind/:recordId/links',
    officeOnly,
    limitEmails,
    validRecord,
    valid('json', newLinkSchema),
    async (c) => {
      const { services, viewer } = c.var;
      await sendNewLink(services, viewer, c.req.valid('param'), c.req.valid('json').recipient);
      return c.json({ ok: true });
    },
  );
