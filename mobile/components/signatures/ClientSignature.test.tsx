import { screen } from '@testing-library/react-native';
import { sign, tap, type } from '@/testing/app';
import { submitDailyReportOffline } from '@/testing/daily-report';

async function handToClientOffline() {
  await submitDailyReportOffline();
  await tap(/Pulled feeders/, 'Sign in person');
}

it('shows the client what they are signing', async () => {
  await handToClientOffline();

  expect(screen.getByLabelText('Document to sign')).toHaveTextContent(/Pulled feeders/);
});

it('shows the signature on the form, in place of the offer to sign', async () => {
  await handToClientOffline();

  await tap('Continue to sign');
  await type('Signer’s name', 'Ana Petrova');
  await sign();

  expect(await screen.findByLabelText('Signature of Ana Petrova')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Sign in person' })).toBeNull();
});

it('takes no blank signature', async () => {
  await handToClientOffline();

  await tap('Continue to sign');
  await type('Signer’s name', 'Ana Petrova');
  await tap('Save signature');

  expect(await screen.findByText('Sign in the box first')).toBeVisible();
});
