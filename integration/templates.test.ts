import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Unreachable } from '@/lib/api';
import { findTemplate, listTemplates } from '@/lib/templates/queries';
import { archiveTemplate, saveTemplate } from '@/lib/templates/save';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { firstVersion, nextVersion, publish } from '../dev/fixtures/templates.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf } from './phone.ts';

const server = await testServer();

const offeredOn = ({ account }) => listTemplates(account.db).filter(({ companyId }) => companyId);

it('offers a template on the phone that saved it, before any sync', async () => {
  const { admin } = await staffedCompany(server);
  const phone = await phoneOf(server, admin);

  const saved = await saveTemplate(phone.account, firstVersion());

  expect(offeredOn(phone)).toEqual([saved]);
});

it('makes one template when the reply to a save is lost', async () => {
  const { admin } = await staffedCompany(server);
  const phone = await phoneOf(server, admin);
  const save = { ...firstVersion(), id: randomUUID() };
  phone.link = (url, init) => fetch(url, init).then(() => Promise.reject(new Error('No signal')));
  await expect(saveTemplate(phone.account, save)).rejects.toThrow(Unreachable);

  phone.link = fetch;
  await saveTemplate(phone.account, save);
  await phone.sync();

  expect(offeredOn(phone)).toMatchObject([{ id: save.id, version: 1 }]);
});

it('offers other phones the newest version', async () => {
  const { manager, foreman } = await staffedCompany(server);
  const first = await publish(manager);
  const phone = await phoneOf(server, foreman);

  const second = await publish(manager, nextVersion(first, { name: 'Boom lift inspection' }));
  await phone.sync();

  expect(offeredOn(phone)).toEqual([second]);
});

async function phoneAfterArchiving() {
  const { admin, foreman } = await staffedCompany(server);
  const template = await publish(admin);
  const phone = await phoneOf(server, foreman);

  await archiveTemplate((await phoneOf(server, admin)).account, template.id);
  await phone.sync();
  return { phone, template };
}

it('stops offering an archived template', async () => {
  const { phone } = await phoneAfterArchiving();

  expect(offeredOn(phone)).toEqual([]);
});

it('keeps an archived template for the forms that were made on it', async () => {
  const { phone, template } = await phoneAfterArchiving();

  expect(findTemplate(phone.account.db, template.id, 1).fields).toEqual(template.fields);
});
