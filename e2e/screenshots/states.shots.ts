import { emptyCompany, staffedCompany } from '../../dev/fixtures/company.ts';
import { shown, takePhoto, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { previewUrl, signIn, test } from '../support/test.ts';

test('a first sync that is slow, then fails', async ({ server, openBrowser }) => {
  const { foreman } = await staffedCompany(server);
  const phone = await openBrowser(previewUrl(server));
  const signalLost = Promise.withResolvers();
  await phone.route('**/sync/pull*', (route) => signalLost.promise.then(() => route.abort()));

  await signIn(phone, server, foreman.email);
  await shoot(phone, 'phone/first-sync', { loading: true });
  signalLost.resolve();
  await shoot(phone, 'phone/first-sync-failed');
});

test('long names, empty lists and refused work', async ({ server, openPhone }) => {
  const company = await emptyCompany(server, {
    name: 'Northwest Consolidated Electrical & Mechanical Contractors, Inc.',
  });
  const project = await company.addProject({
    name: 'Saint Bartholomew Regional Medical Center East Tower Seismic Retrofit, Phase 2B',
    number: '2026-WA-PIERCE-000114-ELECTRICAL-REVISED',
    clientName: 'Vandenberghe, Okonkwo & Featherstonehaugh Joint Venture',
    address: '18400 Northeast Martin Luther King Junior Way, Building C, University Place',
  });
  const foreman = await company.addUser('María de los Ángeles Fernández-Wojciechowski', 'admin', [
    project.id,
  ]);
  const phone = await openPhone(foreman.email);

  await shown(phone, 'Up to date').waitFor();
  await shoot(phone, 'phone/long-projects');
  await tap(phone, /Saint Bartholomew/);
  await shoot(phone, 'phone/long-project-home');
  await tap(phone, /^T&M tickets/);
  await shoot(phone, 'phone/tickets-empty');
  await tap(phone, 'Back', /^Approvals/);
  await shoot(phone, 'phone/approvals-empty');
  await tap(phone, 'Back', /^Forms/);
  await shoot(phone, 'phone/forms-empty');

  await tap(phone, 'New', /Daily report/);
  await phone.getByRole('textbox', { name: 'Work completed' }).fill('Pulled feeders. '.repeat(20));
  await takePhoto(phone);
  await tap(phone, 'Photo 1');
  await shoot(phone, 'phone/photo');
  await tap(phone, 'Mark up');
  await shoot(phone, 'phone/photo-markup');

  await phone.route('**/sync/push', (route) =>
    route.fulfill({
      status: 403,
      headers: { 'access-control-allow-origin': '*' },
      json: { message: 'You are no longer on this project.' },
    }),
  );
  await tap(phone, 'Cancel markup', 'Close photo', 'Submit', /error/);
  await shoot(phone, 'phone/form-refused');
  await tap(phone, 'Back', 'Back', /^Sync:/);
  await shoot(phone, 'phone/long-settings');
});
