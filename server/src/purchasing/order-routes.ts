import { newOrderSchema } from '@triplicate/domain/purchasing/new-order';
import { orderDocument } from '@triplicate/domain/purchasing/document';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import { mayUse, officeOnly } from '../auth/guards.ts';
import { limitEmails } from '../auth/request-rates.ts';
import { writeToCompany } from '../company/write.ts';
import { pdfResponse } from '../documents/pdf.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { getProject } from '../projects/queries.ts';
import { formatSchema, spreadsheetResponse } from '../spreadsheets/export.ts';
import { costsByProject } from './orders/costs.ts';
import { emailOrder } from './orders/email.ts';
import { logSpreadsheet } from './orders/export.ts';
import { issueOrder } from './orders/issue.ts';
import { listOrders, orderFilterSchema } from './orders/log.ts';
import { getOrder, getOrderDetail } from './orders/queries.ts';
import { voidOrder } from './orders/void.ts';
import { voidReceipt } from './receipts/void.ts';

const exportSchema = orderFilterSchema.extend({ format: formatSchema });

export const orderRoutes = new Hono<MemberEnv>()
  .use(mayUse('purchaseOrder'))
  .get('/', officeOnly, valid('query', orderFilterSchema), async (c) => {
    return c.json(await listOrders(c.var.services, c.var.viewer, c.req.valid('query')));
  })
  .get('/export', officeOnly, valid('query', exportSchema), async (c) => {
    const { format, ...filter } = c.req.valid('query');
    return spreadsheetResponse(format, await logSpreadsheet(c.var.services, c.var.viewer, filter));
  })
  .get('/costs', officeOnly, async (c) =>
    c.json(await costsByProject(c.var.services.db, c.var.viewer)),
  )
  .get('/:id', validId, async (c) => {
    return c.json(await getOrderDetail(c.var.services.db, c.var.viewer, c.req.valid('param').id));
  })
  .get('/:id/pdf', validId, async (c) => {
    const { services, viewer } = c.var;
    const order = await getOrder(services.db, c.req.valid('param').id, viewer.user.projectIds);
    const project = await getProject(services.db, order.projectId);

    return pdfResponse(services, orderDocument(order, project, viewer.company));
  })
  .post('/', officeOnly, valid('json', newOrderSchema), async (c) => {
    const { services, viewer } = c.var;
    const sent = c.req.valid('json');

    return c.json(
      await writeToCompany(services, viewer.company.id, (write) => issueOrder(write, viewer, sent)),
    );
  })
  .post('/:id/email', officeOnly, limitEmails, validId, async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    const recipient = await writeToCompany(services, viewer.company.id, (write) =>
      emailOrder(write, viewer, id),
    );
    return c.json({ recipient });
  })
  .post('/:id/void', officeOnly, validId, valid('json', withReasonSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      voidOrder(write, viewer, id, c.req.valid('json').reason),
    );
    return c.json({ id });
  })
  .post('/receipts/:id/void', officeOnly, validId, valid('json', withReasonSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      voidReceipt(write, viewer, id, c.req.valid('json').reason),
    );
    return c.json({ id });
  });
