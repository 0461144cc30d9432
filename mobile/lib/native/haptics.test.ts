import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics');

it('plays the system’s success pattern', () => {
  haptics.success();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
