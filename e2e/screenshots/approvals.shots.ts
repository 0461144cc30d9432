import { seedDemo } from '../../dev/demo/seed.ts';
import {
  approve,
  editChange,
  formInApproval,
  reject,
  rfiChange,
  sendForm,
} from '../../dev/fixtures/approvals.ts';
import { setAirplaneMode, shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

function scrollTo(phone, heading) {
  return phone
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((title) => title.scrollIntoView({ container: 'nearest' }));
}

test('approvals on the phone', async ({ server, openPhone }) => {
  const { foreman } = await seedDemo(server);
  const phone = await openPhone(foreman.email);

  await tap(phone, /Cedar Ridge/, /^Approvals/);
  await shoot(phone, 'phone/approvals');
  await tap(phone, /Hung 24 lights/);
  await shoot(phone, 'phone/approval');
  await scrollTo(phone, 'Approvals');
  await shoot(phone, 'phone/approval-history');
  await tap(phone, 'Reject', 'Reject form');
  await shoot(phone, 'phone/approval-reject');

  await tap(phone, 'Close', 'Back', 'Back', /^Forms/, /Lost time waiting/);
  await shoot(phone, 'phone/form-rejected');
  await tap(phone, 'Edit and resubmit', 'Add approver');
  await phone.getByRole('checkbox', { name: /Maria Kowalski/ }).click();
  await shoot(phone, 'phone/form-approver-picker');
  await tap(phone, 'Done');
  await phone
    .getByRole('textbox', { name: 'Copy someone with no account' })
    .fill('lena@ortiz-studio.test');
  await tap(phone, 'Add address');
  await phone.getByRole('checkbox', { name: 'Ask to sign' }).click();
  await scrollTo(phone, 'Approval and copies');
  await shoot(phone, 'phone/form-routing');
});

test('approvals in the office', async ({ server, openOffice }) => {
  const { manager, school } = await seedDemo(server);
  const office = await openOffice(manager.email);
  const openRow = (name) => office.getByRole('row', { name }).first().getByRole('link').click();

  await office.goto('/approvals/all');
  await office.getByRole('table').waitFor();
  await shoot(office, 'office/approvals');
  await openRow(/Hung 24 lights/);
  await office.getByText('Say which rooms.').waitFor();
  await shoot(office, 'office/form-in-approval');
  await tap(office, 'Reassign from Dana Reyes');
  await office.getByLabel('New approver').selectOption('Priya Shah');
  await shoot(office, 'office/approval-reassign');
  await tap(office, 'Reassign');
  await office.getByText('From Dana Reyes to Priya Shah').waitFor();

  await office.goto('/rfis');
  await office.getByRole('table').waitFor();
  await shoot(office, 'office/rfis');
  await openRow(/Panel L2/);
  await tap(office, 'Record answer');
  await office
    .getByRole('textbox', { name: 'Answer', exact: true })
    .fill('Yes. Keep 36 inches clear in front of it.');
  await office.getByRole('textbox', { name: 'Answered by' }).fill('Lena Ortiz, architect');
  await shoot(office, 'office/rfi-answer');
  await tap(office, 'Save answer');
  await office.getByRole('dialog').waitFor({ state: 'hidden' });
  await shoot(office, 'office/rfi');
  await tap(office, 'Void');
  await office.getByRole('textbox', { name: 'Reason' }).fill('The duct was rerouted instead.');
  await tap(office.getByRole('dialog'), 'Void');
  await office.getByText('This form is void').waitFor();
  await shoot(office, 'office/form-void');

  await office.goto(`/projects/${school.id}`);
  await tap(office, 'Change Daily report approvers');
  await shoot(office, 'office/default-approvers');
});

test('late news on the phone, and the emails about forms', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { form, project, foreman, manager, superintendent } = await formInApproval(server, {
    copyClient: true,
  });
  const reader = await openBrowser('about:blank');

  async function shootEmail(address, subject, name) {
    await reader.setContent((await server.inbox.waitFor(address, subject)).html);
    await shoot(reader, `email/${name}`);
  }

  await shootEmail(manager.email, /needs your approval/, 'approval-requested');
  const phone = await openPhone(superintendent.email);
  await tap(phone, /Harbor View Clinic/, /^Approvals/, /Daily report #1/);
  await setAirplaneMode(phone, true);
  await tap(phone, 'Approve');
  await tap(phone.getByRole('alertdialog'), 'Approve');

  await reject(form, manager);
  await shootEmail(foreman.email, /was rejected/, 'form-rejected');
  await foreman.send(editChange(form, 'submit'));
  const rfi = await sendForm(foreman, rfiChange(project.id));
  await manager.put(`/api/rfis/${rfi.id}/answer`, {
    text: 'Move the duct 300 mm east.',
    answeredBy: 'Lena Ortiz',
  });
  await shootEmail(foreman.email, /was answered/, 'rfi-answered');

  await setAirplaneMode(phone, false);
  await shown(phone, 'Resubmitted').waitFor();
  await shoot(phone, 'phone/approval-refused');
  await tap(phone, 'Dismiss', 'Back', /^Forms/, /RFI #2/);
  await shoot(phone, 'phone/rfi-answered');

  await approve(form, manager);
  await approve(form, superintendent);
  await shootEmail(foreman.email, /report #1 is complete/, 'form-completed');
  await shootEmail(project.clientEmail, /is complete/, 'form-completed-pdf');
  await manager.post(`/api/forms/${form.id}/void`, { reason: 'It was entered twice.' });
  await shootEmail(foreman.email, /was voided/, 'form-voided');
});
