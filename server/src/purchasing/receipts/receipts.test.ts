import { signedContentOf } from '@triplicate/domain/purchasing/receipt';
import { describe, expect, it } from 'vitest';
import { buyingCompany } from '../../../../dev/fixtures/buying-company.ts';
import { uploadPhoto, uploadSignature } from '../../../../dev/fixtures/pictures.ts';
import { orderLine, receiptChange, receiptContent } from '../../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../../testing/server.ts';

const server = await testServer();

async function ordered(...quantities) {
  const buying = await buyingCompany(server);
  const { foreman, manager } = buying;
  const order = await buying.issue({
    lines: quantities.map((qty) => orderLine({ qty })),
    emailSupplier: false,
  });

  return {
    ...buying,
    order,
    receive: (...arrived) => foreman.send(receiptChange(order, arrived)),
    signFor: (...arrived) =>
      uploadSignature(
        foreman,
        { signerName: 'Dana Reyes', signerRole: 'user' },
        signedContentOf(receiptContent(order, arrived)),
      ),
    inLog: async () => (await manager.get('/api/purchase-orders')).rows[0],
    detail: () => manager.get(`/api/purchase-orders/${order.id}`),
    voidReceipt: ({ id }) =>
      manager.post(`/api/purchase-orders/receipts/${id}/void`, { reason: 'Entered twice' }),
  };
}

it('is partial after 60 of 100', async () => {
  const { receive, inLog } = await ordered('100');

  await receive('60');

  expect(await inLog()).toMatchObject({ status: 'partial', overReceived: false });
});

it('is over-received after 50 more', async () => {
  const { receive, inLog } = await ordered('100');
  await receive('60');

  expect(await receive('50')).toMatchObject({ overReceived: true });
  expect(await inLog()).toMatchObject({ status: 'received', overReceived: true });
});

it('meets 3.3 exactly with 1.1 and then 2.2', async () => {
  const { foreman, order, inLog } = await ordered('3.3');

  await foreman.push([receiptChange(order, ['1.1']), receiptChange(order, ['2.2'])]);

  expect(await inLog()).toMatchObject({ status: 'received', overReceived: false });
});

it('is partial when one of two lines of the same material gets both quantities', async () => {
  const { receive, inLog } = await ordered('100', '100');

  await receive('200');

  expect((await inLog()).status).toBe('partial');
});

it('counts a receipt once when it is pushed three times at once', async () => {
  const { foreman, order, detail } = await ordered('100');
  const change = receiptChange(order, ['60']);

  await Promise.all([change, change, change].map((same) => foreman.send(same)));

  expect((await detail()).order.lines).toMatchObject([{ received: '60' }]);
});

it.each([
  ['an empty receipt', [], /at least one line/],
  ['a receipt of nothing', ['0'], /more than 0/],
  ['a negative receipt', ['-5'], /0 or more/],
  ['a line that the order lacks', [null, '5'], /not on PO-0001/],
])('refuses %s', async (_what, quantities, message) => {
  const { foreman, order } = await ordered('100');

  expect(await foreman.push([receiptChange(order, quantities)])).toMatchObject([
    { status: 422, message: expect.stringMatching(message) },
  ]);
});

it('refuses a receipt for another project’s order', async () => {
  const { order } = await ordered('100');
  const { foreman: outsider, project } = await buyingCompany(server);

  const [result] = await outsider.push([
    receiptChange(order, ['60'], {}, { projectId: project.id }),
  ]);

  expect(result.status).toBe(422);
});

it.each(['submit', 'delete'])('keeps a stored receipt whole against a later %s', async (intent) => {
  const { foreman, order, receive, detail } = await ordered('100');
  const receipt = await receive('60');

  await foreman.push([receiptChange(order, ['5'], {}, { recordId: receipt.id, intent })]);

  expect((await detail()).receipts).toEqual([receipt]);
});

it('shows the office the delivery ticket', async () => {
  const { foreman, manager, order, detail } = await ordered('100');
  const photo = { ...(await uploadPhoto(foreman)), caption: 'Ticket 88213' };

  await foreman.send(receiptChange(order, ['60'], { photos: [photo] }));

  expect((await detail()).receipts[0].photos).toEqual([photo]);
  expect((await manager.request('GET', `/media/${photo.id}`)).status).toBe(200);
});

it('shows the office who signed', async () => {
  const { foreman, order, signFor, detail } = await ordered('100');

  await foreman.send(receiptChange(order, ['60'], { signature: await signFor('60') }));

  expect((await detail()).signatures).toMatchObject([
    { signerName: 'Dana Reyes', clockFlagged: false },
  ]);
});

it('refuses a signature that was given for other quantities', async () => {
  const { foreman, order, signFor } = await ordered('100');

  const [result] = await foreman.push([
    receiptChange(order, ['90'], { signature: await signFor('60') }),
  ]);

  expect(result.message).toMatch(/changed after it was signed/);
});

describe('voiding a receipt', () => {
  it('takes the order back to pending', async () => {
    const { receive, voidReceipt, inLog } = await ordered('100');

    await voidReceipt(await receive('100'));

    expect(await inLog()).toMatchObject({ status: 'pending', receivedCost: '0.00' });
  });

  it('tells phones that a later receipt is no longer over', async () => {
    const { foreman, receive, voidReceipt } = await ordered('100');
    const [first, second] = [await receive('60'), await receive('60')];
    const { next } = await foreman.pull();

    await voidReceipt(first);

    expect((await foreman.pull(next)).recordsOf('receipt')).toContainEqual({
      ...second,
      overReceived: false,
    });
  });
});

describe('a receipt for an order that was voided meanwhile', () => {
  async function receiveAfterVoid() {
    const scene = await ordered('100');
    await scene.manager.post(`/api/purchase-orders/${scene.order.id}/void`, {
      reason: 'Not needed',
    });
    await scene.receive('60');

    return scene;
  }

  it('marks the order, which stays void', async () => {
    const { inLog } = await receiveAfterVoid();

    expect(await inLog()).toMatchObject({ status: 'void', afterVoid: true });
  });

  it('is emailed to the office', async () => {
    const { manager } = await receiveAfterVoid();

    await server.deliverMail();

    expect(server.inbox.sentTo(manager.email)).toMatchObject([
      { subject: expect.stringContaining('void PO-0001') },
    ]);
  });
});
