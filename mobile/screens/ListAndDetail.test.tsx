import { fireEvent, screen } from '@testing-library/react-native';
import { passTime, resizeWindow, tap, tick, type } from '@/testing/app';
import { phoneOnTeam } from '@/testing/approvals';
import { phoneWithCrew } from '@/testing/timecards';

const TABLET = { width: 1180, height: 820 };

/** Dana's tablet with no signal, on a list of Maria's report #7 and Omar's #8. */
async function openForms() {
  const phone = phoneOnTeam();
  phone.publishForm(phone.maria, { number: 7, values: { tomorrow: 'Trim out' } });
  phone.publishForm(phone.omar, { number: 8, values: { tomorrow: 'Test panels' } });

  await resizeWindow(TABLET);
  await phone.openProject();
  await phone.setOnline(false);
  await tap(/^Forms/);
}

async function startTyping() {
  await openForms();
  await tap('New', /Daily report(?! #)/);
  await type('Work completed', 'Hung the lights');
}

it('opens a record beside its row', async () => {
  await openForms();

  await tap(/Daily report #7/);

  expect(await screen.findByText('Trim out')).toBeVisible();
  expect(screen.getByRole('button', { name: /Daily report #7/ })).toBeSelected();
});

it('puts the next record in place of the last', async () => {
  await openForms();

  await tap(/Daily report #7/, /Daily report #8/);

  await screen.findByText('Test panels');
  expect(screen.queryByText('Trim out', { includeHiddenElements: true })).toBeNull();
});

it('saves an editor that another record replaces', async () => {
  await startTyping();

  await tap(/Daily report #7/, /Hung the lights/);

  expect(await screen.findByLabelText('Work completed')).toHaveDisplayValue('Hung the lights');
});

it('saves an editor that is closed', async () => {
  await startTyping();

  await fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
  await tap(/Hung the lights/);

  expect(await screen.findByLabelText('Work completed')).toHaveDisplayValue('Hung the lights');
});

it('keeps what was typed when the open row is tapped again', async () => {
  await startTyping();

  await fireEvent.press(await screen.findByRole('button', { selected: true }));

  expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Hung the lights');
});

it('keeps what was typed when the window is made narrow', async () => {
  await startTyping();

  await resizeWindow({ width: 400, height: 820 });

  expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Hung the lights');
  expect(screen.queryByRole('button', { name: /Daily report #7/ })).toBeNull();
});

it('keeps hours typed since the last autosave when a new card’s own row is tapped', async () => {
  await resizeWindow(TABLET);
  await phoneWithCrew().openOffline();
  await tap(/^Timecards/, 'New', 'Add employees');
  await tick(/José Peña/);
  await tap('Add 1 employee');
  await passTime(5000);
  await type('Regular hours', '7.5');

  await tap(/1 person/);

  expect(await screen.findByLabelText('Regular hours')).toHaveDisplayValue('7.5');
});

it('charts the week’s labour beside the timecards', async () => {
  const phone = phoneWithCrew();
  phone.publishCard();
  await resizeWindow(TABLET);
  await phone.openOffline();

  await tap(/^Timecards/);

  expect(screen.getByRole('button', { name: /1 person/ })).toBeVisible();
  expect(screen.getByLabelText('Electrician: 8 hours')).toBeVisible();
});

it('shows no price in the list beside a ticket', async () => {
  await resizeWindow(TABLET);
  await phoneWithCrew().openOffline();

  await tap(/^T&M tickets/, 'New');
  await type('Extra work', 'Moved the feeders');
  await passTime(5000);

  expect(await screen.findByRole('button', { name: /Moved the feeders/ })).not.toHaveTextContent(
    /\$/,
  );
});
