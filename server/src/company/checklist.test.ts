import { expect, it } from 'vitest';
import { emptyCompany, staffedCompany } from '../../../dev/fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { companySettings } from '../../../dev/fixtures/setup.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('ticks each step once the company has its data', async () => {
  const { company, admin } = await staffedCompany(server);
  await admin.put('/api/company', companySettings());
  await company.addLists({
    trades: [newTrade('Journeyman')],
    employees: [newEmployee('José Peña')],
    materials: [newMaterial('Wire nut')],
  });

  const { done } = await admin.get('/api/company/checklist');

  expect(Object.values(done)).toEqual(Array(6).fill(true));
});

it('starts with nothing done, whatever other companies have', async () => {
  await staffedCompany(server);
  const { admin } = await emptyCompany(server);

  const { done } = await admin.get('/api/company/checklist');

  expect(Object.values(done)).toEqual(Array(6).fill(false));
});

it('stays hidden once an admin hides it', async () => {
  const { admin } = await emptyCompany(server);

  await admin.post('/api/company/checklist/hide');

  expect((await admin.get('/api/company/checklist')).hidden).toBe(true);
});

it('leaves the trades step open while no trade has a rate', async () => {
  const { company, admin } = await staffedCompany(server);
  await company.addLists({ trades: [newTrade('Journeyman', { regularRate: null })] });

  const { done } = await admin.get('/api/company/checklist');

  expect(done.trades).toBe(false);
});
