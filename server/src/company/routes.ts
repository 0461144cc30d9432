import { companySettingsSchema } from '@triplicate/domain/company/settings';
import { Hono } from 'hono';
import { adminOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { getChecklist, hideChecklist } from './checklist.ts';
import { saveSettings } from './settings.ts';

export const companyRoutes = new Hono<MemberEnv>()
  .put('/', adminOnly, valid('json', companySettingsSchema), async (c) => {
    return c.json(await saveSettings(c.var.services, c.var.viewer, c.req.valid('json')));
  })
  .get('/checklist', adminOnly, async (c) => {
    return c.json(await getChecklist(c.var.services.db, c.var.viewer.company));
  })
  .post('/checklist/hide', adminOnly, async (c) => {
    await hideChecklist(c.var.services, c.var.viewer.company.id);
    return c.json({ hidden: true });
  });
