import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

function change(by, person, details) {
  const body = { name: person.name, role: 'field', projectIds: [], ...details };
  return by.request('PUT', `/api/people/${person.id}`, body);
}

function setActive(by, person, active) {
  return by.request('PUT', `/api/people/${person.id}/active`, { active });
}

it('lists the viewer’s own company by name', async () => {
  await staffedCompany(server);
  const { foreman } = await staffedCompany(server);

  const people = await foreman.get('/api/people');

  expect(people.map(({ name }) => name)).toEqual(['Dana Reyes', 'Omar Haddad', 'Priya Shah']);
});

it('applies a change from the person’s next request', async () => {
  const { company, admin, foreman } = await staffedCompany(server);
  const other = await company.addProject();
  const details = { name: 'Dana Okafor', role: 'office', projectIds: [other.id] };

  await change(admin, foreman, details);

  expect((await foreman.get('/me')).user).toMatchObject(details);
});

it('refuses a deactivated person’s next request', async () => {
  const { admin, foreman } = await staffedCompany(server);

  await setActive(admin, foreman, false);

  expect((await foreman.request('GET', '/sync/pull')).status).toBe(403);
});

it('gives a reactivated person their projects back', async () => {
  const { admin, foreman, project } = await staffedCompany(server);
  await setActive(admin, foreman, false);

  await setActive(admin, foreman, true);

  expect((await foreman.get('/me')).user.projectIds).toEqual([project.id]);
});

it('does not let an office user promote themselves', async () => {
  const { manager } = await staffedCompany(server);

  expect((await change(manager, manager, { role: 'admin' })).status).toBe(403);
});

describe('the last admin', () => {
  it('can’t be demoted', async () => {
    const { admin } = await staffedCompany(server);

    await change(admin, admin, { role: 'office' });

    expect((await admin.get('/me')).user.role).toBe('admin');
  });

  it('can’t be deactivated', async () => {
    const { admin } = await staffedCompany(server);

    expect(await (await setActive(admin, admin, false)).json()).toEqual({
      message: 'This is the company’s last admin. Make someone else an admin first.',
    });
  });

  it('can step down once there is another', async () => {
    const { admin, manager } = await staffedCompany(server);
    await change(admin, manager, { role: 'admin' });

    expect((await change(admin, admin, { role: 'office' })).status).toBe(200);
  });

  it('is left when two admins remove each other at once', async () => {
    const { company, admin, foreman } = await staffedCompany(server);
    const second = await company.addUser('Lena Fischer', 'admin');

    await Promise.all([setActive(admin, second, false), change(second, admin, { role: 'field' })]);

    const people = await foreman.get('/api/people');
    expect(people.filter(({ role, active }) => role === 'admin' && active)).toHaveLength(1);
  });
});
