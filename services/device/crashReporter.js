import * as Sentry from '@sentry/react-native';
import { attempt } from 'es-toolkit';

/** Sentry, with its own failures swallowed: the app carries on whether or not a report gets out. */
export function startCrashReporter(dsn) {
  attempt(() =>
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record requests and console lines, which could hold a position or a code.
      maxBreadcrumbs: 0,
    }),
  );
  return { capture: (error) => void attempt(() => Sentry.captureException(error)) };
}
