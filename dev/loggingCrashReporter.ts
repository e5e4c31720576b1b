import type { CrashReporter } from '../src/services/platform';

export const loggingCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Reported error:', error),
};
