import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const nativeProps = () => DateTimePicker.mock.lastCall[0];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPicker() {
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  await render(<DatePicker title="Date" mode="date" value={new Date(2027, 0, 7)} {...handlers} />);
  return handlers;
}

it('gives the picked day once it is confirmed', async () => {
  const { onPick } = await openPicker();
  const picked = new Date(2027, 0, 9);

  await act(async () => nativeProps().onValueChange({}, picked));
  if (Platform.OS === 'ios') await press('Done');

  expect(onPick.mock.calls).toEqual([[picked]]);
});

it('can be cancelled', async () => {
  const { onCancel } = await openPicker();

  if (Platform.OS === 'ios') await press('Close');
  else nativeProps().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
