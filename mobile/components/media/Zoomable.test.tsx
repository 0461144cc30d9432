import { act, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Zoomable } from './Zoomable';

it.each([
  ['follows a pinch', 3, 3],
  ['stops at five times the size', 9, 5],
  ['never gets smaller than its frame', 0.5, 1],
])('%s', async (_name, pinched, scale) => {
  jest.useFakeTimers();
  await render(<Zoomable />);

  fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: pinched }]);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(getAnimatedStyle(screen.getByTestId('zoomed')).transform).toContainEqual({ scale });
});
