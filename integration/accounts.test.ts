import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { signOut } from '@/lib/auth/sign-in';
import { forms } from '@/lib/forms/tables';
import { requestPhotos, rescuedPhotosFor, rescuePhotos } from '@/lib/media/photos';
import { listProjects } from '@/lib/projects/queries';
import { findUnfinished, keepUnfinished } from '@/lib/unfinished/work';
import { testServer } from '../server/testing/server.ts';
import { phoneWithSyncedReport, submitReport, takePhotos } from './phone.ts';

const server = await testServer();

const formIdsOn = ({ account }) =>
  account.db
    .select()
    .from(forms)
    .all()
    .map((form) => form.id);

it('clears the device on signing out with nothing unsent', async () => {
  const { phone } = await phoneWithSyncedReport(server);

  await signOut(phone.account);

  expect([...phone.databases.names(), ...phone.disk.keys()]).toEqual([]);
});

it('sends work left at sign-out when its author is back', async () => {
  const { phone, company, project, foreman, manager } = await phoneWithSyncedReport(server);
  const unsent = submitReport(phone, project, { photos: await takePhotos(phone, 1) });
  await signOut(phone.account);

  await phone.restart(await company.signIn(foreman));
  await phone.sync();

  expect((await manager.get(`/api/forms/${unsent.id}`)).form.status).toBe('submitted');
});

it('gives a second user nothing of the first one’s, whose pull was in flight', async () => {
  const { phone, company, project, manager } = await phoneWithSyncedReport(server);
  const pullStarted = Promise.withResolvers();
  const secondUserIsIn = Promise.withResolvers();
  phone.link = async (_url, { headers }) => {
    pullStarted.resolve();
    await secondUserIsIn.promise;
    return fetch(`${server.url}/sync/pull`, { headers });
  };
  const firstUsersSync = phone.sync();
  await pullStarted.promise;
  const unsent = submitReport(phone, project);

  await signOut(phone.account);
  await phone.restart(await company.addUser('Sam Whitaker', 'field'));
  secondUserIsIn.resolve();
  await Promise.all([firstUsersSync, phone.sync()]);

  expect(formIdsOn(phone)).toEqual([]);
  expect((await manager.request('GET', `/api/forms/${unsent.id}`)).status).toBe(404);
});

it('keeps only unsent work of a project that the user has left', async () => {
  const { phone, company, foreman, project } = await phoneWithSyncedReport(server);
  const unsent = submitReport(phone, project);
  await company.leave(foreman.id, project.id);

  await phone.sync();

  expect(formIdsOn(phone)).toEqual([unsent.id]);
});

it('forgets the projects of a deactivated user', async () => {
  const { phone, company, foreman } = await phoneWithSyncedReport(server);
  await company.changeUser(foreman.id, { active: false });

  await phone.sync();

  expect(listProjects(phone.account.db)).toEqual([]);
});

it('keeps a half-filled material request over a sign-out', async () => {
  const { phone, project } = await phoneWithSyncedReport(server);
  const editor = { kind: 'materialRequest', projectId: project.id };
  keepUnfinished(phone.account, editor, 'Material request', { note: 'For level 2' });

  await signOut(phone.account);
  await phone.restart();

  expect(findUnfinished(phone.account.db, editor)).toEqual({ note: 'For level 2' });
});

it('keeps a rescued photo over a sign-out', async () => {
  const { phone } = await phoneWithSyncedReport(server);
  void requestPhotos(phone.account, 'a field', () => new Promise(() => {}));
  await phone.restart();
  phone.device.camera.interrupted = phone.device.camera.take;
  await rescuePhotos(phone.account);

  await signOut(phone.account);
  await phone.restart();

  expect(rescuedPhotosFor(phone.account.db, 'a field')).toHaveLength(1);
});

it('leaves no token when signing out while a renewal is being written', async () => {
  const { phone } = await phoneWithSyncedReport(server);
  const { tokenStore } = phone.device;
  const write = tokenStore.write;
  tokenStore.write = (token) => setImmediate().then(() => write(token));

  await Promise.all([phone.account.renewToken('renewed'), signOut(phone.account)]);

  expect(await tokenStore.read()).toBeNull();
});

it('ignores a renewal that arrives once sign-out has begun', async () => {
  const { phone } = await phoneWithSyncedReport(server);
  const { tokenStore } = phone.device;
  const clear = tokenStore.clear;
  tokenStore.clear = () => clear().then(() => phone.account.renewToken('renewed'));

  await signOut(phone.account);

  expect(await tokenStore.read()).toBeNull();
});
