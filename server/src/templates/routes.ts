import { templateSaveSchema } from '@triplicate/domain/templates/builder-rules';
import { templateSchema } from '@triplicate/domain/templates/template';
import { Hono } from 'hono';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { saveTemplate, setArchived } from './save.ts';
import { getVersions, listLatest } from './versions.ts';

const archivedSchema = templateSchema.pick({ archived: true });

export const templateRoutes = new Hono<MemberEnv>()
  .get('/', async (c) => {
    return c.json(await listLatest(c.var.services.db, c.var.viewer.company.id));
  })
  .post('/', officeOnly, valid('json', templateSaveSchema), async (c) => {
    return c.json(await saveTemplate(c.var.services, c.var.viewer, c.req.valid('json')));
  })
  .get('/:id', officeOnly, validId, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await getVersions(c.var.services.db, c.var.viewer.company.id, id));
  })
  .post('/:id/archived', officeOnly, validId, valid('json', archivedSchema), async (c) => {
    const { id } = c.req.valid('param');
    const { archived } = c.req.valid('json');
    return c.json(await setArchived(c.var.services, c.var.viewer, id, archived));
  });
