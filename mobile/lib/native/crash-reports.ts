import * as Sentry from '@sentry/react-native';

/** Sentry takes a message's line such as "At the gate (north)" for a frame. It has no column. */
function isInCode({ colno, platform }: Sentry.StackFrame): boolean {
  return colno !== undefined || platform === 'java' || platform === 'cocoa';
}

/** Keeps where a crash happened and drops every message, since one may quote a form. */
function withoutContents(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, breadcrumbs, request, user, ...rest } = event;
  const values = event.exception?.values?.map(({ value, stacktrace, ...exception }) => ({
    ...exception,
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isInCode) },
  }));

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
