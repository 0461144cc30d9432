import { screen } from '@testing-library/react-native';
import { moveAppTo, newPhone, passTime, tap, type } from '@/testing/app';
import { submitDailyReportOffline } from '@/testing/daily-report';

async function settingsWithUnsentReport() {
  const phone = await submitDailyReportOffline();
  await tap('Back', /^Sync:/);
  return phone;
}

it('counts what is pending', async () => {
  await settingsWithUnsentReport();

  expect(screen.getByText('Offline · 1 pending')).toBeVisible();
});

it('shows progress while the server is slow', async () => {
  const { server, setOnline } = await settingsWithUnsentReport();
  server.switches.delayMs = 10_000;

  await setOnline(true);

  expect(await screen.findByText('Sending 1 record…')).toBeVisible();
});

it('sends a refused record again on Retry', async () => {
  const { server, setOnline } = await settingsWithUnsentReport();
  server.switches.refusal = { status: 422, message: 'The server’s own words' };
  await setOnline(true);
  await screen.findByText('The server’s own words');

  server.switches.refusal = null;
  await tap('Retry');

  await screen.findByText('Up to date');
  expect(server.recordsOf('form')).toHaveLength(1);
});

it('opens unsent work whose project is gone', async () => {
  const { server, setOnline } = await settingsWithUnsentReport();
  server.viewer.user.projectIds = [];
  await setOnline(true);
  await screen.findByText(/You are not on this project/);

  await tap(/Daily report/);

  expect(await screen.findByText('Pulled feeders')).toBeVisible();
});

it('warns of unsynced items before signing out', async () => {
  await settingsWithUnsentReport();

  await tap('Sign out');

  expect(screen.getByText(/You have 1 unsynced item/)).toBeVisible();
});

it('sends unsent work after signing in again from a 401', async () => {
  const { server, setOnline } = await settingsWithUnsentReport();
  server.switches.refusal = { status: 401, message: 'Sign in again.' };
  await setOnline(true);
  await screen.findByText(/You have 1 unsynced item/);
  await tap('Sign in again');

  server.switches.refusal = null;
  await type('Email', server.viewer.user.email);
  await tap('Send code');
  await type('Code', server.code);
  await tap('Sign in');

  await screen.findByText('Up to date');
  expect(server.recordsOf('form')).toMatchObject([{ status: 'submitted' }]);
});

it.each([
  ['on coming to the front', () => moveAppTo('active')],
  ['after five minutes', () => passTime(5 * 60_000)],
])('syncs %s', async (_when, happen) => {
  const { server, openSignedIn } = newPhone();
  await openSignedIn();
  server.addProject();

  await happen();

  expect(await screen.findByText('Harbor View Clinic')).toBeVisible();
});

it('leads an admin to the templates', async () => {
  const phone = newPhone();
  phone.server.viewer.user.role = 'admin';
  await phone.openSignedIn();

  await tap('Settings', /Templates/);

  expect(await screen.findByText('Start from the library')).toBeVisible();
});
