import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requestPhotos, rescuePhotos } from '@/lib/media/photos';
import { freeSpace } from '@/lib/media/storage';
import { pictureUri } from '@/lib/media/transfer';
import { startTicket, saveTicket } from '@/lib/tickets/drafts';
import { release } from '@/lib/sync/outbox';
import { keepUnfinished } from '@/lib/unfinished/work';
import { sitePicture } from '../dev/fixtures/pictures.ts';
import { companySettings } from '../dev/fixtures/setup.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneWithSyncedReport, submitReport, takePhotos } from './phone.ts';

const server = await testServer();

const filesOn = (phone) => [...phone.disk.keys()];
const fileOf = (photo) => expect.stringContaining(photo.id);

it('frees only photos that the server has', async () => {
  const { phone, project } = await phoneWithSyncedReport(server);
  const [unsent] = await takePhotos(phone, 1);
  submitReport(phone, project, { photos: [unsent] });

  freeSpace(phone.account);

  expect(filesOn(phone)).toEqual([fileOf(unsent)]);
});

it('downloads a freed photo when it is opened', async () => {
  const { phone, photo } = await phoneWithSyncedReport(server);
  const original = await pictureUri(phone.account, photo.id);
  freeSpace(phone.account);

  expect(await pictureUri(phone.account, photo.id)).toBe(original);
});

it('has the company’s logo once offline', async () => {
  const { phone, company, admin } = await phoneWithSyncedReport(server);
  const logoKey = await admin.upload(await sitePicture());
  await company.change({ logoKey });
  await phone.sync();

  phone.setOnline(false);

  expect(await pictureUri(phone.account, logoKey)).toMatch(/^data:image\/jpeg/);
});

describe('losing a project', () => {
  async function phoneAboutToLose() {
    const { company, foreman, project, phone } = await phoneWithSyncedReport(server);
    await company.leave(foreman.id, project.id);
    return { company, foreman, project, phone };
  }

  it('removes its photos', async () => {
    const { phone } = await phoneAboutToLose();

    await phone.sync();

    expect(filesOn(phone)).toEqual([]);
  });

  it('keeps the photos of its unsent work', async () => {
    const { phone, project } = await phoneAboutToLose();
    const [unsent] = await takePhotos(phone, 1);
    submitReport(phone, project, { photos: [unsent] });

    await phone.sync();

    expect(filesOn(phone)).toEqual([fileOf(unsent)]);
  });

  it('keeps a photo that an open editor has yet to save', async () => {
    const { phone } = await phoneAboutToLose();
    const [justTaken] = await takePhotos(phone, 1);

    await phone.sync();

    expect(filesOn(phone)).toEqual([fileOf(justTaken)]);
  });
});

it('removes only the tickets’ photos when their module is turned off', async () => {
  const { phone, admin, project, photo } = await phoneWithSyncedReport(server);
  const ticket = startTicket(phone.account, project.id);
  saveTicket(phone.account, ticket, { photos: await takePhotos(phone, 1) });
  release(phone.account, ticket.id);
  await phone.sync();

  await admin.put('/api/company', companySettings({ modules: { pm: false, procurement: true } }));
  await phone.sync();

  expect(filesOn(phone)).toEqual([fileOf(photo)]);
});

describe('the next start', () => {
  it('removes a photo that was taken and given up', async () => {
    const { phone, photo } = await phoneWithSyncedReport(server);
    await takePhotos(phone, 1);

    await phone.restart();

    expect(filesOn(phone)).toEqual([fileOf(photo)]);
  });

  it('opens the account even if a photo can’t be removed', async () => {
    const { phone } = await phoneWithSyncedReport(server);
    await takePhotos(phone, 1);
    phone.device.files.remove = () => {
      throw new Error('The file is locked');
    };

    await phone.restart();

    expect(phone.account.isClosed()).toBe(false);
  });

  it('keeps the photo of a half-filled receipt', async () => {
    const { phone, project } = await phoneWithSyncedReport(server);
    const [ticket] = await takePhotos(phone, 1);
    const editor = { kind: 'receipt', projectId: project.id, orderId: randomUUID() };
    keepUnfinished(phone.account, editor, 'Receipt', { photos: [ticket], signature: null });

    await phone.restart();

    expect(filesOn(phone)).toContainEqual(fileOf(ticket));
  });

  it('keeps a rescued photo whose field has not been opened', async () => {
    const { phone } = await phoneWithSyncedReport(server);
    void requestPhotos(phone.account, 'a field', () => new Promise(() => {}));
    await phone.restart();
    phone.device.camera.interrupted = phone.device.camera.take;
    await rescuePhotos(phone.account);
    const withRescued = filesOn(phone);

    await phone.restart();

    expect(filesOn(phone)).toEqual(withRescued);
  });
});
