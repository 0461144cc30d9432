import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Sheet } from './Sheet';

async function openSheet(window = { width: 390, height: 844 }) {
  const onClose = jest.fn();
  Dimensions.set({ window });
  await render(<Sheet title="Trades" onClose={onClose} />);
  return onClose;
}

async function pullDown(distance) {
  const title = screen.getByText('Trades');

  await fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 300 } });
  await fireEvent(title, 'responderMove', { nativeEvent: { pageY: 300 + distance } });
  await fireEvent(title, 'responderRelease');
}

it('closes when it is pulled down', async () => {
  const onClose = await openSheet();

  await pullDown(120);

  expect(onClose).toHaveBeenCalled();
});

it('stays open when a finger slips on its title', async () => {
  const onClose = await openSheet();

  await pullDown(20);

  expect(onClose).not.toHaveBeenCalled();
});

it('closes on a tap beside it', async () => {
  const onClose = await openSheet();

  await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalled();
});

it('gives its title’s room to the field above a sideways keyboard', async () => {
  jest.mocked(useKeyboardState).mockReturnValueOnce(true);

  await openSheet({ width: 844, height: 390 });

  expect(screen.queryByText('Trades')).toBeNull();
});
