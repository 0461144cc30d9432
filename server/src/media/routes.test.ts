import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MAX_MEDIA_BYTES } from '@triplicate/domain/limits';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { sitePicture, uploadPhoto } from '../../../dev/fixtures/pictures.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

async function formWithPhoto(intent) {
  const staffed = await staffedCompany(server);
  const photo = await uploadPhoto(staffed.foreman);
  await staffed.foreman.send(
    dailyReportChange(staffed.project.id, { photos: [photo] }, { intent }),
  );

  const downloadStatus = async (user) => (await user.request('GET', `/media/${photo.id}`)).status;
  return { ...staffed, photo, downloadStatus };
}

it('gives a repeated upload the same key', async () => {
  const { foreman } = await staffedCompany(server);
  const picture = await sitePicture();

  expect(await foreman.upload(picture)).toBe(await foreman.upload(picture));
});

it('stores the same bytes once under two keys', async () => {
  const { company, foreman } = await staffedCompany(server);
  const picture = await sitePicture();

  await foreman.upload(picture, crypto.randomUUID());
  await foreman.upload(picture, crypto.randomUUID());

  const folder = path.join(server.services.settings.MEDIA_DIR, company.id);
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toHaveLength(1);
});

it('never replaces a file', async () => {
  const { foreman } = await staffedCompany(server);
  const key = await foreman.upload(await sitePicture(1));

  await expect(foreman.upload(await sitePicture(2), key)).rejects.toThrow('already has this id');
});

it('refuses what is not a JPEG or PNG', async () => {
  const { foreman } = await staffedCompany(server);
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await expect(foreman.upload(drawing)).rejects.toThrow('not a JPEG or PNG');
});

it('refuses a file over the limit', async () => {
  const { foreman } = await staffedCompany(server);

  await expect(foreman.upload(Buffer.alloc(MAX_MEDIA_BYTES + 1))).rejects.toThrow(
    'The limit is 10 MB',
  );
});

it('shows a submitted form’s photo to the team', async () => {
  const { manager, downloadStatus } = await formWithPhoto('submit');

  expect(await downloadStatus(manager)).toBe(200);
});
