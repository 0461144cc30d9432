import { waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { dictation } from './dictation';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const listeners = new Map();
const emit = (name, event) => listeners.get(name)(event);
const hear = (transcript, isFinal) => emit('result', { isFinal, results: [{ transcript }] });

beforeEach(() => {
  Object.assign(Speech, {
    isRecognitionAvailable: () => true,
    requestPermissionsAsync: async () => ({ granted: true }),
    getSupportedLocales: async () => ({ locales: ['en-CA', 'en-US'] }),
    start: jest.fn(),
    stop: () => emit('end'),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
});

async function startListening() {
  const onWords = jest.fn();
  Speech.start.mockClear();
  const ended = dictation.listen(onWords);

  await waitFor(() => expect(Speech.start).toHaveBeenCalled());
  return { onWords, ended };
}

it('joins the stretches of a long dictation', async () => {
  const { onWords } = await startListening();

  hear('Pulled', false);
  hear('Pulled feeders.', true);
  hear(' Set boxes', false);

  expect(onWords).toHaveBeenLastCalledWith('Pulled feeders. Set boxes');
});

it('ends one field’s turn when another starts', async () => {
  const first = await startListening();

  await startListening();

  expect(await first.ended).toBe('finished');
});

it.each([
  ['no-speech', 'finished'],
  ['network', 'unavailable'],
])('ends after the error %s as %s', async (error, end) => {
  const { ended } = await startListening();

  emit('error', { error });
  emit('end');

  expect(await ended).toBe(end);
});

it('reports a denied microphone', async () => {
  Speech.requestPermissionsAsync = async () => ({ granted: false });

  expect(await dictation.listen(jest.fn())).toBe('denied');
});

it('leaves the microphone off if it was stopped while asking for permission', async () => {
  const ended = dictation.listen(jest.fn());

  dictation.stop();
  await ended;

  expect(Speech.start).not.toHaveBeenCalled();
});

it.each([
  ['en-CA', 'en-CA'],
  ['en-MX', Platform.select({ ios: 'en-US', android: 'en-MX' })],
])('listens to a phone set to %s in %s', async (locale, lang) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale });

  await startListening();

  expect(Speech.start).toHaveBeenCalledWith(expect.objectContaining({ lang }));
});
