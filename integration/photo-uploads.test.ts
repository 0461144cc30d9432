import { expect, it, vi } from 'vitest';
import { MAX_UPLOADS_AT_ONCE } from '@/lib/sync/uploads';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf, submitReport, takePhotos } from './phone.ts';

const server = await testServer();

const noAnswer = () => Promise.reject(new TypeError('Network request failed'));
const photoIdsOf = (report) => report.values.photos.map((photo) => photo.id).sort();

async function reportOnPhone(photoCount) {
  const { foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const report = submitReport(phone, project, { photos: await takePhotos(phone, photoCount) });

  return { phone, report, project, foreman };
}

/** Sends the phone's uploads through `carry`, which is given the photo's id and the way on. */
function interceptUploads(phone, carry) {
  phone.link = (url, init) => {
    const send = () => fetch(url, init);
    return url.endsWith('/media') ? carry(init.body.get('id'), send) : send();
  };
}

/** To the phone, everything now seems to take ten seconds. */
function weakenSignal(phone) {
  let now = Date.now();
  phone.device.now = () => new Date((now += 10_000));
}

async function mostUploadsAtOnce(phone) {
  let inFlight = 0;
  let most = 0;
  interceptUploads(phone, (_id, send) => {
    most = Math.max(most, ++inFlight);
    return send().finally(() => inFlight--);
  });

  await phone.sync();
  return most;
}

/** Gives the ids of the photos that were sent, before the kill and after the restart. */
async function killDuringEleventhPhoto(phone) {
  const sent = [];
  function countAndSend(id, send) {
    sent.push(id);
    return send();
  }

  interceptUploads(phone, (id, send) => {
    if (sent.length < 10) return countAndSend(id, send);
    phone.account.close();
    return noAnswer();
  });
  await phone.sync();

  await phone.restart();
  interceptUploads(phone, countAndSend);
  return sent;
}

it('uploads several photos at once on a good link', async () => {
  const { phone } = await reportOnPhone(12);

  expect(await mostUploadsAtOnce(phone)).toBe(MAX_UPLOADS_AT_ONCE);
});

it('uploads one photo at a time on a weak link', async () => {
  const { phone } = await reportOnPhone(4);
  weakenSignal(phone);

  expect(await mostUploadsAtOnce(phone)).toBe(1);
});

it('keeps a report pending when the app is killed during the eleventh of its photos', async () => {
  const { phone, report } = await reportOnPhone(20);

  await killDuringEleventhPhoto(phone);

  expect(phone.syncStateOf(report)).toBe('pending');
});

it('sends each of twenty photos once after a kill mid-upload on a weak link', async () => {
  const { phone, report } = await reportOnPhone(20);
  weakenSignal(phone);
  const sent = await killDuringEleventhPhoto(phone);

  await phone.sync();

  expect(sent.sort()).toEqual(photoIdsOf(report));
  expect(phone.syncStateOf(report)).toBe('synced');
});

it('stores each of twenty photos once after a kill mid-upload on a good link', async () => {
  const { phone, report, foreman } = await reportOnPhone(20);
  await killDuringEleventhPhoto(phone);

  await phone.sync();

  const stored = await server.services.pool.query('select key from media where uploaded_by = $1', [
    foreman.id,
  ]);
  expect(stored.rows.map(({ key }) => key).sort()).toEqual(photoIdsOf(report));
  expect(phone.syncStateOf(report)).toBe('synced');
});

it('resends none of the photos that finished beside one that was cut off', async () => {
  const { phone, report } = await reportOnPhone(6);
  const arrived = [];
  let started = 0;
  interceptUploads(phone, (id, send) => {
    if (++started === 3) return noAnswer();
    arrived.push(id);
    return send();
  });

  await phone.sync();
  await phone.sync();

  expect(arrived.sort()).toEqual(photoIdsOf(report));
});

it('lets a later record past one whose photo keeps failing', async () => {
  const { phone, project } = await reportOnPhone(1);
  const later = submitReport(phone, project);
  interceptUploads(phone, async () => new Response('Bad gateway', { status: 500 }));

  await phone.sync();

  expect(phone.syncStateOf(later)).toBe('synced');
});

it('keeps records in order when a photo is cut off once', async () => {
  const { phone, project } = await reportOnPhone(1);
  const later = submitReport(phone, project);
  interceptUploads(phone, noAnswer);

  await phone.sync();

  expect(phone.syncStateOf(later)).toBe('pending');
});

it('lets a later record past one whose photo the link can’t carry', async () => {
  const { phone, project } = await reportOnPhone(1);
  const later = submitReport(phone, project);
  interceptUploads(phone, noAnswer);

  await phone.sync();
  await phone.sync();

  expect(phone.syncStateOf(later)).toBe('synced');
});

it('lets a later record past one with several photos that fail at once', async () => {
  const { phone, project } = await reportOnPhone(4);
  const later = submitReport(phone, project);
  let started = 0;
  interceptUploads(phone, (_id, send) => (++started === 2 ? send() : noAnswer()));

  await phone.sync();
  await phone.sync();

  expect(phone.syncStateOf(later)).toBe('synced');
});

it('waits for only one photo a sync on a link that can’t carry them', async () => {
  const { phone, project } = await reportOnPhone(1);
  submitReport(phone, project, { photos: await takePhotos(phone, 3) });
  const upload = vi.fn(noAnswer);
  interceptUploads(phone, upload);

  await phone.sync();
  await phone.sync();

  expect(upload).toHaveBeenCalledTimes(2);
});

it('ends quietly when the user signs out after one of several uploads has failed', async () => {
  const { phone } = await reportOnPhone(3);
  let started = 0;
  interceptUploads(phone, async (_id, send) => {
    if (++started === 2) return new Response('Bad gateway', { status: 502 });
    return started === 1 ? send() : send().finally(phone.account.close);
  });

  expect(await phone.sync()).toBe('offline');
});
