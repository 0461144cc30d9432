import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { sitePicture } from '../../../dev/fixtures/pictures.ts';
import { companySettings } from '../../../dev/fixtures/setup.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('shows saved settings to everyone from their next request', async () => {
  const { admin, foreman } = await staffedCompany(server);
  const settings = companySettings({
    name: 'Kauri Electrical',
    timeZone: 'Pacific/Auckland',
    currency: 'NZD',
    weekStartsOn: 0,
    modules: { pm: false, procurement: true },
  });

  await admin.put('/api/company', settings);

  expect((await foreman.get('/me')).company).toEqual({ ...settings, id: expect.any(String) });
});

it.each([
  [{ name: '  ' }, 'Enter the company’s name'],
  [{ timeZone: 'America/Tacoma' }, 'Pick a time zone'],
  [{ timeZone: '+05:00' }, 'Pick a time zone'],
  [{ currency: 'dollars' }, 'Pick a currency'],
])('refuses %o', async (change, message) => {
  const { admin } = await staffedCompany(server);

  const response = await admin.request('PUT', '/api/company', companySettings(change));

  expect(await response.json()).toEqual({ message });
});

it('refuses a time zone that browsers know and the database doesn’t', async () => {
  const { admin } = await staffedCompany(server);
  const settings = companySettings({ timeZone: 'Canada/East-Saskatchewan' });

  await expect(admin.put('/api/company', settings)).rejects.toThrow(/422.*database doesn’t know/);
});

it('lets the whole company see its logo', async () => {
  const { admin, foreman } = await staffedCompany(server);
  const logoKey = await admin.upload(await sitePicture());

  await admin.put('/api/company', companySettings({ logoKey }));

  expect((await foreman.request('GET', `/media/${logoKey}`)).status).toBe(200);
});

it('refuses someone else’s picture as the logo', async () => {
  const { admin, foreman } = await staffedCompany(server);
  const logoKey = await foreman.upload(await sitePicture());

  const response = await admin.request('PUT', '/api/company', companySettings({ logoKey }));

  expect(response.status).toBe(422);
});

it('lets a second admin save without replacing the logo', async () => {
  const { company, admin } = await staffedCompany(server);
  const settings = companySettings({ logoKey: await admin.upload(await sitePicture()) });
  await admin.put('/api/company', settings);

  const second = await company.addUser('Lena Fischer', 'admin');

  expect(await second.put('/api/company', settings)).toMatchObject(settings);
});
