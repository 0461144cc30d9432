import { screen } from '@testing-library/react-native';
import { tap } from '@/testing/app';
import { startTicket, storedTickets, writeTicket } from '@/testing/tickets';

it.each(['Submit', 'Sign in person'])('blocks %s on an empty ticket', async (button) => {
  await startTicket();

  await tap(button);

  expect(await screen.findByRole('alert', { name: 'Describe the extra work' })).toBeVisible();
  expect(screen.getByRole('alert', { name: 'Add labour, material or equipment' })).toBeVisible();
});

it('deletes an open ticket', async () => {
  await startTicket();

  await tap('Delete ticket', 'Delete');

  expect(await screen.findByText('No T&M tickets yet')).toBeVisible();
});

it('leaves nothing behind of a new ticket that is untouched', async () => {
  await startTicket();

  await tap('Back');

  expect(storedTickets()).toEqual([]);
});

it('stores an untouched ticket before the camera opens', async () => {
  const { device } = await startTicket();
  jest.spyOn(device.camera, 'take').mockResolvedValue([]);

  await tap('Add photo', 'Camera');

  expect(storedTickets()).toHaveLength(1);
});

it('offers the name that ordered the last ticket', async () => {
  await writeTicket();

  await tap('Keep open', 'New', 'Ana Petrova');

  expect(screen.getByLabelText('Ordered by')).toHaveDisplayValue('Ana Petrova');
});
