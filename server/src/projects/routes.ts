import {
  newProjectSchema,
  projectDetailsSchema,
  teamSchema,
} from '@triplicate/domain/projects/details';
import { projectSchema } from '@triplicate/domain/projects/project';
import { Hono } from 'hono';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { createProject, setDetails, setStatus, setTeam } from './changes.ts';
import { listProjects } from './list.ts';

const statusSchema = projectSchema.pick({ status: true });

export const projectRoutes = new Hono<MemberEnv>()
  .get('/', async (c) => {
    return c.json(await listProjects(c.var.services.db, c.var.viewer));
  })
  .post('/', officeOnly, valid('json', newProjectSchema), async (c) => {
    return c.json(await createProject(c.var.services, c.var.viewer, c.req.valid('json')));
  })
  .put('/:id', officeOnly, validId, valid('json', projectDetailsSchema), async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await setDetails(c.var.services, c.var.viewer, id, c.req.valid('json')));
  })
  .put('/:id/team', officeOnly, validId, valid('json', teamSchema), async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await setTeam(c.var.services, c.var.viewer, id, c.req.valid('json').teamIds));
  })
  .put('/:id/status', officeOnly, validId, valid('json', statusSchema), async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await setStatus(c.var.services, c.var.viewer, id, c.req.valid('json').status));
  });
