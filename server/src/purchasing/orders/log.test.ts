import { dateIn } from '@triplicate/domain/values/dates';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { buyingCompany } from '../../../../dev/fixtures/buying-company.ts';
import { addSupplier, orderLine, receiptChange } from '../../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../../testing/server.ts';

const server = await testServer();

/** PO-0001 is late, PO-0002 over-received and PO-0003 void. Each is for 325.00 of goods. */
async function threeOrders() {
  const buying = await buyingCompany(server);
  const { manager, foreman, issue } = buying;
  const foss = await addSupplier(manager, { name: 'Foss Lighting' });

  await foreman.send(receiptChange(await issue({ neededBy: '2020-01-06', freight: '45' }), ['60']));
  await foreman.send(
    receiptChange(await issue({ neededBy: '2020-01-06', supplierId: foss.id }), ['110']),
  );
  const mistake = await issue({ lines: [orderLine({ name: 'Façade light' })] });
  await manager.post(`/api/purchase-orders/${mistake.id}/void`, { reason: 'A mistake' });

  const numbersIn = async (query) =>
    (await manager.get(`/api/purchase-orders?${query}`)).rows.map((row) => row.number);
  return { ...buying, foss, numbersIn };
}

it.each([
  ['', ['PO-0003', 'PO-0002', 'PO-0001']],
  ['show=late', ['PO-0001']],
  ['show=overReceived', ['PO-0002']],
  ['show=partial', ['PO-0001']],
  ['search=0002', ['PO-0002']],
  ['search=facade', ['PO-0003']],
  ['search=%25', []],
  ['to=2020-01-01', []],
  ['from=2999-01-01', []],
])('filters by "%s"', async (query, numbers) => {
  const { numbersIn } = await threeOrders();

  expect(await numbersIn(query)).toEqual(numbers);
});

it('filters by supplier', async () => {
  const { numbersIn, foss } = await threeOrders();

  expect(await numbersIn(`supplierId=${foss.id}`)).toEqual(['PO-0002']);
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'dates an order by the calendar of %s',
  async (timeZone) => {
    const { company, manager, issue } = await buyingCompany(server);
    await company.change({ timeZone });
    const { issuedAt } = await issue();

    expect((await manager.get('/api/purchase-orders')).rows).toMatchObject([
      { issuedOn: dateIn(timeZone, new Date(issuedAt)) },
    ]);
  },
);

it('exports the log, with no amounts for a void order', async () => {
  const { manager } = await threeOrders();

  const csv = await (await manager.request('GET', '/api/purchase-orders/export')).text();

  expect(Papa.parse(csv.trim(), { header: true }).data).toMatchObject([
    { PO: 'PO-0003', Status: 'Void', Total: '' },
    { PO: 'PO-0002', 'Over-received': 'Yes', 'Received cost': '357.50' },
    { PO: 'PO-0001', Late: 'Yes', Total: '370.00' },
  ]);
});

it('sets ordered against received cost, without void orders', async () => {
  const { manager } = await threeOrders();

  expect(await manager.get('/api/purchase-orders/costs')).toMatchObject([
    { orderCount: 2, ordered: '650.00', received: '552.50', committed: '695.00' },
  ]);
});
