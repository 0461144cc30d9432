import { act, screen } from '@testing-library/react-native';
import { blankTimecard, saveTimecard } from '@/lib/timecards/drafts';
import { signedInAccount, tap, tick, type } from '@/testing/app';
import {
  addLabour,
  addUnlisted,
  electrician,
  findTotal,
  jose,
  openProject,
  startTicket,
  storedTickets,
  writeTicket,
} from '@/testing/tickets';
import { newEmployee } from '../../../dev/fixtures/lists.ts';

it('starts its labour from that day’s timecard', async () => {
  const { project } = await openProject();
  const card = blankTimecard(signedInAccount(), project.id);
  const line = {
    tradeId: electrician.id,
    tradeName: 'Electrician',
    costCode: '',
    regHours: '8',
    otHours: '2',
  };
  const worker = {
    employeeId: jose.id,
    employeeName: jose.name,
    absence: null,
    signature: null,
    lines: [line],
  };
  await act(async () => saveTimecard(signedInAccount(), card, { date: card.date, crew: [worker] }));

  await tap(/^T&M tickets/, 'New', 'Copy that day’s timecard', 'Select all 1', 'Add 1 employee');

  expect(await findTotal('$550.00')).toBeVisible();
});

it('keeps the other lines when one is removed', async () => {
  await writeTicket();
  await addUnlisted();

  await tap('Remove Square box', 'Remove', 'Remove José Peña', 'Remove', 'Keep open');

  expect(storedTickets()).toMatchObject([
    { labour: [], materials: [{ name: 'Putty pads', quantity: '4' }] },
  ]);
});

it('keeps the second worker’s hours when the first is removed', async () => {
  await startTicket((server) =>
    server.publish('employee', newEmployee('Alex Kim', { tradeId: electrician.id })),
  );
  await addLabour('8');
  await tap('Collapse José Peña', 'Add labour');
  await tick(/Alex Kim/);
  await tap('Add 1 employee');
  await type('Regular hours', '3');

  await tap('Remove José Peña', 'Remove');

  expect(await findTotal('$150.00')).toBeVisible();
  expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('3');
});

it('blocks a submit at a line with no hours', async () => {
  await startTicket();
  await addLabour('');

  await tap('Submit');

  expect(await screen.findByRole('alert', { name: 'Enter the hours' })).toBeVisible();
});

it('offers every trade again after a search was given up', async () => {
  await startTicket();
  await addLabour('8');
  await tap('Trade: Electrician');
  await type('Search', 'plumber');

  await tap('Close', 'Trade: Electrician');

  expect(screen.getByRole('button', { name: 'Foreman' })).toBeVisible();
});
