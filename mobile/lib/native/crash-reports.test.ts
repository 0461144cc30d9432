import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './crash-reports';

// The real library builds each event. Only its way out is replaced.
jest.mock('@sentry/react-native', () => {
  // It starts timers as it loads, which would outlive the tests.
  jest.useFakeTimers({ advanceTimers: true });
  return { ...jest.requireActual('@sentry/react-native'), init: jest.fn() };
});

const MARKER = 'zebrawood';

let sent;

beforeEach(() => {
  sent = [];
  const transport = () => ({
    send: async (envelope) => void sent.push(envelope),
    flush: async () => true,
  });

  Sentry.init.mockReset().mockImplementation((options) => {
    jest.requireActual('@sentry/react-native').init({
      ...options,
      transport,
      enableNative: false,
      // This one asks Metro for source maps, which a release build doesn't.
      integrations: (all) => all.filter(({ name }) => name !== 'DebugSymbolicator'),
    });
  });
});

async function reportOf(error) {
  const reportError = startCrashReports('https://key@sentry.example.test/1');

  Sentry.addBreadcrumb({ message: MARKER });
  reportError(error);
  await Sentry.flush();
  await Sentry.close();

  return JSON.stringify(sent);
}

it('leaves Sentry off without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends where a crash happened', async () => {
  const saveForm = () => new RangeError(MARKER);

  expect(await reportOf(saveForm())).toMatch(/RangeError.*saveForm/);
});

it.each([
  ['its message', new Error(`params: ${MARKER}`)],
  ['its cause', new Error('Failed', { cause: new Error(MARKER) })],
  ['a property', Object.assign(new Error('Failed'), { params: [MARKER] })],
  ['a thrown object', { work: MARKER }],
  ['a thrown text', MARKER],
  [
    'a line that reads like a stack frame',
    new Error(`params: Poured\nAt the ${MARKER} deck (north)`),
  ],
  ['a line that ends in a time', new Error(`params: Poured\nAt the ${MARKER} deck (by 10:30)`)],
  [
    'a line that ends in an address',
    new Error(`params: See\n${MARKER}@https://example.test/plans`),
  ],
])('sends nothing of a form that an error quotes in %s', async (_where, error) => {
  const report = await reportOf(error);

  expect(report).toContain('exception');
  expect(report).not.toContain(MARKER);
});
