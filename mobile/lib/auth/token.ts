import type { TokenStore } from '@/lib/device';

/** A sign-in's token, in memory and in the keychain. No renewal brings it back once it is forgotten. */
export function holdToken(keychain: TokenStore, firstToken: string) {
  let token = firstToken;
  let lastWrite = Promise.resolve();
  let forgotten = false;

  return {
    current: () => token,

    async renew(renewed: string): Promise<void> {
      if (forgotten) return;

      lastWrite = keychain.write(renewed);
      await lastWrite;
      token = renewed;
    },

    async forget(): Promise<string> {
      forgotten = true;
      await Promise.allSettled([lastWrite]);
      await keychain.clear();
      return token;
    },
  };
}
