import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../platform';

/** Starts Sentry, which also reports uncaught errors and native crashes. Waits for no network. */
export function startCrashReporter(dsn: string): CrashReporter {
  // Breadcrumbs, screenshots and view hierarchies can contain task text. Replay stays off only while
  // its sample rates are absent: a rate of 0 still installs the integration.
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });

  return {
    reportError(error: unknown): void {
      Sentry.captureException(error);
    },
  };
}
