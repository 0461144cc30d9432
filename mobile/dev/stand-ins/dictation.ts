import type { Dictation } from '@/lib/device';

export const DICTATED = 'This sentence stands in for speech.';

/** Hears one sentence, and listens until it is stopped. */
export function standInDictation(isDenied: () => boolean = () => false): Dictation {
  let stop = () => {};

  return {
    async listen(onWords) {
      if (isDenied()) return 'denied';

      stop();
      onWords(DICTATED);
      return new Promise((resolve) => (stop = () => resolve('finished')));
    },
    stop: () => stop(),
  };
}
