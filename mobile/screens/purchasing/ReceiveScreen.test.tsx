import { act, fireEvent, screen } from '@testing-library/react-native';
import { sign, tap, type } from '@/testing/app';
import { killAndReopen, startReceiving, unsentContents } from '@/testing/purchasing';
import { orderLine } from '../../../dev/fixtures/purchasing.ts';

const FIRST_LINE = 'Received now on line 1';

async function receiveSixtyThenReopen(lines) {
  await startReceiving(lines);
  await type(FIRST_LINE, '60');
  await tap('Receive', /PO-0001/);
}

async function signForSixty() {
  await startReceiving();
  await type(FIRST_LINE, '60');
  await tap('Sign for the delivery');
  await sign();
  await screen.findByText(/^Signed /);
}

describe('an order for 100, with no signal', () => {
  it('is partial after 60', async () => {
    await startReceiving();

    await type(FIRST_LINE, '60');
    await tap('Receive');

    expect(await screen.findByRole('button', { name: /To come: 40 ea/ })).toHaveTextContent(
      /Partially received/,
    );
  });

  it('counts the unsent 60 as received earlier', async () => {
    await receiveSixtyThenReopen();

    expect(await screen.findByLabelText('Earlier: 60 ea')).toBeVisible();
  });

  it('is over-received once 50 more are confirmed', async () => {
    await receiveSixtyThenReopen();

    await type(FIRST_LINE, '50');
    await tap('Receive', 'Receive anyway');

    expect(await screen.findByRole('button', { name: /Over-received/ })).toHaveTextContent(
      /Received/,
    );
  });

  it('records nothing when the 50 more are not confirmed', async () => {
    await receiveSixtyThenReopen();

    await type(FIRST_LINE, '50');
    await tap('Receive', 'Cancel');

    expect(unsentContents()).toHaveLength(1);
  });
});

it('receives all that is left', async () => {
  await receiveSixtyThenReopen([orderLine(), orderLine({ qty: '7.5' })]);

  await tap('Receive all that is left', 'Receive');

  expect(unsentContents()[1].lines).toEqual([
    { orderLine: 1, qty: '40' },
    { orderLine: 2, qty: '7.5' },
  ]);
});

it('makes one receipt of three quick taps on Receive', async () => {
  await startReceiving();
  await type(FIRST_LINE, '30');
  const receive = screen.getByRole('button', { name: 'Receive' });

  await act(async () => {
    for (let taps = 0; taps < 3; taps++) await fireEvent.press(receive);
  });

  expect(unsentContents()).toHaveLength(1);
});

it.each([
  ['', 'Enter what arrived on at least one line.'],
  ['0', 'Enter what arrived on at least one line.'],
  ['-5', 'Enter 0 or more'],
])('refuses a receipt of "%s"', async (typed, message) => {
  await startReceiving();

  await type(FIRST_LINE, typed);
  await tap('Receive');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(unsentContents()).toEqual([]);
});

it('keeps a half-filled receipt when the app is killed behind the camera', async () => {
  const phone = await startReceiving();
  phone.device.camera.take = () => new Promise(() => {});
  await type(FIRST_LINE, '60');
  await tap('Add photo', 'Camera');

  await killAndReopen(phone);
  await tap('Draft: Receipt for PO-0001');

  expect(await screen.findByLabelText(FIRST_LINE)).toHaveDisplayValue('60');
});

it('removes the signature when a signed quantity is changed', async () => {
  await signForSixty();

  await type(FIRST_LINE, '65');
  await tap('Change', 'Receive');

  expect(unsentContents()).toMatchObject([{ lines: [{ qty: '65' }], signature: null }]);
});

it('keeps what was signed when the change is called off', async () => {
  await signForSixty();

  await type(FIRST_LINE, '65');
  await tap('Cancel', 'Receive');

  expect(unsentContents()).toMatchObject([
    { lines: [{ qty: '60' }], signature: { signerName: 'Dana Reyes' } },
  ]);
});

it('corrects a refused receipt in place', async () => {
  const phone = await startReceiving();
  await type(FIRST_LINE, '100');
  await tap('Receive');
  // The in-memory server refuses every receipt.
  await phone.setOnline(true);
  await screen.findByText('error');

  await tap(/PO-0001/, /Dana Reyes/, 'Edit');
  await type(FIRST_LINE, '90');
  await tap('Receive');

  expect(unsentContents()).toMatchObject([{ lines: [{ qty: '90' }] }]);
});
