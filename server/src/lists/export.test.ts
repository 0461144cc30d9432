import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { exportList, importFile } from '../../../dev/fixtures/imports.ts';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

/** Three entries a list, each awkward for a spreadsheet in its own way. */
async function managerOfAwkwardLists() {
  const { company, manager } = await staffedCompany(server);
  const welder = newTrade('@Welder; nights', { regularRate: '45', overtimeRate: '67.875' });

  await company.addLists({
    trades: [
      welder,
      newTrade('Intern', { regularRate: '0', overtimeRate: null }),
      newTrade('Total', { active: false }),
    ],
    employees: [
      newEmployee('Thị Lan Trần', { number: '009', tradeId: welder.id }),
      newEmployee('Sam Lee', { number: '-1', active: false }),
      newEmployee('Sam Lee'),
    ],
    materials: [
      newMaterial('=1+1, "3/4"', { code: '0071', unitPrice: '1.284', per: 1000 }),
      newMaterial("'-40° grease", { code: '71', unit: 'C', equipment: true }),
      newMaterial('Fittings', { unit: '', unitPrice: null, per: 100 }),
    ],
  });
  return manager;
}

describe.each(['csv', 'xlsx'])('as %s', (format) => {
  describe.each(['employees', 'trades', 'materials'])('the export of %s', (kind) => {
    it('imports unchanged', async () => {
      const manager = await managerOfAwkwardLists();

      const outcome = await importFile(manager, kind, await exportList(manager, kind, { format }));

      expect(outcome).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
    });

    it('gives another company the same list', async () => {
      const manager = await managerOfAwkwardLists();
      const { admin } = await staffedCompany(server);

      await importFile(admin, kind, await exportList(manager, kind, { format }));

      expect(String(await exportList(admin, kind))).toBe(String(await exportList(manager, kind)));
    });
  });
});

it('keeps the company’s entries out of a project’s export', async () => {
  const { company, manager, project } = await staffedCompany(server);
  const projectId = project.id;
  await company.addLists({ trades: [newTrade('Welder'), newTrade('Diver', { projectId })] });

  expect(String(await exportList(manager, 'trades', { projectId })).trim()).toBe(
    'Name,Regular rate,Overtime rate,Active\r\nDiver,50.00,75.00,yes',
  );
});
