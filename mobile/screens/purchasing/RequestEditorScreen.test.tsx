import { screen } from '@testing-library/react-native';
import { passTime, tap, type } from '@/testing/app';
import { killAndReopen, openMaterials, unsentContents } from '@/testing/purchasing';
import { newMaterial } from '../../../dev/fixtures/lists.ts';

const conduit = newMaterial('EMT conduit', { unit: 'ft' });

async function startRequest() {
  const phone = await openMaterials((server) => server.publish('material', conduit));
  await tap('New request');
  return phone;
}

async function askForConduit() {
  const phone = await startRequest();
  await tap('Add material', /EMT conduit/);
  await type('Quantity (ft)', '7,5');
  return phone;
}

async function submitForJanuary15() {
  await tap(/^Needed by/);
  await type('Type the date', '2027-01-15');
  await tap('Done', 'Submit');
}

it('requests a listed material with no signal', async () => {
  await askForConduit();

  await submitForJanuary15();

  expect(unsentContents()).toMatchObject([
    { neededBy: '2027-01-15', lines: [{ materialId: conduit.id, qty: '7.5' }] },
  ]);
});

it('requests something that is not on the list', async () => {
  await startRequest();
  await tap('Add material');
  await type('Search', 'Pull string');
  await tap('Add something not listed');
  await type('Quantity', '2');

  await submitForJanuary15();

  expect(unsentContents()).toMatchObject([
    { lines: [{ materialId: null, name: 'Pull string', qty: '2' }] },
  ]);
});

it.each(['Add at least one material', 'Pick a date'])(
  'blocks an empty request with "%s"',
  async (name) => {
    await startRequest();

    await tap('Submit');

    expect(await screen.findByRole('alert', { name })).toBeVisible();
  },
);

it('keeps a half-filled request when the app is killed', async () => {
  const phone = await askForConduit();
  await passTime(5000);

  await killAndReopen(phone);
  await tap('Draft: Material request');

  expect(await screen.findByLabelText('Quantity (ft)')).toHaveDisplayValue('7,5');
});

it.each([
  ['submitted', submitForJanuary15],
  ['deleted', () => tap('Delete draft', 'Delete')],
])('starts empty once the last request was %s', async (_how, end) => {
  await askForConduit();
  await passTime(5000);

  await end();
  await tap('New request');

  await screen.findByText('Request material');
  expect(screen.queryByLabelText('Quantity (ft)')).toBeNull();
});

it('asks before removing a line that has a quantity', async () => {
  await askForConduit();

  await tap(/^Remove EMT/);

  expect(await screen.findByText('What you entered on this line will be lost.')).toBeVisible();
});
