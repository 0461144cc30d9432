import { screen } from '@testing-library/react-native';
import { writeUp } from '@triplicate/domain/tickets/submission';
import { NO_WORK } from '@triplicate/domain/tickets/ticket';
import { newPhone, tap } from '@/testing/app';
import { openProject } from '@/testing/tickets';

const content = {
  ...NO_WORK,
  reference: 'K7M-2QX',
  workDate: '2027-01-07',
  description: 'Moved the feeders',
  createdAt: '2027-01-07T16:00:00.000Z',
};

/** Opens the user's own open ticket, unless the details say otherwise. */
async function openTicket(ticket, project = {}) {
  const phone = newPhone();
  phone.server.publish('ticket', {
    ...writeUp(content, 'save'),
    id: phone.device.newId(),
    projectId: phone.server.addProject(project).id,
    number: 4,
    flags: [],
    voidReason: null,
    createdBy: phone.server.viewer.user.id,
    authorName: 'Dana Reyes',
    submittedAt: null,
    ...ticket,
  });

  await phone.openSignedIn();
  await tap(/Harbor View Clinic/, /^T&M tickets/, /T&M ticket #4 · K7M-2QX/);
}

it('shows a teammate’s open ticket read-only', async () => {
  await openTicket({ createdBy: crypto.randomUUID(), authorName: 'Maria Kowalski' });

  expect(await screen.findByText('Maria Kowalski')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Submit|Sign in person/ })).toBeNull();
});

it('shows a closed project’s open ticket read-only', async () => {
  await openTicket({}, { status: 'closed' });

  expect(await screen.findByText('Written by')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Submit/ })).toBeNull();
});

it('says why a ticket was voided', async () => {
  await openTicket({ status: 'void', voidReason: 'Entered twice' });

  expect(await screen.findByText('Entered twice')).toBeVisible();
});

it('has no tile without the project management module', async () => {
  await openProject((server) => (server.viewer.company.modules.pm = false));

  await screen.findByRole('button', { name: /^Forms/ });
  expect(screen.queryByText('T&M tickets')).toBeNull();
});

it('takes the open list away when the module is turned off', async () => {
  const phone = await openProject();
  await tap(/^T&M tickets/);
  phone.server.viewer.company.modules.pm = false;

  await phone.setOnline(true);

  expect(await screen.findByText('This list is no longer here')).toBeVisible();
});
