import { act, screen } from '@testing-library/react-native';
import { DICTATED } from '@/dev/stand-ins/dictation';
import { tap, type } from '@/testing/app';
import { startDailyReport } from '@/testing/daily-report';

it('adds what is said to what was typed', async () => {
  await startDailyReport();
  await type('Work completed', 'Level 2.');

  await tap('Dictate Work completed');

  expect(screen.getByLabelText('Work completed')).toHaveDisplayValue(`Level 2. ${DICTATED}`);
});

it('shows that it is listening until it is stopped', async () => {
  await startDailyReport();
  await tap('Dictate Work completed');
  expect(screen.getByText('Listening…')).toBeVisible();

  await tap('Stop dictating');

  expect(screen.queryByText('Listening…')).toBeNull();
});

it('never lets late words overwrite typing', async () => {
  const { device } = await startDailyReport();
  const listen = jest.spyOn(device.dictation, 'listen');
  await tap('Dictate Work completed');
  await type('Work completed', 'Typed instead');

  await act(async () => listen.mock.lastCall[0]('Late words'));

  expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Typed instead');
});

it('explains a denied microphone', async () => {
  const { device } = await startDailyReport();
  device.dictation.listen = async () => 'denied';

  await tap('Dictate Work completed');

  expect(await screen.findByText('Triplicate can’t use the microphone')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
