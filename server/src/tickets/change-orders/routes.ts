import {
  editSchema,
  gatheringSchema,
  sendingSchema,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { changeOrderDocument } from '@triplicate/domain/tickets/change-orders/document';
import { markupsSchema } from '@triplicate/domain/tickets/change-orders/markups';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import * as z from 'zod';
import { checkOnProject, mayUse } from '../../auth/guards.ts';
import { writeToCompany, type Write } from '../../company/write.ts';
import { pdfResponse } from '../../documents/pdf.ts';
import type { MemberEnv } from '../../http/env.ts';
import { valid, validId } from '../../http/validate.ts';
import { formatSchema, spreadsheetResponse } from '../../spreadsheets/export.ts';
import { getDefaultMarkups, setDefaultMarkups } from './default-markups.ts';
import { gatherTickets, saveDraft } from './drafts.ts';
import { listChangeOrders, logFilterSchema, logSheet, totalsByStatus } from './log.ts';
import { changeOrdersVisibleTo, getChangeOrderDetail } from './queries.ts';
import { reviseChangeOrder, sendChangeOrder, voidChangeOrder } from './steps.ts';

type Caller = MemberEnv['Variables'];

function writeAs<Result>({ services, viewer }: Caller, work: (write: Write) => Promise<Result>) {
  return writeToCompany(services, viewer.company.id, work);
}

function detailFor({ services, viewer }: Caller, id: string) {
  return getChangeOrderDetail(services.db, id, changeOrdersVisibleTo(viewer));
}

export const changeOrderRoutes = new Hono<MemberEnv>()
  .use(mayUse('changeOrder'))
  .get('/', valid('query', logFilterSchema), async (c) => {
    return c.json(await listChangeOrders(c.var.services, c.var.viewer, c.req.valid('query')));
  })
  .get('/totals', valid('query', logFilterSchema.pick({ projectId: true })), async (c) => {
    return c.json(
      await totalsByStatus(c.var.services, c.var.viewer, c.req.valid('query').projectId),
    );
  })
  .get('/export', valid('query', logFilterSchema.extend({ format: formatSchema })), (c) => {
    const { format, ...filter } = c.req.valid('query');
    // A CSV's rows are read only after its status has been sent.
    if (filter.projectId) checkOnProject(c.var.viewer, filter.projectId);

    return spreadsheetResponse(format, logSheet(c.var.services, c.var.viewer, filter));
  })
  .get('/default-markups/:id', validId, async (c) => {
    const { id: projectId } = c.req.valid('param');
    checkOnProject(c.var.viewer, projectId);

    return c.json({ markups: await getDefaultMarkups(c.var.services.db, projectId) });
  })
  .put(
    '/default-markups/:id',
    validId,
    valid('json', z.object({ markups: markupsSchema })),
    async (c) => {
      const { id: projectId } = c.req.valid('param');
      const { markups } = c.req.valid('json');
      checkOnProject(c.var.viewer, projectId);

      await writeAs(c.var, (write) => setDefaultMarkups(write, projectId, markups));
      return c.json({ markups });
    },
  )
  .post('/', valid('json', gatheringSchema), async (c) => {
    const gathering = c.req.valid('json');
    return c.json(await writeAs(c.var, (write) => gatherTickets(write, c.var.viewer, gathering)));
  })
  .get('/:id', validId, async (c) => c.json(await detailFor(c.var, c.req.valid('param').id)))
  .get('/:id/pdf', validId, async (c) => {
    const detail = await detailFor(c.var, c.req.valid('param').id);
    return pdfResponse(c.var.services, changeOrderDocument(detail));
  })
  .put('/:id', validId, valid('json', editSchema), async (c) => {
    const { id } = c.req.valid('param');
    const edit = c.req.valid('json');
    return c.json(await writeAs(c.var, (write) => saveDraft(write, c.var.viewer, id, edit)));
  })
  .post('/:id/send', validId, valid('json', sendingSchema), async (c) => {
    const { id } = c.req.valid('param');
    await writeAs(c.var, (write) => sendChangeOrder(write, c.var.viewer, id, c.req.valid('json')));
    return c.json({ id });
  })
  .post('/:id/revise', validId, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await writeAs(c.var, (write) => reviseChangeOrder(write, c.var.viewer, id)));
  })
  .post('/:id/void', validId, valid('json', withReasonSchema), async (c) => {
    const { id } = c.req.valid('param');
    const { reason } = c.req.valid('json');
    await writeAs(c.var, (write) => voidChangeOrder(write, c.var.viewer, id, reason));
    return c.json({ id });
  });
