import { describe, expect, it } from 'vitest';
import { buyingCompany } from '../../../dev/fixtures/buying-company.ts';
import { receiptChange, requestChange, sendRequest } from '../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const LISTS = [
  'GET /suppliers',
  'POST /suppliers',
  'GET /material-requests',
  'GET /purchase-orders',
  'POST /purchase-orders',
  'GET /purchase-orders/export',
  'GET /purchase-orders/costs',
];
const READS = [
  'GET /material-requests/:request',
  'GET /purchase-orders/:order',
  'GET /purchase-orders/:order/pdf',
];
const CHANGES = [
  'POST /material-requests/:request/cancel',
  'POST /purchase-orders/:order/email',
  'POST /purchase-orders/:order/void',
  'POST /purchase-orders/receipts/:receipt/void',
];

async function companyWithRecords() {
  const buying = await buyingCompany(server);
  const order = await buying.issue();
  const records = {
    order,
    request: await sendRequest(buying.foreman, buying.project.id),
    receipt: await buying.foreman.send(receiptChange(order, ['60'])),
  };

  async function statusOf(user, route) {
    const [method, path] = route.replace(/:(\w+)/, (_match, name) => records[name].id).split(' ');
    return (
      await user.request(
        method,
        `/api${path}`,
        method === 'POST' ? { reason: 'A mistake' } : undefined,
      )
    ).status;
  }

  return { ...buying, order, statusOf };
}

describe('with procurement', async () => {
  const { company, foreman, statusOf } = await companyWithRecords();
  const elsewhere = await company.addUser('Lena Fischer', 'office');

  it.each(READS)('lets a foreman %s', async (route) => {
    expect(await statusOf(foreman, route)).toBe(200);
  });

  it.each([...LISTS, ...CHANGES])('refuses a foreman %s', async (route) => {
    expect(await statusOf(foreman, route)).toBe(403);
  });

  it.each([...READS, ...CHANGES])(
    'hides %s from a buyer who is not on the project',
    async (route) => {
      expect(await statusOf(elsewhere, route)).toBe(404);
    },
  );

  it.each(['/api/purchase-orders', '/api/material-requests'])(
    'lists nothing of it to them at %s',
    async (path) => {
      expect((await elsewhere.get(path)).rows).toEqual([]);
    },
  );
});

describe('without procurement', async () => {
  const { company, admin, project, order, statusOf } = await companyWithRecords();
  await company.change({ procurement: false });

  it.each([...LISTS, ...READS, ...CHANGES])('refuses an admin %s', async (route) => {
    expect(await statusOf(admin, route)).toBe(403);
  });

  it('refuses what a phone sends', async () => {
    expect(
      await admin.push([requestChange(project.id), receiptChange(order, ['1'])]),
    ).toMatchObject([{ status: 403 }, { status: 403 }]);
  });
});
