import * as Sentry from '@sentry/react-native';

/** Does nothing without a DSN. Sentry sends in the background, so an unreachable Sentry blocks nothing. */
export function startCrashReporting(dsn: unknown): void {
  if (typeof dsn !== 'string' || dsn === '') return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and tapped labels, which can hold names, scores and tokens.
    maxBreadcrumbs: 0,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
