import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './crash-reports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

it('leaves Sentry off without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends where a crash happened, without any text', () => {
  startCrashReports('https://key@sentry.example.test/1');
  const [{ beforeSend }] = Sentry.init.mock.calls[0];
  const stacktrace = { frames: [{ function: 'saveForm' }] };

  const sent = beforeSend({
    message: 'Pulled feeders',
    extra: { work: 'Pulled feeders' },
    breadcrumbs: [{ message: 'Pulled feeders' }],
    exception: { values: [{ type: 'SqliteError', value: 'params: Pulled feeders', stacktrace }] },
  });

  expect(sent).toEqual({ exception: { values: [{ type: 'SqliteError', stacktrace }] } });
});
