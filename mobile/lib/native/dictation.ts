import {
  ExpoSpeechRecognitionModule as Speech,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Dictation, DictationEnd } from '@/lib/device';

const APP_LANGUAGE = 'en-US';

/** iOS pairs the language with the phone's region, as in en-MX, and knows only some of the pairs. */
async function spokenLanguage(): Promise<string> {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  if (Platform.OS !== 'ios') return locale;

  const { locales } = await Speech.getSupportedLocales({});
  return locales.includes(locale) ? locale : APP_LANGUAGE;
}

function endAfter(error: ExpoSpeechRecognitionErrorCode): DictationEnd {
  if (error === 'not-allowed') return 'denied';

  const nothingWrong = error === 'aborted' || error === 'no-speech' || error === 'speech-timeout';
  return nothingWrong ? 'finished' : 'unavailable';
}

function recognise(lang: string, onWords: (words: string) => void): Promise<DictationEnd> {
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

    Speech.start({ lang, interimResults: true, continuous: true, addsPunctuation: true });
  });
}

let latest: Promise<DictationEnd> = Promise.resolve('finished');
let listening = false;
let stops = 0;

export const dictation: Dictation = {
  async listen(onWords) {
    // There is one microphone, so another field's turn ends first.
    dictation.stop();
    const stopsAtStart = stops;

    if (!Speech.isRecognitionAvailable()) return 'unavailable';
    if (!(await Speech.requestPermissionsAsync()).granted) return 'denied';

    const lang = await spokenLanguage();
    await Promise.allSettled([latest]);
    // Its field may be gone by now, which would leave the microphone on with nothing to stop it.
    if (stops !== stopsAtStart) return 'finished';

    listening = true;
    latest = recognise(lang, onWords).finally(() => (listening = false));
    return latest;
  },

  stop() {
    stops += 1;
    if (listening) Speech.stop();
  },
};
