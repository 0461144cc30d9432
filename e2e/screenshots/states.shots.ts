import { staffedCompany } from '../../dev/fixtures/company.ts';
import { uploadPhoto } from '../../dev/fixtures/pictures.ts';
import { reportToSignChange } from '../../dev/fixtures/signing.ts';
import { setAirplaneMode, shown, tap } from '../support/phone.ts';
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

test('no projects, then many, then one less', async ({ server, openPhone }) => {
  const { company, project } = await staffedCompany(server);
  const newcomer = await company.addUser('Sam Whitaker', 'field');
  const phone = await openPhone(newcomer.email);
  await shown(phone, 'No projects assigned').waitFor();
  await shoot(phone, 'phone/projects-empty');

  await setAirplaneMode(phone, true);
  const others = [{ name: 'Old Town Library', status: 'closed' }];
  for (const pier of [2, 4, 7, 9]) others.push({ name: `Pier ${pier} Cold Storage` });
  for (const other of others) await company.join(newcomer.id, (await company.addProject(other)).id);
  await company.join(newcomer.id, project.id);
  await setAirplaneMode(phone, false);
  await phone.getByRole('searchbox').waitFor();
  await shoot(phone, 'phone/projects-many');
  await tap(phone, /Old Town Library/);
  await shoot(phone, 'phone/project-closed');

  await setAirplaneMode(phone, true);
  await tap(phone, 'Back', /Harbor View Clinic/);
  await company.leave(newcomer.id, project.id);
  await setAirplaneMode(phone, false);
  await shown(phone, 'This project is no longer here').waitFor();
  await shoot(phone, 'phone/project-gone');
});

test('empty lists', async ({ server, openPhone }) => {
  const phone = await openPhone((await staffedCompany(server)).foreman.email);

  await tap(phone, /Harbor View Clinic/, /^T&M tickets/);
  await shoot(phone, 'phone/tickets-empty');
  await tap(phone, 'Back', /^Approvals/);
  await shoot(phone, 'phone/approvals-empty');
  await tap(phone, 'Back', /^Timecards/);
  await phone.getByRole('tab', { name: 'Labour' }).click();
  await shoot(phone, 'phone/timecards-labour-empty');
  await tap(phone, 'Back', /^Forms/);
  await shoot(phone, 'phone/forms-empty');
});

test('with no signal', async ({ server, openPhone }) => {
  const { foreman, manager, project } = await staffedCompany(server);
  await foreman.send(reportToSignChange(project.id, { photos: [await uploadPhoto(foreman)] }));
  const phone = await openPhone(manager.email);
  await shown(phone, 'Up to date').waitFor();
  await setAirplaneMode(phone, true);

  await tap(phone, /Harbor View Clinic/, /^Forms/, /Daily report #1/);
  await shown(phone, 'Tap when online').scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/photo-offline');
  await tap(phone, 'Back', 'Back', /^Materials/, 'New PO');
  await shoot(phone, 'phone/order-editor-offline');
});

test('work that the server refuses', async ({ server, openPhone }) => {
  const phone = await openPhone((await staffedCompany(server)).foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  await phone.getByRole('textbox', { name: 'Work completed' }).fill('Pulled feeders. '.repeat(20));
  await phone.route('**/sync/push', (route) =>
    route.fulfill({
      status: 403,
      headers: { 'access-control-allow-origin': '*' },
      json: { message: 'You are no longer on this project.' },
    }),
  );

  await tap(phone, 'Submit', /error/);
  await shoot(phone, 'phone/form-refused');
  await tap(phone, 'Back', 'Back', /^Sync:/);
  await shoot(phone, 'phone/settings-refused');
  await tap(phone, 'Sign out');
  await shoot(phone, 'phone/sign-out');
});
