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

/** The parts of a body as expo-file-system writes it on iOS. */
async function partsOfUpload(id) {
  return [
    `--EDGE\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n`,
    `--EDGE\r\nContent-Disposition: form-data; name="file"; filename="${id}"\r\nContent-Type: image/jpeg\r\n\r\n`,
    await sitePicture(),
    '\r\n--EDGE--\r\n',
  ];
}

async function postParts({ token }, parts) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=EDGE',
  };
  const response = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers,
    body: new Blob(parts),
  });
  return response.json();
}

it('takes an upload as a phone writes it', async () => {
  const { foreman } = await staffedCompany(server);
  const id = crypto.randomUUID();

  expect(await postParts(foreman, await partsOfUpload(id))).toEqual({ remoteKey: id });
});

it('refuses an upload that lacks its end', async () => {
  const { foreman } = await staffedCompany(server);
  const parts = await partsOfUpload(crypto.randomUUID());

  expect(await postParts(foreman, parts.slice(0, -1))).toEqual({
    message: 'This upload is not complete.',
  });
});

it('says where the picture belongs when a request has none', async () => {
  const { foreman } = await staffedCompany(server);

  await expect(foreman.post('/media', {})).rejects.toThrow('Send the picture in a field named');
});

it('takes a file just under the limit', async () => {
  const { foreman } = await staffedCompany(server);
  const picture = Buffer.concat([await sitePicture()], MAX_MEDIA_BYTES - 1000);

  const stored = await foreman.request('GET', `/media/${await foreman.upload(picture)}`);

  expect(picture.equals(await stored.bytes())).toBe(true);
});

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
