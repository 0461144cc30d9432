import { screen } from '@testing-library/react-native';
import { sign, tap, tick, type } from '@/testing/app';
import { findTotal, storedTickets, writeTicket } from '@/testing/tickets';

it('shows the client hours and quantities, but no prices', async () => {
  await writeTicket();

  await tap('Sign in person');

  expect(await screen.findByText('8 h + 2 h OT')).toBeVisible();
  expect(screen.getByText('10 ea')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();
});

it('goes back from the client’s view to the editor', async () => {
  await writeTicket();

  await tap('Sign in person', 'Back');

  expect(await screen.findByLabelText('Extra work')).toHaveDisplayValue('Moved the feeders');
});

describe('once the client has signed', () => {
  beforeEach(async () => {
    await writeTicket();
    await tap('Sign in person', 'Sign');
    await sign();
    await screen.findByText(/^Signed \w+/);
  });

  it('still shows no prices', () => {
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('has saved the signature', () => {
    expect(storedTickets()).toMatchObject([{ signature: { signerName: 'Ana Petrova' } }]);
  });

  it('warns that a change removes the signature', async () => {
    await tap('Change the ticket');

    expect(await screen.findByText('Change a signed ticket?')).toBeVisible();
  });

  it('saves a change without the signature', async () => {
    await tap('Change the ticket', 'Change');
    await type('Regular hours', '9');
    await tap('Keep open');

    expect(storedTickets()).toMatchObject([{ signature: null, costTotal: '632.50' }]);
  });

  it('shows the submitted ticket’s costs on request', async () => {
    await tap('Submit', /Moved the feeders/, 'Show costs');

    expect(await findTotal('$582.50')).toBeVisible();
  });
});

it('asks for the signature by email', async () => {
  await writeTicket();

  await tick(/Ask for the signature by email/);
  await tap('Submit');

  await screen.findByText('pending');
  expect(storedTickets()).toMatchObject([{ status: 'submitted', requestSignature: true }]);
});

it('lets the client sign after the submit', async () => {
  await writeTicket();

  await tap('Submit', /Moved the feeders/, 'Sign in person', 'Continue to sign');
  await type('Signer’s name', 'Ana Petrova');
  await sign();

  expect(await screen.findByText('Signed')).toBeVisible();
});
