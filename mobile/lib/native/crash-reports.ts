import * as Sentry from '@sentry/react-native';

/** Keeps where a crash happened and drops every message, since one may quote a form. */
function withoutContents(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, breadcrumbs, request, user, ...rest } = event;
  const values = event.exception?.values?.map(({ value, ...exception }) => exception);

  return { ...rest, exception: { values } };
}

/** Starts Sentry if the build has a DSN, and gives the function that reports a caught error. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) {
    return (error) => {
      if (__DEV__) console.warn(error);
    };
  }

  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: withoutContents });
  return (error) => Sentry.captureException(error);
}
