import {
  employeeInputSchema,
  materialInputSchema,
  placeSchema,
  tradeInputSchema,
} from '@triplicate/domain/lists/inputs';
import { listKindSchema } from '@triplicate/domain/lists/kinds';
import { Hono } from 'hono';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { formatSchema, spreadsheetResponse } from '../spreadsheets/export.ts';
import { addEmployee, addPriced, editEmployee, editPriced, setActive } from './edit.ts';
import { listSheet } from './export.ts';
import { listFilterSchema, pageOfEmployees, pageOfMaterials, pageOfTrades } from './pages.ts';
import { searchMaterialsOnOffer, tradesToChoose } from './queries.ts';
import { scopeFor } from './scope.ts';
import { listTables, materials, trades } from './tables.ts';

const validFilter = valid('query', listFilterSchema);

const newEmployeeSchema = employeeInputSchema.extend({ projectId: placeSchema.shape.projectId });
const newTradeSchema = tradeInputSchema.extend(placeSchema.shape);
const newMaterialSchema = materialInputSchema.extend(placeSchema.shape);

export const listRoutes = new Hono<MemberEnv>()
  .use(officeOnly)

  .get('/employees', validFilter, async (c) => {
    const filter = c.req.valid('query');
    const scope = scopeFor(c.var.viewer, filter.projectId);
    return c.json(await pageOfEmployees(c.var.services.db, scope, filter));
  })
  .post('/employees', valid('json', newEmployeeSchema), async (c) => {
    return c.json(await addEmployee(c.var, c.req.valid('json')));
  })
  .put('/employees/:id', validId, valid('json', employeeInputSchema), async (c) => {
    return c.json(await editEmployee(c.var, c.req.valid('param').id, c.req.valid('json')));
  })

  .get('/trades', validFilter, async (c) => {
    const filter = c.req.valid('query');
    const scope = scopeFor(c.var.viewer, filter.projectId);
    return c.json(await pageOfTrades(c.var.services.db, scope, filter));
  })
  .get('/trades/choices', validFilter, async (c) => {
    const scope = scopeFor(c.var.viewer, c.req.valid('query').projectId);
    return c.json(await tradesToChoose(c.var.services.db, scope));
  })
  .post('/trades', valid('json', newTradeSchema), async (c) => {
    return c.json(await addPriced(c.var, trades, c.req.valid('json')));
  })
  .put('/trades/:id', validId, valid('json', tradeInputSchema), async (c) => {
    return c.json(await editPriced(c.var, trades, c.req.valid('param').id, c.req.valid('json')));
  })

  .get('/materials', validFilter, async (c) => {
    const filter = c.req.valid('query');
    const scope = scopeFor(c.var.viewer, filter.projectId);
    return c.json(await pageOfMaterials(c.var.services.db, scope, filter));
  })
  .get('/materials/on-offer', validFilter, async (c) => {
    const { projectId, search } = c.req.valid('query');
    const scope = scopeFor(c.var.viewer, projectId);
    return c.json(await searchMaterialsOnOffer(c.var.services.db, scope, search));
  })
  .post('/materials', valid('json', newMaterialSchema), async (c) => {
    return c.json(await addPriced(c.var, materials, c.req.valid('json')));
  })
  .put('/materials/:id', validId, valid('json', materialInputSchema), async (c) => {
    return c.json(await editPriced(c.var, materials, c.req.valid('param').id, c.req.valid('json')));
  })

  .get(
    '/:kind/export',
    valid('param', z.object({ kind: listKindSchema })),
    valid('query', z.object({ projectId: z.uuid().optional(), format: formatSchema })),
    async (c) => {
      const { projectId, format } = c.req.valid('query');
      const scope = scopeFor(c.var.viewer, projectId);
      const sheet = await listSheet(c.var.services.db, c.req.valid('param').kind, scope);
      return spreadsheetResponse(format, sheet);
    },
  )
  .put(
    '/:kind/:id/active',
    valid('param', z.object({ kind: listKindSchema, id: z.uuid() })),
    valid('json', z.object({ active: z.boolean() })),
    async (c) => {
      const { kind, id } = c.req.valid('param');
      return c.json(await setActive(c.var, listTables[kind], id, c.req.valid('json').active));
    },
  );
