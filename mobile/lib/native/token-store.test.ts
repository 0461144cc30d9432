import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './token-store';

jest.mock('expo-secure-store');

it('reads back the token that it wrote', async () => {
  const keychain = new Map();
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key));

  await tokenStore.write('a.b.c');

  expect(await tokenStore.read()).toBe('a.b.c');
});

it('does not mistake a locked keychain for an empty one', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStore.read()).rejects.toThrow('not allowed');
});
