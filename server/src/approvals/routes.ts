import { verdictSchema } from '@triplicate/domain/approvals/approval';
import { defaultApproversSchema } from '@triplicate/domain/approvals/approvers';
import { Hono } from 'hono';
import * as z from 'zod';
import { checkOnProject, officeOnly } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { decide } from './decide.ts';
import { listDefaultApprovers, setDefaultApprovers } from './defaults.ts';
import { listWaiting, waitingFilterSchema } from './queries.ts';
import { reassign } from './reassign.ts';

const ofProjectSchema = z.object({ projectId: z.uuid() });
const substituteSchema = z.object({ approverId: z.uuid('Pick who should approve it') });

export const approvalRoutes = new Hono<MemberEnv>()
  .get('/', valid('query', waitingFilterSchema), async (c) => {
    return c.json(await listWaiting(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })
  .get('/defaults', valid('query', ofProjectSchema), async (c) => {
    const { projectId } = c.req.valid('query');
    checkOnProject(c.var.viewer, projectId);

    return c.json(await listDefaultApprovers(c.var.services.db, projectId));
  })
  .put('/defaults', officeOnly, valid('json', defaultApproversSchema), async (c) => {
    const { services, viewer } = c.var;
    const defaults = c.req.valid('json');
    checkOnProject(viewer, defaults.projectId);

    await writeToCompany(services, viewer.company.id, (write) =>
      setDefaultApprovers(write, defaults),
    );
    return c.json(defaults);
  })
  .post('/:id/decision', validId, valid('json', verdictSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      decide(write, viewer, { approvalId: id, verdict: c.req.valid('json'), decidedAt: write.now }),
    );
    return c.json({ id });
  })
  .post('/:id/reassign', officeOnly, validId, valid('json', substituteSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      reassign(write, viewer, id, c.req.valid('json').approverId),
    );
    return c.json({ id });
  });
