import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('takes an unknown connection as worth trying', async () => {
  NetInfo.fetch.mockResolvedValue({ isConnected: null });

  expect(await network.seemsOnline()).toBe(true);
});

it('passes on a lost connection', () => {
  const listener = jest.fn();
  network.onChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
