import { supplierSchema } from '@triplicate/domain/purchasing/supplier';
import { Hono } from 'hono';
import { mayUse } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import { listSuppliers, saveSupplier } from './suppliers.ts';

export const supplierRoutes = new Hono<MemberEnv>()
  .use(mayUse('supplier'))
  .get('/', async (c) => c.json(await listSuppliers(c.var.services.db, c.var.viewer.company.id)))
  .post('/', valid('json', supplierSchema), async (c) => {
    const { services, viewer } = c.var;
    const supplier = c.req.valid('json');

    return c.json(
      await writeToCompany(services, viewer.company.id, (write) => saveSupplier(write, supplier)),
    );
  });
