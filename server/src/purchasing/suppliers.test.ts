import { expect, it } from 'vitest';
import { buyingCompany } from '../../../dev/fixtures/buying-company.ts';
import { addSupplier, newSupplier } from '../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('changes a supplier that is saved again', async () => {
  const { manager, supplier } = await buyingCompany(server);

  await addSupplier(manager, { ...supplier, email: ' Orders@Narrows.test ' });

  expect(await manager.get('/api/suppliers')).toEqual([
    { ...supplier, email: 'orders@narrows.test' },
  ]);
});

it.each([
  [{ name: 'NARROWS electric supply' }, /already on the supplier list/],
  [{ name: ' ' }, /Enter the supplier’s name/],
  [{ name: 'Foss', email: 'foss.test' }, /Enter one email address/],
])('refuses %o', async (details, message) => {
  const { manager } = await buyingCompany(server);

  const response = await manager.request('POST', '/api/suppliers', newSupplier(details));

  expect((await response.json()).message).toMatch(message);
});

it('lets no other company change a supplier', async () => {
  const { manager, supplier } = await buyingCompany(server);
  const { admin: outsider } = await buyingCompany(server);

  await outsider.request('POST', '/api/suppliers', { ...supplier, name: 'Renamed' });

  expect(await manager.get('/api/suppliers')).toEqual([supplier]);
});

it('sends suppliers only to office users’ phones', async () => {
  const { manager, foreman, supplier } = await buyingCompany(server);

  expect((await manager.pull()).recordsOf('supplier')).toEqual([supplier]);
  expect((await foreman.pull()).recordsOf('supplier')).toEqual([]);
});
