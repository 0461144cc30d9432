import { describe, expect, it } from 'vitest';
import { buyingCompany } from '../../../../dev/fixtures/buying-company.ts';
import { newMaterial } from '../../../../dev/fixtures/lists.ts';
import {
  listedGoods,
  orderLine,
  requestChange,
  sendRequest,
  unlistedGoods,
} from '../../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../../testing/server.ts';

const server = await testServer();

async function requested() {
  const buying = await buyingCompany(server);
  const { foreman, manager, project } = buying;
  const request = await sendRequest(foreman, project.id);
  const path = `/api/material-requests/${request.id}`;

  return {
    ...buying,
    request,
    forLines: (...numbers) => ({
      requestId: request.id,
      lines: numbers.map((requestLine) => orderLine({ requestLine })),
    }),
    cancel: (reason = 'We have some in the yard') =>
      manager.request('POST', `${path}/cancel`, { reason }),
    asPulled: async () => (await foreman.pull()).recordsOf('materialRequest')[0],
  };
}

describe('a new request', () => {
  it('is emailed to the office, and not to the field', async () => {
    const { manager, foreman } = await requested();

    await server.deliverMail();

    expect(server.inbox.sentTo(manager.email)).toMatchObject([
      { text: expect.stringContaining('100 ea Wedge anchor') },
    ]);
    expect(server.inbox.sentTo(foreman.email)).toEqual([]);
  });

  it('is emailed to the admins when the project has no office user', async () => {
    const { company, admin, foreman, manager, project } = await buyingCompany(server);
    await company.leave(manager.id, project.id);

    await sendRequest(foreman, project.id);
    await server.deliverMail();

    expect(server.inbox.sentTo(admin.email)).toHaveLength(1);
  });

  it.each([
    [{ lines: [] }, 'Add at least one material'],
    [{ lines: [unlistedGoods('Strut nut', '0')] }, 'Enter more than 0'],
    [{ lines: [unlistedGoods('Strut nut', 'some')] }, 'Enter a number'],
    [{ lines: [unlistedGoods(' ')] }, 'Say what is needed'],
    [{ neededBy: '' }, 'Pick a date'],
  ])('is refused with %j', async (content, message) => {
    const { foreman, project } = await buyingCompany(server);

    expect(await foreman.push([requestChange(project.id, content)])).toMatchObject([
      { status: 422, message },
    ]);
  });

  it('is refused with another project’s material', async () => {
    const { company, foreman, project } = await buyingCompany(server);
    const material = newMaterial('Strut', { projectId: (await company.addProject()).id });
    await company.addLists({ materials: [material] });

    const [result] = await foreman.push([
      requestChange(project.id, { lines: [listedGoods(material, '1')] }),
    ]);

    expect(result.status).toBe(422);
  });

  it('can’t be rewritten once submitted', async () => {
    const { foreman, project, request } = await requested();

    const [result] = await foreman.push([
      requestChange(project.id, { note: 'More' }, { recordId: request.id }),
    ]);

    expect(result).toMatchObject({ status: 409, record: { note: '' } });
  });
});

it('queues requests by needed-by date, across pages', async () => {
  const { foreman, manager, project } = await buyingCompany(server);
  const dates = Array.from({ length: 60 }, (_, index) => `2027-02-${10 + ((index * 7) % 9)}`);
  const changes = dates.map((neededBy) => requestChange(project.id, { neededBy }));
  await foreman.push(changes.slice(0, 30));
  await foreman.push(changes.slice(30));

  const first = await manager.get('/api/material-requests');
  const second = await manager.get(`/api/material-requests?before=${first.next}`);

  expect([...first.rows, ...second.rows].map((row) => row.neededBy)).toEqual(dates.toSorted());
});

describe('ordering', () => {
  it('leaves a request waiting while a line is on no PO', async () => {
    const { issue, forLines, asPulled } = await requested();

    await issue(forLines(1));

    expect((await asPulled()).status).toBe('submitted');
  });

  it('names each line’s PO when a request is split', async () => {
    const { issue, forLines, asPulled } = await requested();

    const orders = [await issue(forLines(1)), await issue(forLines(2))];

    expect(await asPulled()).toMatchObject({
      status: 'ordered',
      lines: orders.map(({ id }) => ({ orderId: id })),
    });
  });

  it('gives a line to only one of two buyers who order it at once', async () => {
    const { manager, admin, draft, forLines } = await requested();

    const responses = await Promise.all(
      [manager, admin].map((buyer) =>
        buyer.request('POST', '/api/purchase-orders', draft(forLines(1))),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect((await manager.get('/api/purchase-orders')).rows).toHaveLength(1);
  });

  it.each([[[3]], [[1, 1]]])('refuses request lines %j', async (numbers) => {
    const { tryToIssue, forLines } = await requested();

    expect((await tryToIssue(forLines(...numbers))).status).toBe(422);
  });

  it('gives lines back to the request when their PO is voided', async () => {
    const { manager, issue, forLines, asPulled } = await requested();
    const order = await issue(forLines(1, 2));

    await manager.post(`/api/purchase-orders/${order.id}/void`, { reason: 'Out of stock' });

    expect(await asPulled()).toMatchObject({
      status: 'submitted',
      lines: [{ orderId: null }, { orderId: null }],
    });
  });
});

describe('cancelling', () => {
  it('shows the foreman the reason', async () => {
    const { cancel, asPulled } = await requested();

    await cancel('We have some in the yard');

    expect(await asPulled()).toMatchObject({
      status: 'cancelled',
      cancelReason: 'We have some in the yard',
    });
  });

  it('emails the foreman', async () => {
    const { cancel, foreman } = await requested();

    await cancel();
    await server.deliverMail();

    expect(server.inbox.sentTo(foreman.email)).toMatchObject([
      { subject: expect.stringContaining('was cancelled') },
    ]);
  });

  it('needs a reason', async () => {
    const { cancel } = await requested();

    expect((await cancel(' ')).status).toBe(422);
  });

  it('is refused once every line is ordered', async () => {
    const { cancel, issue, forLines } = await requested();
    await issue(forLines(1, 2));

    expect((await cancel()).status).toBe(409);
  });

  it('stops the request from being ordered', async () => {
    const { cancel, tryToIssue, forLines } = await requested();

    await cancel();

    expect((await tryToIssue(forLines(1))).status).toBe(409);
  });
});
