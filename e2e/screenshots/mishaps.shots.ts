import { approve, editChange, formInApproval, sendForm } from '../../dev/fixtures/approvals.ts';
import { staffedCompany } from '../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../dev/fixtures/forms.ts';
import { setAirplaneMode, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { previewUrl, signIn, test } from '../support/test.ts';

test('a decided form that is then voided', async ({ server, openPhone }) => {
  const { form, manager } = await formInApproval(server);
  await approve(form, manager);
  await manager.post(`/api/forms/${form.id}/void`, { reason: 'It was entered twice.' });
  const phone = await openPhone(manager.email);

  await tap(phone, /Harbor View Clinic/, /^Approvals/);
  await phone.getByRole('tab', { name: 'Decided' }).click();
  await shoot(phone, 'phone/approvals-decided');
  await tap(phone, /Daily report #1/);
  await shoot(phone, 'phone/form-void');
});

test('a draft that another device submits', async ({ server, openPhone }) => {
  const { foreman, project } = await staffedCompany(server);
  const draft = await sendForm(foreman, dailyReportChange(project.id, {}, { intent: 'save' }));
  const phone = await openPhone(foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, /Daily report.*Draft/);
  await setAirplaneMode(phone, true);
  await phone.getByRole('textbox', { name: 'Work completed' }).fill('Hung lights in the lobby');
  await tap(phone, 'Back');

  await foreman.send(editChange(draft, 'submit'));
  await setAirplaneMode(phone, false);
  await phone.getByRole('button', { name: /Daily report #1/ }).waitFor();
  await tap(phone, /Hung lights/);
  await shoot(phone, 'phone/form-recovered');
});

test('a first sync that stops half-way', async ({ server, openBrowser }) => {
  const { foreman } = await staffedCompany(server);
  const phone = await openBrowser(previewUrl(server));
  await phone.route('**/sync/pull*', async (route) => {
    if (!route.request().url().endsWith('since=')) return route.abort();

    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), more: true } });
  });

  await signIn(phone, server, foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/);
  await shoot(phone, 'phone/list-not-loaded');
});

test('a sign-in that has ended', async ({ server, openPhone }) => {
  const phone = await openPhone((await staffedCompany(server)).foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  await phone.getByRole('textbox', { name: 'Work completed' }).fill('Pulled feeders');

  await server.services.pool.query('delete from sessions');
  await tap(phone, 'Submit');
  await shown(phone, 'Your sign-in has ended').waitFor();
  await shoot(phone, 'phone/sign-in-ended');
});

test('storage that can’t be opened', async ({ server, openPhone }) => {
  const phone = await openPhone((await staffedCompany(server)).foreman.email);
  await shown(phone, 'Up to date').waitFor();
  // The preview reads its database with it.
  await phone.addInitScript(() => delete IDBObjectStore.prototype.get);

  await phone.reload();
  await shown(phone, 'Your records couldn’t be opened').waitFor();
  await shoot(phone, 'phone/storage-failed');
});

test('a screen that crashes', async ({ server, openPhone }) => {
  const phone = await openPhone((await staffedCompany(server)).foreman.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New');
  await phone.evaluate(() => delete Intl.DateTimeFormat.prototype.format);

  await tap(phone, /Daily report/);
  await shoot(phone, 'phone/crash');
});
