import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const add = (user, kind, entry) => user.post(`/api/lists/${kind}`, entry);

async function refusalOf(user, method, path, body) {
  const response = await user.request(method, `/api/lists/${path}`, body);
  return { status: response.status, ...(await response.json()) };
}

async function onPhone(user, { id }, since = '') {
  const { rows } = await user.pull(since);
  return rows.find((row) => row.id === id)?.record;
}

describe('adding', () => {
  it('sends the entry to phones', async () => {
    const { manager, foreman } = await staffedCompany(server);
    const wire = newMaterial('Wire', { code: '00120', unitPrice: '0.1895' });

    const added = await add(manager, 'materials', wire);

    expect(await onPhone(foreman, added)).toEqual({ ...wire, id: added.id });
  });

  it('tells an empty rate from a rate of zero', async () => {
    const { manager } = await staffedCompany(server);
    const intern = newTrade('Intern', { regularRate: '0', overtimeRate: '' });

    const added = await add(manager, 'trades', intern);

    expect(await onPhone(manager, added)).toMatchObject({ regularRate: '0', overtimeRate: null });
  });

  it('refuses a negative price', async () => {
    const { manager } = await staffedCompany(server);
    const wire = newMaterial('Wire', { unitPrice: '-1' });

    expect(await refusalOf(manager, 'POST', 'materials', wire)).toEqual({
      status: 422,
      message: 'Enter 0 or more',
    });
  });

  it('refuses a code that is taken', async () => {
    const { manager } = await staffedCompany(server);
    await add(manager, 'materials', newMaterial('Wire', { code: 'w-1' }));
    const tape = newMaterial('Tape', { code: 'W-1' });

    expect(await refusalOf(manager, 'POST', 'materials', tape)).toEqual({
      status: 409,
      message: 'Another entry has the item code W-1. Edit or reactivate that one.',
    });
  });

  it('takes two employees of one name with different numbers', async () => {
    const { manager } = await staffedCompany(server);

    await add(manager, 'employees', newEmployee('Sam Lee', { number: '1' }));
    await add(manager, 'employees', newEmployee('Sam Lee', { number: '2' }));

    expect(await manager.get('/api/lists/employees')).toMatchObject({ total: 2 });
  });

  it('refuses a company employee on a project’s list', async () => {
    const { manager, project } = await staffedCompany(server);
    await add(manager, 'employees', newEmployee('Sam Lee', { number: '1' }));
    const again = newEmployee('Sam Lee', { number: '1', projectId: project.id });

    expect(await refusalOf(manager, 'POST', 'employees', again)).toMatchObject({ status: 409 });
  });

  it('refuses another company’s trade for an employee', async () => {
    const { manager } = await staffedCompany(server);
    const theirs = await add((await staffedCompany(server)).admin, 'trades', newTrade('Welder'));
    const sam = newEmployee('Sam Lee', { tradeId: theirs.id });

    expect(await refusalOf(manager, 'POST', 'employees', sam)).toMatchObject({ status: 422 });
  });
});

describe('changing', () => {
  it('sends a new rate with the next pull', async () => {
    const { manager, foreman } = await staffedCompany(server);
    const welder = await add(manager, 'trades', newTrade('Welder'));
    const { next } = await foreman.pull();

    await manager.put(`/api/lists/trades/${welder.id}`, newTrade('Welder', { regularRate: '61' }));

    expect(await onPhone(foreman, welder, next)).toMatchObject({ regularRate: '61' });
  });

  it('keeps a deactivated entry on phones, for old records', async () => {
    const { manager, foreman } = await staffedCompany(server);
    const sam = await add(manager, 'employees', newEmployee('Sam Lee'));
    const { next } = await foreman.pull();

    await manager.put(`/api/lists/employees/${sam.id}/active`, { active: false });

    expect(await onPhone(foreman, sam, next)).toMatchObject({ name: 'Sam Lee', active: false });
  });

  it('refuses a colleague’s employee number', async () => {
    const { manager } = await staffedCompany(server);
    await add(manager, 'employees', newEmployee('Ana Cruz', { number: '1' }));
    const { id } = await add(manager, 'employees', newEmployee('Sam Lee', { number: '2' }));
    const sam = newEmployee('Sam Lee', { number: '1' });

    expect(await refusalOf(manager, 'PUT', `employees/${id}`, sam)).toMatchObject({ status: 409 });
  });

  it('does not find another company’s entry', async () => {
    const { admin } = await staffedCompany(server);
    const theirs = await add((await staffedCompany(server)).admin, 'trades', newTrade('Welder'));

    const refusal = await refusalOf(admin, 'PUT', `trades/${theirs.id}`, newTrade('Mine'));

    expect(refusal.status).toBe(404);
  });
});

describe('a project’s entry', () => {
  it('overrides the company’s entry with its code', async () => {
    const { manager, project } = await staffedCompany(server);
    const wire = await add(manager, 'materials', newMaterial('Wire', { code: 'W1' }));
    const quoted = newMaterial('Wire, quoted', { code: 'W1', projectId: project.id });

    const added = await add(manager, 'materials', quoted);

    expect(await onPhone(manager, added)).toMatchObject({ overridesId: wire.id });
  });

  it('overrides a company entry that is added later', async () => {
    const { manager, project } = await staffedCompany(server);
    const own = await add(manager, 'trades', newTrade('Welder', { projectId: project.id }));
    const { next } = await manager.pull();

    const welder = await add(manager, 'trades', newTrade('welder'));

    expect(await onPhone(manager, own, next)).toMatchObject({ overridesId: welder.id });
  });

  it('can’t override what the project already overrides', async () => {
    const { manager, project } = await staffedCompany(server);
    const welder = await add(manager, 'trades', newTrade('Welder'));
    const place = { projectId: project.id, overridesId: welder.id };
    await add(manager, 'trades', newTrade('Welder, days', place));

    const refusal = await refusalOf(manager, 'POST', 'trades', newTrade('Welder, nights', place));

    expect(refusal.status).toBe(409);
  });

  it('can’t override another company’s entry', async () => {
    const { manager, project } = await staffedCompany(server);
    const theirs = await add((await staffedCompany(server)).admin, 'trades', newTrade('Welder'));
    const welder = newTrade('Welder', { projectId: project.id, overridesId: theirs.id });

    expect(await refusalOf(manager, 'POST', 'trades', welder)).toMatchObject({ status: 422 });
  });
});
