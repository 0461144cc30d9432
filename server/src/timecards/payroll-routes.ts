import { exportRequestSchema, payPeriodSchema } from '@triplicate/domain/timecards/payroll';
import { Hono } from 'hono';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { formatSchema, spreadsheetResponse } from '../spreadsheets/export.ts';
import { payrollSheet } from './payroll-sheet.ts';
import { createExport, exportsOfCard, previewPayroll } from './payroll.ts';

export const payrollRoutes = new Hono<MemberEnv>()
  .use(officeOnly)

  .get('/preview', valid('query', payPeriodSchema), async (c) => {
    return c.json(await previewPayroll(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })

  .get('/exports', valid('query', z.object({ timecardId: z.uuid() })), async (c) => {
    const { timecardId } = c.req.valid('query');
    return c.json(await exportsOfCard(c.var.services.db, c.var.viewer, timecardId));
  })

  .post('/exports', valid('json', exportRequestSchema), async (c) => {
    return c.json(await createExport(c.var.services, c.var.viewer, c.req.valid('json')));
  })

  .get('/exports/:id', validId, valid('query', z.object({ format: formatSchema })), async (c) => {
    const sheet = await payrollSheet(c.var.services.db, c.var.viewer, c.req.valid('param').id);
    return spreadsheetResponse(c.req.valid('query').format, sheet);
  });
