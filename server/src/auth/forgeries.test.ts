import { decode, sign } from 'hono/jwt';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { detailOf } from '../../../dev/fixtures/approvals.ts';
import { busyProject } from '../../../dev/fixtures/busy-project.ts';
import { clientOf } from '../../../dev/fixtures/client.ts';
import { newOrder } from '../../../dev/fixtures/purchasing.ts';
import { newInvitation, newProject } from '../../../dev/fixtures/setup.ts';
import { testServer } from '../../testing/server.ts';

const KINDS = ['form', 'timecard', 'ticket', 'materialRequest', 'receipt'];

const server = await testServer();
const ours = await busyProject(server);
const theirs = await busyProject(server);

async function statusOfPush(user, change) {
  const [result] = await user.push([change]);
  return result.status;
}

describe('what only the server may set', () => {
  const forged = {
    status: 'approved',
    number: 9999,
    flags: ['projectClosed'],
    total: '0.01',
    costTotal: '0.01',
    regHours: '99',
    signed: true,
    overReceived: true,
    voidReason: 'Forged',
    companyId: theirs.company.id,
    createdBy: ours.admin.id,
    authorName: 'Forged',
    receiverName: 'Forged',
    buyerName: 'Forged',
    submittedAt: '2020-01-01T00:00:00.000Z',
    receivedAt: '2020-01-01T00:00:00.000Z',
  };
  const takenBy = (record) =>
    Object.keys(forged).filter((key) => String(record[key]) === String(forged[key]));

  it.for(KINDS)('is ignored in a %s', async (kind) => {
    const change = await ours.changes[kind]();

    const record = await ours.foreman.send({
      ...change,
      content: { ...change.content, ...forged },
    });

    expect(takenBy(record)).toEqual([]);
  });

  it('is ignored in a purchase order', async () => {
    const order = { ...newOrder(ours.project.id, ours.supplier.id), ...forged };

    await ours.manager.post('/api/purchase-orders', order);

    const { rows } = await ours.manager.get('/api/purchase-orders');
    expect(takenBy(rows.find(({ id }) => id === order.id))).toEqual([]);
  });

  it('is ignored in a change order request', async () => {
    const path = `/api/change-orders/${await ours.make.changeOrder()}`;
    const { content, order } = await ours.manager.get(path);

    await ours.manager.put(path, { ...content, ...forged, version: order.version });

    expect(takenBy((await ours.manager.get(path)).order)).toEqual([]);
  });

  it.for([
    ['/api/people', newInvitation()],
    ['/api/projects', newProject()],
  ])('adds nothing to another company’s %s', async ([path, body]) => {
    const before = await theirs.admin.get(path);

    await ours.admin.post(path, { ...body, companyId: theirs.company.id });

    expect(await theirs.admin.get(path)).toEqual(before);
  });
});

describe('someone else’s id', () => {
  it.for(KINDS)('neither changes nor shows their %s', async (kind) => {
    const { id } = await theirs.foreman.send(await theirs.changes[kind]());

    const results = await ours.foreman.push([{ ...(await ours.changes[kind]()), recordId: id }]);

    expect(results).toMatchObject([{ status: 403, record: null }]);
  });

  it.for(['timecard', 'ticket', 'changeOrder', 'request', 'order', 'receipt'])(
    'of a %s can’t be given to a form',
    async (record) => {
      const form = { ...(await ours.changes.form()), recordId: await theirs.make[record]() };

      expect(await statusOfPush(ours.foreman, form)).toBe(403);
    },
  );

  it.for(['timecard', 'ticket', 'receipt'])(
    'on a %s leaves the signatures of their form alone',
    async (kind) => {
      const form = { id: await theirs.make.form() };
      const before = await detailOf(form, theirs.manager);

      await ours.foreman.push([{ ...(await ours.changes[kind]()), recordId: form.id }]);

      expect(await detailOf(form, theirs.manager)).toEqual(before);
    },
  );

  it('of a form can’t be given to a purchase order', async () => {
    const order = newOrder(ours.project.id, ours.supplier.id, { id: await ours.make.form() });

    expect((await ours.manager.request('POST', '/api/purchase-orders', order)).status).toBe(403);
  });
});

describe('someone else’s remoteKey', () => {
  it.for(['form', 'timecard', 'ticket', 'receipt'])('is refused in a %s', async (kind) => {
    const withForemansFiles = await ours.changes[kind]();

    expect(await ours.manager.push([withForemansFiles])).toMatchObject([
      { status: 422, message: 'A photo or signature in this record has not been uploaded.' },
    ]);
  });
});

describe('a token', () => {
  const { payload } = decode(ours.foreman.token);
  const statusWith = async (token) =>
    (await clientOf(server.url, token).request('GET', '/api/company/checklist')).status;

  it('is refused when another secret signed it', async () => {
    expect(await statusWith(await sign(payload, randomUUID(), 'HS256'))).toBe(401);
  });

  it('is refused when it says that it needs no signature', async () => {
    const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

    expect(await statusWith(`${encoded({ alg: 'none' })}.${encoded(payload)}.`)).toBe(401);
  });

  it('gives the role in the database, whichever it names', async () => {
    const { JWT_SECRET } = server.services.settings;

    expect(await statusWith(await sign({ ...payload, role: 'admin' }, JWT_SECRET, 'HS256'))).toBe(
      403,
    );
  });
});
