import { approvingCompany } from '../dev/fixtures/approvals.ts';
import { pagesOfPdf } from '../dev/fixtures/documents.ts';
import { linkIn } from '../dev/fixtures/signing.ts';
import { setAirplaneMode, shown, tap } from './support/phone.ts';
import { signOnPage } from './support/signing.ts';
import { expect, test } from './support/test.ts';

async function reconnect(phone) {
  await setAirplaneMode(phone, true);
  await setAirplaneMode(phone, false);
}

test('a form gets past its approvers to the client’s signature', async ({
  server,
  openPhone,
  openOffice,
  openBrowser,
}) => {
  test.slow();
  const { project, foreman, manager, superintendent } = await approvingCompany(server);
  const office = await openOffice(manager.email);

  await test.step('the manager makes himself a default approver', async () => {
    await office.goto(`/projects/${project.id}`);
    await tap(office, 'Change Daily report approvers');
    await office
      .getByRole('dialog')
      .getByRole('checkbox', { name: /Omar Haddad/ })
      .check();
    await tap(office.getByRole('dialog'), 'Save');

    await expect(
      office.getByRole('region', { name: 'Default approvers' }).getByText('Omar Haddad'),
    ).toBeVisible();
    await expect(office.getByRole('dialog')).toBeHidden();
  });

  const phone = await openPhone(foreman.email);
  const work = phone.getByRole('textbox', { name: 'Work completed' });

  await test.step('the foreman adds an approver and asks for the client’s signature', async () => {
    await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
    await work.fill('Pulled feeders');
    await tap(phone, 'Add approver');
    await phone.getByRole('checkbox', { name: /Maria Kowalski/ }).click();
    await tap(phone, 'Done');
    await phone.getByRole('checkbox', { name: 'Ask to sign' }).click();
    await tap(phone, 'Submit', /Daily report #1/);

    await expect(shown(phone, 'In approval')).toBeVisible();
  });

  await test.step('the manager rejects it from his inbox', async () => {
    await office.getByRole('link', { name: 'Approvals', exact: true }).click();
    await office
      .getByRole('table', { name: 'Waiting approvals' })
      .getByRole('link', { name: 'Daily report #1' })
      .click();
    await tap(office, 'Reject');
    await tap(office.getByRole('dialog'), 'Reject');
    await expect(office.getByText('Give a reason')).toBeVisible();

    await office.getByRole('textbox', { name: 'Reason' }).fill('Which level?');
    await tap(office.getByRole('dialog'), 'Reject');
    await server.inbox.waitFor(foreman.email, /was rejected/);
  });

  await test.step('the foreman reads why, and resubmits', async () => {
    await reconnect(phone);
    await expect(phone.getByRole('alert').filter({ hasText: 'Which level?' })).toBeVisible();

    await tap(phone, 'Edit and resubmit');
    await work.fill('Pulled feeders on level 2');
    await tap(phone, 'Submit', /Daily report #1/);
  });

  await test.step('the manager approves the new version', async () => {
    await expect(office.getByText('Pulled feeders on level 2')).toBeVisible();
    await tap(office, 'Approve');
    await tap(office.getByRole('dialog'), 'Approve');

    await expect(shown(office, 'Approved')).toBeVisible();
    await expect(shown(office, 'In approval')).toBeVisible();
  });

  await test.step('the superintendent approves with no signal', async () => {
    const herPhone = await openPhone(superintendent.email);
    await tap(herPhone, /Harbor View Clinic/, 'Approvals, 1 waiting');
    await setAirplaneMode(herPhone, true);
    await tap(herPhone, /Daily report #1/, 'Approve');
    await tap(herPhone.getByRole('alertdialog'), 'Approve');
    await expect(shown(herPhone, 'Nothing is waiting on you')).toBeVisible();

    await setAirplaneMode(herPhone, false);
    await server.inbox.waitFor(foreman.email, /is complete/);
  });

  await test.step('the client follows the emailed link and signs', async () => {
    const page = await openBrowser(
      linkIn(await server.inbox.waitFor(project.clientEmail, /Please sign/)),
    );
    await expect(page.getByText('Pulled feeders on level 2')).toBeVisible();
    await signOnPage(page, 'Ana Petrova');

    const { attachments } = await server.inbox.waitFor(project.clientEmail, /signed copy/);
    expect((await pagesOfPdf(attachments[0].content)).join()).toContain('Ana Petrova');
  });

  await test.step('the signature reaches the office and the foreman', async () => {
    await expect(office.getByAltText('Signature of Ana Petrova')).toBeVisible();

    await reconnect(phone);
    await expect(shown(phone, 'Ana Petrova')).toBeVisible();
  });
});
