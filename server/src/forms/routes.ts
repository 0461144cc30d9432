import { signaturesOf } from '@triplicate/domain/forms/answers';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { Hono } from 'hono';
import { approvalsOf } from '../approvals/queries.ts';
import { officeOnly } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { pdfResponse } from '../documents/pdf.ts';
import type { MemberEnv } from '../http/env.ts';
import { valid, validId } from '../http/validate.ts';
import { witnessedSignatures } from '../signatures/queries.ts';
import { printForm } from './print.ts';
import { formsVisibleTo, getFormDetail, type FormDetail } from './queries.ts';
import { voidForm } from './void.ts';

/** Those in the submitted answers, and none from a rejected form's rework. */
async function signaturesIn(db: Database, { form }: FormDetail) {
  const ids = signaturesOf(form.values).map(({ id }) => id);
  const witnessed = await witnessedSignatures(db, [form.id]);

  return witnessed.filter(({ id }) => ids.includes(id));
}

export const formRoutes = new Hono<MemberEnv>()
  .get('/:id', validId, async (c) => {
    const { db } = c.var.services;
    const { id } = c.req.valid('param');
    const detail = await getFormDetail(db, id, formsVisibleTo(c.var.viewer));

    const [approvals, signatures] = await Promise.all([
      approvalsOf(db, id),
      signaturesIn(db, detail),
    ]);
    return c.json({ ...detail, approvals, signatures });
  })
  .get('/:id/pdf', validId, async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');
    const detail = await getFormDetail(services.db, id, formsVisibleTo(viewer));

    return pdfResponse(services, await printForm(services.db, detail));
  })
  .post('/:id/void', officeOnly, validId, valid('json', withReasonSchema), async (c) => {
    const { services, viewer } = c.var;
    const { id } = c.req.valid('param');

    await writeToCompany(services, viewer.company.id, (write) =>
      voidForm(write, viewer, id, c.req.valid('json').reason),
    );
    return c.json({ id });
  });
