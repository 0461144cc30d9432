import { randomUUID } from 'node:crypto';
import { field } from '@triplicate/domain/templates/fields';
import { dailyReport } from '@triplicate/domain/templates/library';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { firstVersion, nextVersion, publish } from '../../../dev/fixtures/templates.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function companyWithTemplate() {
  const staffed = await staffedCompany(server);
  return { ...staffed, template: await publish(staffed.manager) };
}

const trySaving = (user, save) => user.request('POST', '/api/templates', save);

const archive = (user, { id }, archived = true) =>
  user.request('POST', `/api/templates/${id}/archived`, { archived });

async function ownTemplatesOf(user) {
  return (await user.get('/api/templates')).filter(({ companyId }) => companyId);
}

it('leaves the old version as it was when a new one is saved', async () => {
  const { manager, template } = await companyWithTemplate();

  await publish(manager, nextVersion(template, { name: 'Boom lift inspection' }));

  expect((await manager.get(`/api/templates/${template.id}`)).versions).toEqual([
    { ...template, version: 2, name: 'Boom lift inspection' },
    template,
  ]);
});

it('lists only the newest version of the company’s own templates', async () => {
  await companyWithTemplate();
  const { manager, template } = await companyWithTemplate();

  const newest = await publish(manager, nextVersion(template, { category: 'daily' }));

  expect(await ownTemplatesOf(manager)).toEqual([newest]);
});

it('makes one version of a save that arrives three times', async () => {
  const { manager } = await staffedCompany(server);
  const save = { ...firstVersion(), id: randomUUID() };

  const saved = await Promise.all([save, save, save].map((body) => publish(manager, body)));

  expect(saved.map(({ version }) => version)).toEqual([1, 1, 1]);
});

it('gives a field a new key when its kind changes', async () => {
  const { manager, template } = await companyWithTemplate();
  const fields = [field('text', 'hourMeter', 'Hour meter')];

  const saved = await publish(manager, nextVersion(template, { fields }));

  expect(saved.fields[0].key).toBe('hourMeter_text');
});

it('tells the second of two editors about the first one’s version', async () => {
  const { admin, manager, template } = await companyWithTemplate();
  await publish(admin, nextVersion(template, { name: 'Theirs' }));

  expect((await trySaving(manager, nextVersion(template, { name: 'Mine' }))).status).toBe(409);
});

it('saves on top of a newer version when told to', async () => {
  const { admin, manager, template } = await companyWithTemplate();
  await publish(admin, nextVersion(template, { name: 'Theirs' }));

  const save = { ...nextVersion(template, { name: 'Mine' }), baseVersion: null };

  expect(await publish(manager, save)).toMatchObject({ name: 'Mine', version: 3 });
});

it('refuses a choice with no options', async () => {
  const { manager } = await staffedCompany(server);

  const response = await trySaving(manager, firstVersion({ fields: [field('choice', 'a', 'A')] }));

  expect(await response.json()).toEqual({ message: 'Add at least one option' });
});

it.each(
  [null, [null], [{}], [{ kind: 'rows', columns: 7 }], [{ kind: 'choice', options: [1] }]].map(
    (fields) => ({ fields }),
  ),
)('refuses $fields as the fields', async ({ fields }) => {
  const { manager } = await staffedCompany(server);

  expect((await trySaving(manager, firstVersion({ fields }))).status).toBe(422);
});

it('lets nobody add a version to the library', async () => {
  const { admin } = await staffedCompany(server);

  expect((await trySaving(admin, nextVersion(dailyReport, { name: 'Ours' }))).status).toBe(403);
});

it('lets nobody archive the library', async () => {
  const { admin } = await staffedCompany(server);

  expect((await archive(admin, dailyReport)).status).toBe(404);
});

it('keeps a template archived when a version is added', async () => {
  const { manager, template } = await companyWithTemplate();
  await archive(manager, template);

  expect((await publish(manager, nextVersion(template, { name: 'Old' }))).archived).toBe(true);
});

it('restores an archived template as it was', async () => {
  const { manager, template } = await companyWithTemplate();
  await archive(manager, template);

  await archive(manager, template, false);

  expect(await ownTemplatesOf(manager)).toEqual([template]);
});
