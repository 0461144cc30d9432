import { tap } from '@/testing/app';
import {
  addLabour,
  addUnlisted,
  electrician,
  findTotal,
  startTicket,
  writeTicket,
} from '@/testing/tickets';
import { newTrade } from '../../../dev/fixtures/lists.ts';

it('shows 582.50 for 8 h at 50, 2 h at 75 and 10 units at 3.25', async () => {
  await writeTicket();

  expect(await findTotal('$582.50')).toBeVisible();
});

it('uses the project’s rate in place of the company’s', async () => {
  await startTicket((server, project) =>
    server.publish(
      'trade',
      newTrade('Electrician', {
        projectId: project.id,
        overridesId: electrician.id,
        regularRate: '80',
      }),
    ),
  );

  await addLabour('7,5');

  expect(await findTotal('$600.00')).toBeVisible();
});

it('takes the rate of another trade', async () => {
  await startTicket();
  await addLabour('8');

  await tap('Trade: Electrician', 'Foreman');

  expect(await findTotal('$800.00')).toBeVisible();
});

it('takes new rates while the ticket is open', async () => {
  const { server, setOnline } = await writeTicket();
  server.publish('trade', { ...electrician, regularRate: '60' });
  await setOnline(true);
  await setOnline(false);

  await tap('Keep open', /Moved the feeders/);

  expect(await findTotal('$662.50')).toBeVisible();
});

it('shows an unlisted line as unpriced', async () => {
  await writeTicket();

  await addUnlisted();

  expect(await findTotal('$582.50 + unpriced')).toBeVisible();
});
