import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AccountProvider } from '@/context/AccountContext';
import { DeviceContext } from '@/context/DeviceContext';
import { openAccount } from '@/lib/auth/account';
import { newPhone, resizeWindow, sign, tap } from '@/testing/app';
import { SignatureForm } from './SignatureForm';

async function showPad() {
  const { device, server } = newPhone();
  const onSigned = jest.fn();

  await render(
    <DeviceContext value={device}>
      <AccountProvider account={await openAccount(device, server.token)}>
        <SignatureForm
          signerName="José Peña"
          signerRole="employee"
          content={{ hours: '8' }}
          onSigned={onSigned}
        />
      </AccountProvider>
    </DeviceContext>,
  );
  return onSigned;
}

it('stamps a signature with who signed what, when', async () => {
  const onSigned = await showPad();
  jest.setSystemTime(new Date('2027-01-07T15:30:00Z'));

  await sign();

  expect(onSigned.mock.lastCall).toMatchObject([
    {
      signerName: 'José Peña',
      snapshot: '{"hours":"8"}',
      signedAt: expect.stringMatching(/^2027-01-07T15:30/),
    },
  ]);
});

it('refuses an empty pad', async () => {
  await showPad();

  await tap('Save signature');

  expect(screen.getByRole('alert', { name: 'Sign in the box first' })).toBeVisible();
});

it('asks for a new signature after the device is turned', async () => {
  const onSigned = await showPad();
  await tap('Signature pad');

  await resizeWindow({ width: 844, height: 390 });
  await tap('Save signature');

  expect(onSigned).not.toHaveBeenCalled();
});

it('makes one signature of two taps', async () => {
  const onSigned = await showPad();

  await sign();
  await tap('Save signature');

  expect(onSigned).toHaveBeenCalledTimes(1);
});

it('folds the pad away while the keyboard is up', async () => {
  jest.mocked(useKeyboardState).mockReturnValueOnce(true);

  await showPad();

  expect(screen.queryByRole('button', { name: 'Signature pad' })).toBeNull();
});
