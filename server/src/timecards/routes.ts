import { MAX_CARDS_PER_APPROVAL, submissionSchema } from '@triplicate/domain/timecards/decisions';
import { timecardDocument } from '@triplicate/domain/timecards/document';
import { reasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import { pdfResponse } from '../documents/pdf.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { approveTimecards, rejectTimecard, voidTimecard } from './decide.ts';
import { listTimecards, timecardFilterSchema } from './list.ts';
import { getTimecardDetail } from './queries.ts';
import { getWeekGrid, weekFilterSchema } from './week.ts';

const approvalSchema = z.object({
  cards: z
    .array(submissionSchema)
    .min(1, 'There are no timecards to approve.')
    .max(MAX_CARDS_PER_APPROVAL, 'That is too many timecards. Approve one project at a time.'),
});

const reasonedSchema = submissionSchema.omit({ id: true }).extend({ reason: reasonSchema });

export const timecardRoutes = new Hono<MemberEnv>()
  .get('/', officeOnly, valid('query', timecardFilterSchema), async (c) => {
    return c.json(await listTimecards(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })

  .get('/week', officeOnly, valid('query', weekFilterSchema), async (c) => {
    return c.json(await getWeekGrid(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })

  .post('/approve', officeOnly, valid('json', approvalSchema), async (c) => {
    await approveTimecards(c.var.services, c.var.viewer, c.req.valid('json').cards);
    return c.json({ status: 'approved' });
  })

  .get('/:id', validId, async (c) => {
    const { services, viewer } = c.var;
    return c.json(await getTimecardDetail(services.db, viewer, c.req.valid('param').id));
  })

  .get('/:id/pdf', validId, async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    const { timecard, project } = await getTimecardDetail(services.db, viewer, id);
    return pdfResponse(services, timecardDocument(timecard, project, viewer.company));
  })

  .post('/:id/reject', officeOnly, validId, valid('json', reasonedSchema), async (c) => {
    const decision = { ...c.req.valid('param'), ...c.req.valid('json') };

    await rejectTimecard(c.var.services, c.var.viewer, decision);
    return c.json({ status: 'rejected' });
  })

  .post('/:id/void', officeOnly, validId, valid('json', reasonedSchema), async (c) => {
    const decision = { ...c.req.valid('param'), ...c.req.valid('json') };

    await voidTimecard(c.var.services, c.var.viewer, decision);
    return c.json({ status: 'void' });
  });
