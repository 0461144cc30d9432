import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { testServer } from '../../testing/server.ts';
import { PAGE_SIZE } from '../database/paging.ts';

const server = await testServer();

async function companyWith(lists) {
  const staffed = await staffedCompany(server);
  await staffed.company.addLists(lists);
  return staffed;
}

const namesOf = (entries) => entries.map((entry) => entry.name);
const namesAt = async (user, path) => namesOf((await user.get(`/api/lists/${path}`)).rows);

describe('searching', () => {
  it.each([
    ['pena', 'José Peña'],
    ['NGUYEN duc', 'Đức Nguyễn'],
    ['012', 'Đức Nguyễn'],
  ])('finds "%s" in %s', async (search, name) => {
    const { manager } = await companyWith({
      employees: [newEmployee('José Peña'), newEmployee('Đức Nguyễn', { number: '012' })],
    });

    expect(await namesAt(manager, `employees?search=${search}`)).toEqual([name]);
  });

  it('takes a percent sign as text', async () => {
    const { manager } = await companyWith({
      materials: [newMaterial('Solder, 60% tin'), newMaterial('Tape')],
    });

    expect(await namesAt(manager, 'materials?search=%25')).toEqual(['Solder, 60% tin']);
  });

  it('can show only the inactive', async () => {
    const { manager } = await companyWith({
      trades: [newTrade('Foreman'), newTrade('Welder', { active: false })],
    });

    expect(await namesAt(manager, 'trades?show=inactive')).toEqual(['Welder']);
  });
});

describe('sorting', () => {
  it('ignores case and accents in names', async () => {
    const { manager } = await companyWith({
      employees: ['Zoe', 'Émile', 'adam'].map((name) => newEmployee(name)),
    });

    expect(await namesAt(manager, 'employees')).toEqual(['adam', 'Émile', 'Zoe']);
  });

  it('puts employee 9 before employee 10', async () => {
    const { manager } = await companyWith({
      employees: [newEmployee('Ana', { number: '10' }), newEmployee('Ben', { number: '9' })],
    });

    expect(await namesAt(manager, 'employees?sort=number')).toEqual(['Ben', 'Ana']);
  });

  it('compares prices by the single unit', async () => {
    const { manager } = await companyWith({
      materials: [
        newMaterial('Unpriced', { unitPrice: null }),
        newMaterial('Wire', { unitPrice: '190', per: 1000 }),
        newMaterial('Box', { unitPrice: '2' }),
      ],
    });

    const names = await namesAt(manager, 'materials?sort=unitPrice&direction=descending');

    expect(names).toEqual(['Box', 'Wire', 'Unpriced']);
  });

  it('refuses a column that the list lacks', async () => {
    const { manager } = await staffedCompany(server);

    expect((await manager.request('GET', '/api/lists/trades?sort=code')).status).toBe(422);
  });
});

it('pages through entries of one name without losing any', async () => {
  const materials = Array.from({ length: PAGE_SIZE + 5 }, () => newMaterial('Bolt'));
  const { manager } = await companyWith({ materials });

  const first = await manager.get('/api/lists/materials');
  const second = await manager.get(`/api/lists/materials?page=${first.next}`);

  expect(new Set([...first.rows, ...second.rows].map((row) => row.id)).size).toBe(materials.length);
  expect(second).toMatchObject({ total: materials.length, next: null });
});

describe('the materials on offer', () => {
  async function offeredBeside(override) {
    const wire = newMaterial('Wire');
    const { company, manager, project } = await companyWith({
      materials: [newMaterial('Box'), wire, newMaterial('Old box', { active: false })],
    });
    await company.addLists({
      materials: [
        newMaterial('Wire, quoted', { projectId: project.id, overridesId: wire.id, ...override }),
      ],
    });

    return namesOf(await manager.get(`/api/lists/materials/on-offer?projectId=${project.id}`));
  }

  it('start with an override, in place of the company’s entry', async () => {
    expect(await offeredBeside({ active: true })).toEqual(['Wire, quoted', 'Box']);
  });

  it('hold the company’s entry again once its override is deactivated', async () => {
    expect(await offeredBeside({ active: false })).toEqual(['Box', 'Wire']);
  });
});

describe('access', () => {
  it('shows nothing of another company', async () => {
    await companyWith({ trades: [newTrade('Foreman')] });
    const { admin } = await staffedCompany(server);

    expect(await namesAt(admin, 'trades')).toEqual([]);
  });
});
