import { newId } from './ids';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xff) }));

it('makes a version 4 id from the system’s random bytes', () => {
  expect(newId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
