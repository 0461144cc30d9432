import { ticketDocument } from '@triplicate/domain/tickets/document';
import { isAbandoned } from '@triplicate/domain/tickets/ticket';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import { rosterOf } from '../approvals/roster.ts';
import { mayUse, officeOnly } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import { pdfResponse } from '../documents/pdf.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { submitAbandoned } from './abandoned.ts';
import { holdersOf } from './change-orders/queries.ts';
import { getCosts } from './costs.ts';
import { listTickets, ticketFilterSchema } from './list.ts';
import { getTicketDetail, ticketsVisibleTo } from './queries.ts';
import { voidTicket } from './void.ts';

export const ticketRoutes = new Hono<MemberEnv>()
  .use(officeOnly, mayUse('ticket'))
  .get('/', valid('query', ticketFilterSchema), async (c) => {
    return c.json(await listTickets(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })
  .get('/costs', valid('query', ticketFilterSchema.pick({ projectId: true })), async (c) => {
    return c.json(await getCosts(c.var.services, c.var.viewer, c.req.valid('query').projectId));
  })
  .get('/:id', validId, async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    const detail = await getTicketDetail(services.db, id, ticketsVisibleTo(viewer));
    const [holder] = await holdersOf(services.db, [id]);
    const roster = await rosterOf(services.db, viewer.company.id, detail.project.id);
    const abandoned = isAbandoned(detail.ticket, roster);
    return c.json({ ...detail, changeOrder: holder ?? null, abandoned });
  })
  .get('/:id/pdf', validId, async (c) => {
    const { services, viewer } = c.var;

    const detail = await getTicketDetail(
      services.db,
      c.req.valid('param').id,
      ticketsVisibleTo(viewer),
    );
    return pdfResponse(services, ticketDocument(detail));
  })
  .post('/:id/submit', validId, async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      submitAbandoned(write, viewer, id),
    );
    return c.json({ id });
  })
  .post('/:id/void', validId, valid('json', withReasonSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      voidTicket(write, viewer, id, c.req.valid('json').reason),
    );
    return c.json({ id });
  });
