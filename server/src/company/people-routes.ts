import { invitationSchema, personDetailsSchema } from '@triplicate/domain/company/invitation';
import { Hono } from 'hono';
import * as z from 'zod';
import { adminOnly } from '../auth/guards.ts';
import { limitEmails } from '../auth/request-rates.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { invite, inviteAgain } from './invitations.ts';
import { changePerson, listPeople, setActive } from './people.ts';

const activeSchema = z.object({ active: z.boolean() });

export const peopleRoutes = new Hono<MemberEnv>()
  .get('/', async (c) => {
    return c.json(await listPeople(c.var.services.db, c.var.viewer.company.id));
  })
  .post('/', adminOnly, limitEmails, valid('json', invitationSchema), async (c) => {
    return c.json(await invite(c.var.services, c.var.viewer, c.req.valid('json')));
  })
  .put('/:id', adminOnly, validId, valid('json', personDetailsSchema), async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await changePerson(c.var.services, c.var.viewer, id, c.req.valid('json')));
  })
  .put('/:id/active', adminOnly, validId, valid('json', activeSchema), async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await setActive(c.var.services, c.var.viewer, id, c.req.valid('json').active));
  })
  .post('/:id/invitation', adminOnly, limitEmails, validId, async (c) => {
    return c.json(await inviteAgain(c.var.services, c.var.viewer, c.req.valid('param').id));
  });
