import {
  ExpoSpeechRecognitionModule as Speech,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type { Dictation, DictationEnd } from '@/lib/device';

function endAfter(error: ExpoSpeechRecognitionErrorCode): DictationEnd {
  if (error === 'not-allowed') return 'denied';

  const nothingWrong = error === 'aborted' || error === 'no-speech' || error === 'speech-timeout';
  return nothingWrong ? 'finished' : 'unavailable';
}

function recognise(onWords: (words: string) => void): Promise<DictationEnd> {
  let finishedWords = '';
  let end: DictationEnd = 'finished';

  return new Promise((resolve) => {
    const subscriptions = [
      // Long speech comes in stretches, and each result holds only the current one.
      Speech.addListener('result', ({ isFinal, results: [best] }) => {
        if (!best?.transcript) return;

        const words = `${finishedWords} ${best.transcript.trim()}`.trim();
        if (isFinal) finishedWords = words;
        onWords(words);
      }),
      Speech.addListener('error', ({ error }) => {
        end = endAfter(error);
      }),
      Speech.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(end);
      }),
    ];

    const lang = Intl.DateTimeFormat().resolvedOptions().locale;
    Speech.start({ lang, interimResults: true, continuous: true, addsPunctuation: true });
  });
}

let latest: Promise<DictationEnd> = Promise.resolve('finished');
let listening = false;

export const dictation: Dictation = {
  async listen(onWords) {
    if (!Speech.isRecognitionAvailable()) return 'unavailable';
    if (!(await Speech.requestPermissionsAsync()).granted) return 'denied';

    // There is one microphone, so another field's turn ends first.
    dictation.stop();
    await Promise.allSettled([latest]);

    listening = true;
    latest = recognise(onWords).finally(() => (listening = false));
    return latest;
  },

  stop() {
    if (listening) Speech.stop();
  },
};
