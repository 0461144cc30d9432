import { describe, expect, it } from 'vitest';
import { issueOrder } from '@/lib/purchasing/buying';
import { findOrder, listOrders } from '@/lib/purchasing/orders';
import { findReceipt, submitReceipt } from '@/lib/purchasing/receipts';
import { findRequest, submitRequest } from '@/lib/purchasing/requests';
import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import { receiptContent, requestContent } from '../dev/fixtures/purchasing.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf, takePhotos } from './phone.ts';

const server = await testServer();

const noAnswer = () => Promise.reject(new TypeError('Network request failed'));
const badGateway = () => new Response('', { status: 502 });

/** An order for 100, on the foreman's phone. */
async function orderOnPhone() {
  const buying = await buyingCompany(server);
  const order = await buying.issue();

  return { ...buying, order, phone: await phoneOf(server, buying.foreman) };
}

const asSeenOn = ({ account }, order) => findOrder(account.db, order.id);

function receive(phone, order, qty, content) {
  const editor = { kind: 'receipt', projectId: order.projectId, orderId: order.id };
  return submitReceipt(
    phone.account,
    editor,
    asSeenOn(phone, order),
    receiptContent(order, [qty], content),
  );
}

it('numbers a request once it has synced', async () => {
  const { phone, project } = await orderOnPhone();
  const request = submitRequest(
    phone.account,
    { kind: 'materialRequest', projectId: project.id },
    requestContent(),
  );

  await phone.sync();

  expect(findRequest(phone.account.db, request.id)).toMatchObject({
    number: 1,
    lines: request.lines,
  });
});

it('takes no correction of a request that has reached the office', async () => {
  const { phone, project } = await orderOnPhone();
  const editor = { kind: 'materialRequest', projectId: project.id };
  const request = submitRequest(phone.account, editor, requestContent());
  await phone.sync();

  const correct = () =>
    submitRequest(
      phone.account,
      { ...editor, requestId: request.id },
      requestContent({ note: 'More' }),
    );

  expect(correct).toThrow(/sent meanwhile/);
});

it('lists an order under the status that its unsent receipts give it', async () => {
  const { phone, order, project } = await orderOnPhone();
  const countOf = (status) =>
    listOrders(phone.account.db, { projectId: project.id, status }, 10).length;

  receive(phone, order, '100');

  expect(['pending', 'partial', 'received'].map(countOf)).toEqual([0, 0, 1]);
});

it('agrees with the server on 60 and then 50 of 100, received wholly offline', async () => {
  const { phone, order, manager } = await orderOnPhone();
  const offline = [receive(phone, order, '60'), receive(phone, order, '50')];

  await phone.sync();

  const { receipts } = await manager.get(`/api/purchase-orders/${order.id}`);
  expect(offline).toMatchObject([{ overReceived: false }, { overReceived: true }]);
  expect(receipts).toMatchObject([{ overReceived: false }, { overReceived: true }]);
});

it.each([
  ['is unsent', noAnswer],
  [
    'was pulled before its push was answered',
    (url, init) => (url.endsWith('/push') ? fetch(url, init).then(badGateway) : fetch(url, init)),
  ],
  [
    'was pushed with no pull after it',
    (url, init) => (url.endsWith('/push') ? fetch(url, init) : noAnswer()),
  ],
  ['has synced', fetch],
])('counts a receipt once when it %s', async (_state, link) => {
  const { phone, order } = await orderOnPhone();
  receive(phone, order, '60');

  phone.link = link;
  await phone.sync();

  expect(asSeenOn(phone, order)).toMatchObject({ status: 'partial', lines: [{ received: '60' }] });
});

describe('two offline phones that each receive 60 of 100', () => {
  async function receiveOnBoth() {
    const { phone, order, manager } = await orderOnPhone();
    const other = await phoneOf(server, manager);
    receive(phone, order, '60');
    receive(other, order, '60');

    await Promise.all([phone.sync(), other.sync()]);
    return { phone, order, manager };
  }

  it('are both kept', async () => {
    const { phone, order } = await receiveOnBoth();

    await phone.sync();

    expect(asSeenOn(phone, order).lines).toMatchObject([{ received: '120' }]);
  });

  it('leave the order flagged for the office', async () => {
    const { manager } = await receiveOnBoth();

    expect((await manager.get('/api/purchase-orders')).rows).toMatchObject([
      { status: 'received', overReceived: true },
    ]);
  });
});

it('keeps a receipt whose order was voided while the phone was offline', async () => {
  const { phone, order, manager } = await orderOnPhone();
  const receipt = receive(phone, order, '60', { photos: await takePhotos(phone, 1) });
  await manager.post(`/api/purchase-orders/${order.id}/void`, { reason: 'Not needed' });

  await phone.sync();

  expect(findReceipt(phone.account.db, receipt.id)).toMatchObject({
    number: 1,
    afterVoid: true,
    photos: receipt.photos,
  });
});

it('keeps a receipt that is refused because procurement was turned off', async () => {
  const { phone, order, company } = await orderOnPhone();
  const receipt = receive(phone, order, '60');
  await company.change({ procurement: false });

  await phone.sync();

  expect(phone.syncStateOf(receipt)).toBe('error');
  expect(findReceipt(phone.account.db, receipt.id)).toEqual(receipt);
});

it('issues one PO when the first reply is lost', async () => {
  const { manager, project, draft } = await buyingCompany(server);
  const phone = await phoneOf(server, manager);
  const editor = { kind: 'purchaseOrder', projectId: project.id };
  const order = draft();
  phone.link = (url, init) => fetch(url, init).then(noAnswer);
  await expect(issueOrder(phone.account, editor, order)).rejects.toThrow(/reach the server/);

  phone.link = fetch;
  await issueOrder(phone.account, editor, order);

  expect((await manager.get('/api/purchase-orders')).rows).toHaveLength(1);
});
