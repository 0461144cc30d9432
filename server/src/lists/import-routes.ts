import type { Viewer } from '@triplicate/domain/auth/access';
import { importChoicesSchema } from '@triplicate/domain/lists/import/fields';
import type { ImportEvent } from '@triplicate/domain/lists/import/progress';
import { MAX_IMPORT_BYTES } from '@triplicate/domain/lists/import/sheet';
import { listKindSchema, type ListKind } from '@triplicate/domain/lists/kinds';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { stream } from 'hono/streaming';
import type { Logger } from 'pino';
import * as z from 'zod';
import { officeOnly } from '../auth/guards.ts';
import type { MemberEnv } from '../http/env.ts';
import { SERVER_FAULT } from '../http/refusals.ts';
import { limitBody, valid } from '../http/validate.ts';
import { readInWorker } from './files/in-worker.ts';
import { checkSettled, previewImport, runImport, type Import } from './import.ts';
import { scopeFor } from './scope.ts';

/** Room for the form around a file of the largest size. */
const FORM_BYTES = 64 * 1024;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('The choices are not JSON.');
    return z.NEVER;
  }
});

const uploadSchema = z.object({
  file: z.instanceof(File, { error: 'Choose a file.' }),
  projectId: z.uuid().optional(),
  choices: jsonText.pipe(importChoicesSchema).default({}),
});

const validKind = valid('param', z.object({ kind: listKindSchema }));
const validUpload = valid('form', uploadSchema);

async function readUpload(
  viewer: Viewer,
  { kind }: { kind: ListKind },
  { file, projectId, choices }: z.infer<typeof uploadSchema>,
): Promise<Import> {
  const scope = scopeFor(viewer, projectId);
  const reading = await readInWorker({ kind, content: await file.bytes(), choices });
  return { kind, scope, choices, reading };
}

/** The status has gone out by the time that saving fails, so the failure is the last line. */
function failureOf(error: unknown, log: Logger): ImportEvent {
  if (error instanceof HTTPException) return { type: 'failed', message: error.message };

  log.error({ error }, 'An import failed');
  return { type: 'failed', message: `Nothing was imported. ${SERVER_FAULT}` };
}

export const importRoutes = new Hono<MemberEnv>()
  .use(officeOnly, limitBody(MAX_IMPORT_BYTES + FORM_BYTES))
  .post('/:kind/preview', validKind, validUpload, async (c) => {
    const upload = await readUpload(c.var.viewer, c.req.valid('param'), c.req.valid('form'));
    return c.json(await previewImport(c.var.services.db, upload));
  })
  .post('/:kind', validKind, validUpload, async (c) => {
    const { services, viewer } = c.var;
    const upload = await readUpload(viewer, c.req.valid('param'), c.req.valid('form'));
    checkSettled(upload);

    c.header('Content-Type', 'application/x-ndjson');
    return stream(c, async (lines) => {
      const send = (event: ImportEvent) => lines.writeln(JSON.stringify(event));

      // Progress is not waited for: a slow browser must not hold the company's lock.
      const saving = runImport(services, upload, (progress) => void send(progress));
      await send(await saving.catch((error) => failureOf(error, services.log)));
    });
  });
