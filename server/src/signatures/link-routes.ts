import { decliningSchema, signingSchema } from '@triplicate/domain/signatures/link-inputs';
import { Hono } from 'hono';
import { limitLinkCaller } from '../auth/request-rates.ts';
import { getCompany } from '../company/queries.ts';
import { pdfResponse } from '../documents/pdf.ts';
import { filesOf, printable } from '../documents/pictures.ts';
import type { PublicEnv } from '../http/env.ts';
import { found } from '../http/refusals.ts';
import { valid } from '../http/validate.ts';
import type { Services } from '../services.ts';
import { declineByLink, signByLink } from './answer.ts';
import { signableOf } from './signables.ts';
import { getLink, getOpenRequest } from './tokens.ts';

/** A link that has ended shows nothing of its record. */
async function pageOfLink({ db, now }: Services, token: string) {
  const { request, state } = await getLink(db, token, now());
  const { name: companyName } = await getCompany(db, request.companyId);
  if (state !== 'open') return { state, companyName };

  const signable = signableOf(request.kind);
  return {
    state,
    companyName,
    document: await signable.documentOf(db, request.recordId),
    consent: signable.consent,
    canDecline: signable.onDeclined !== undefined,
  };
}

async function documentOfLink({ db, now }: Services, token: string) {
  const { kind, recordId } = await getOpenRequest(db, token, now());
  return signableOf(kind).documentOf(db, recordId);
}

/** For a client with no account. Mail scanners open links too, so only a POST uses one up. */
export const linkRoutes = new Hono<PublicEnv>()
  .use(limitLinkCaller, async (c, next) => {
    c.header('Cache-Control', 'no-store');
    await next();
  })
  .get('/:token', async (c) => c.json(await pageOfLink(c.var.services, c.req.param('token'))))
  .get('/:token/pdf', async (c) => {
    const { services } = c.var;
    return pdfResponse(services, await documentOfLink(services, c.req.param('token')));
  })
  .get('/:token/pictures/:key', async (c) => {
    const { services } = c.var;
    const { token, key } = c.req.param();

    const files = await filesOf(services.db, await documentOfLink(services, token));
    const file = files.find((shown) => shown.key === key);
    const jpeg = await printable(await services.mediaStore.read(found(file, 'picture')));
    return c.body(new Uint8Array(jpeg), 200, { 'Content-Type': 'image/jpeg' });
  })
  .post('/:token/sign', valid('json', signingSchema), async (c) => {
    await signByLink(c.var.services, c.req.param('token'), c.req.valid('json'));
    return c.json({ ok: true });
  })
  .post('/:token/decline', valid('json', decliningSchema), async (c) => {
    await declineByLink(c.var.services, c.req.param('token'), c.req.valid('json'));
    return c.json({ ok: true });
  });
