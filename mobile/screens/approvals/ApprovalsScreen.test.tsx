import { screen } from '@testing-library/react-native';
import { outbox } from '@/lib/sync/tables';
import { openTab, storedRows, tap, type } from '@/testing/app';
import { phoneOnTeam } from '@/testing/approvals';

const unsent = () => storedRows(outbox);

/** One form waits on Dana, and another on Omar. The phone has lost its signal. */
async function offlineWithOneWaiting(projectDetails = {}) {
  const phone = phoneOnTeam(projectDetails);
  const { publishForm, publishApproval, dana, maria, omar } = phone;
  publishApproval(publishForm(maria, { status: 'in_approval' }), dana);
  publishApproval(publishForm(maria, { status: 'in_approval', number: 8 }), omar);

  await phone.openProject();
  await phone.setOnline(false);
  return phone;
}

const openForm = () => tap(/^Approvals/, /Daily report #7/);

it('counts on Project home what waits on this user', async () => {
  await offlineWithOneWaiting();

  expect(await screen.findByRole('button', { name: 'Approvals, 1 waiting' })).toBeVisible();
});

it('takes a form off the list once it is approved offline', async () => {
  await offlineWithOneWaiting();
  await openForm();

  await tap('Approve', 'Approve');

  expect(await screen.findByText('Nothing is waiting on you')).toBeVisible();
});

it('shows an offline approval as pending', async () => {
  await offlineWithOneWaiting();
  await openForm();

  await tap('Approve', 'Approve');
  await openTab('Decided');

  expect(
    await screen.findByRole('button', { name: /Daily report #7.*Approved.*pending/ }),
  ).toBeVisible();
});

it('blocks a rejection with no reason', async () => {
  await offlineWithOneWaiting();
  await openForm();

  await tap('Reject', 'Reject form');

  expect(await screen.findByText('Give a reason')).toBeVisible();
  expect(unsent()).toEqual([]);
});

it('sends a rejection with its reason, even if the sheet was closed in between', async () => {
  await offlineWithOneWaiting();
  await openForm();
  await tap('Reject');
  await type('Reason', 'Wrong date');

  await tap('Close', 'Reject', 'Reject form');

  await screen.findByText('Nothing is waiting on you');
  expect(unsent()).toMatchObject([
    { kind: 'approval', content: { decision: 'rejected', reason: 'Wrong date' } },
  ]);
});

it('says why the server refused a decision', async () => {
  const { server, setOnline } = await offlineWithOneWaiting();
  await openForm();
  await tap('Approve', 'Approve');

  server.switches.refusal = { status: 422, message: 'The office has voided this form.' };
  await setOnline(true);

  expect(await screen.findByText('Approval of Daily report #7 didn’t count')).toBeVisible();
  expect(screen.getByText('The office has voided this form.')).toBeVisible();
});

it('offers no decision on a closed project', async () => {
  await offlineWithOneWaiting({ status: 'closed' });

  await openForm();

  await screen.findByText('In approval');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
