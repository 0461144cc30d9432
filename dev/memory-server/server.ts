import { createHash, randomUUID } from 'node:crypto';
import { meOf, type Viewer } from '@triplicate/domain/auth/access';
import { signInSchema, WRONG_CODE } from '@triplicate/domain/auth/sign-in';
import type { Project } from '@triplicate/domain/projects/project';
import { changeSchema, pushSchema } from '@triplicate/domain/sync/protocol';
import { library } from '@triplicate/domain/templates/library';
import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { createRecords } from './records.ts';

interface Switches {
  delayMs: number;
  offline: boolean;
  /** Every signed-in request gets this answer. */
  refusal: { status: ContentfulStatusCode; message: string } | null;
}

function newViewer(): Viewer {
  const companyId = randomUUID();

  return {
    user: {
      id: randomUUID(),
      companyId,
      name: 'Dana Reyes',
      email: 'dana@example.test',
      role: 'field',
      projectIds: [],
    },
    company: {
      id: companyId,
      name: 'Ridgeline Electric',
      address: '',
      logoKey: null,
      timeZone: 'UTC',
      currency: 'USD',
      weekStartsOn: 1,
      modules: { pm: true, procurement: true },
    },
  };
}

function unsignedToken(email: string): string {
  const claims = { email, account: createHash('sha256').update(email).digest('hex') };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** The phone's routes for one user, with no database. `contract.test.ts` holds it to the real server. */
export function createMemoryServer() {
  const viewer = newViewer();
  const token = unsignedToken(viewer.user.email);
  const code = '246810';
  const switches: Switches = { delayMs: 0, offline: false, refusal: null };
  const files = new Map<string, ArrayBuffer>();
  const records = createRecords(viewer, (key) => files.has(key));

  const person = { ...viewer.user, active: true };
  records.publish('person', person);
  library.forEach((template) => records.publish('template', template));

  const app = new Hono()
    .get('/health', (c) => c.json({ ok: true }))
    .post('/auth/code', (c) => c.json({ sent: true }))
    .post('/auth/verify', async (c) => {
      const signIn = signInSchema.parse(await c.req.json());
      return signIn.code === code ? c.json({ token }) : c.json({ message: WRONG_CODE }, 401);
    })
    .use(async (c, next) => {
      if (c.req.header('authorization') !== `Bearer ${token}`) {
        return c.json({ message: 'Sign in again.' }, 401);
      }
      if (switches.refusal) {
        return c.json({ message: switches.refusal.message }, switches.refusal.status);
      }
      return next();
    })
    .post('/auth/sign-out', (c) => c.json({ signedIn: false }))
    .get('/me', (c) => c.json(meOf(viewer)))
    .post('/sync/push', async (c) => {
      const { deviceId, sentAt, changes } = pushSchema.parse(await c.req.json());
      const sender = { deviceId, sentAt: new Date(sentAt), receivedAt: new Date() };
      return c.json({
        results: changes.map((change) => records.receive(changeSchema.parse(change), sender)),
      });
    })
    .get('/sync/pull', (c) => {
      return c.json({
        ...records.changedSince(Number(c.req.query('since') ?? 0)),
        viewer,
        renewedToken: null,
      });
    })
    .post('/media', async (c) => {
      const { file, id = randomUUID() } = await c.req.parseBody<{ file: File; id: string }>();
      files.set(id, await file.arrayBuffer());
      return c.json({ remoteKey: id });
    })
    .get('/media/:key', (c) => {
      const bytes = files.get(c.req.param('key'));
      return bytes ? c.body(bytes) : c.json({ message: 'There is no such file.' }, 404);
    });

  async function fetch(url: string, init: RequestInit): Promise<Response> {
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    if (switches.offline) throw new TypeError('Network request failed');
    return app.request(url, init);
  }

  function addProject(details: Partial<Project> = {}): Project {
    const project: Project = {
      id: randomUUID(),
      name: 'Harbor View Clinic',
      number: '26-114',
      address: '',
      clientName: 'Northgate Builders',
      clientEmail: 'site@northgate.test',
      status: 'active',
      teamIds: [viewer.user.id],
      ...details,
    };

    viewer.user.projectIds.push(project.id);
    records.publish('project', project);
    return project;
  }

  const { publish, recordsOf } = records;
  return {
    url: 'http://memory.test',
    fetch,
    switches,
    viewer,
    token,
    code,
    files,
    addProject,
    publish,
    recordsOf,
  };
}
