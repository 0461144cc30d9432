import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { dailyReport } from '@triplicate/domain/templates/library';
import { forms } from '@/lib/forms/tables';
import { passTime, storedRows, tap, tick, type } from '@/testing/app';
import { phoneOnTeam } from '@/testing/approvals';

const ADDRESS = 'Copy someone with no account';

async function fillInReport(phone = phoneOnTeam()) {
  await phone.openProject();
  await tap(/^Forms/, 'New', /Daily report/);
  await type('Work completed', 'Pulled feeders');
  return phone;
}

async function submitted({ server }) {
  await tap('Submit');
  await screen.findByText('synced');
  return server.recordsOf('form')[0];
}

it('sends the form to an approver picked from the team', async () => {
  const phone = await fillInReport();

  await tap('Add approver');
  await tick(/Omar Haddad/);
  await tap('Done');

  expect(await submitted(phone)).toMatchObject({
    status: 'in_approval',
    approverIds: [phone.omar.id],
  });
});

it('offers as approvers neither the author nor someone off the team', async () => {
  await fillInReport();

  await tap('Add approver');

  await screen.findByRole('checkbox', { name: /Maria Kowalski/ });
  expect(screen.queryByRole('checkbox', { name: /Dana Reyes|Sam Whitaker/ })).toBeNull();
});

it('shows a default approver with no way to drop them', async () => {
  const phone = phoneOnTeam();
  const route = {
    projectId: phone.project.id,
    templateId: dailyReport.id,
    approverIds: [phone.omar.id],
  };
  phone.server.publish('approvalRoute', { ...route, id: randomUUID() });

  await fillInReport(phone);

  expect(screen.getByRole('button', { name: 'Omar Haddad, set by the office' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove Omar Haddad' })).toBeNull();
});

it('autosaves copies and client options with the answers', async () => {
  const { sam } = await fillInReport();
  await tap('Add colleague');
  await tick(/Sam Whitaker/);
  await tap('Done');
  await type(ADDRESS, ' Lena@Studio.test');
  await tap('Add address');
  await tick('Ask to sign');

  await passTime(5000);

  expect(storedRows(forms)[0]).toMatchObject({
    copyUserIds: [sam.id],
    copyEmails: ['lena@studio.test'],
    copyClient: false,
    requestClientSignature: true,
  });
});

it('copies an address that was typed but not added', async () => {
  const phone = await fillInReport();

  await type(ADDRESS, 'lena@studio.test');

  expect((await submitted(phone)).copyEmails).toEqual(['lena@studio.test']);
});

it('blocks the submit on half an address', async () => {
  await fillInReport();
  await type(ADDRESS, 'lena@');

  await tap('Submit');

  expect(await screen.findByText('Enter one email address, or leave it empty')).toBeVisible();
});

it('says when the project has no client email', async () => {
  await fillInReport(phoneOnTeam({ clientEmail: '' }));

  expect(screen.getByText('This project has no client email')).toBeVisible();
});
