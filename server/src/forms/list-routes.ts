import { Hono } from 'hono';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { spreadsheetResponse } from '../spreadsheets/export.ts';
import { answersSheet, formExportSchema } from './export.ts';
import { formFilterSchema, listForms } from './list.ts';

export const formListRoutes = new Hono<MemberEnv>()
  .get('/', valid('query', formFilterSchema), async (c) => {
    return c.json(await listForms(c.var.services.db, c.var.viewer, c.req.valid('query')));
  })
  .get('/export', officeOnly, valid('query', formExportSchema), async (c) => {
    const query = c.req.valid('query');
    return spreadsheetResponse(
      query.format,
      await answersSheet(c.var.services.db, c.var.viewer, query),
    );
  });
