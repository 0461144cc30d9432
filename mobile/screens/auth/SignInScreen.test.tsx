import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { moveAppTo, newPhone, tap, type } from '@/testing/app';

async function askForCode(phone) {
  await phone.open();
  await type('Email', phone.server.viewer.user.email);
  await tap('Send code');
}

it('shows "No projects assigned" after a first sign-in with no projects', async () => {
  const phone = newPhone();
  await askForCode(phone);

  await type('Code', phone.server.code);
  await tap('Sign in');

  expect(await screen.findByText('No projects assigned')).toBeVisible();
});

it('says so when the server can’t be reached', async () => {
  const phone = newPhone();
  phone.server.switches.offline = true;

  await askForCode(phone);

  expect(await screen.findByText("Can't reach the server, try again")).toBeVisible();
});

it('says so when the code is wrong', async () => {
  await askForCode(newPhone());

  await type('Code', '000000');
  await tap('Sign in');

  expect(await screen.findByText(/That code is wrong/)).toBeVisible();
});

it('keeps a mistyped email for correcting', async () => {
  await newPhone().open();
  await type('Email', 'dana@ridgelnie.test');

  await tap('Send code', 'Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@ridgelnie.test');
});

it('stays signed in when the keychain was locked at the start', async () => {
  const { device, server, open } = newPhone();
  await device.tokenStore.write(server.token);
  jest
    .spyOn(device.tokenStore, 'read')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await open();
  await screen.findByText('Your records couldn’t be opened');

  await moveAppTo('active');

  expect(await screen.findByText('No projects assigned')).toBeVisible();
});

it('opens the database once when the app is drawn afresh after a crash', async () => {
  const phone = newPhone();
  const openDatabase = jest.spyOn(phone.device.databases, 'open');
  await phone.openSignedIn();
  await screen.unmount();

  await phone.open();
  await screen.findByText('No projects assigned');

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('goes from the code back to the email on Android’s back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await askForCode(newPhone());
  await screen.findByLabelText('Code');
  const [, pressBack] = listen.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByLabelText('Email')).toBeVisible();
});
