import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

test.each([
  ['maxBreadcrumbs', 0],
  ['attachScreenshot', false],
  ['attachViewHierarchy', false],
  ['replaysSessionSampleRate', undefined],
  ['replaysOnErrorSampleRate', undefined],
])('keeps task text out of reports with %s = %s', (optionName, expected) => {
  startCrashReporter(DSN);

  const [options] = jest.mocked(Sentry.init).mock.lastCall;
  expect(options[optionName]).toBe(expected);
});

test('passes a reported error to Sentry', () => {
  const error = new Error('Commit timed out');

  startCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
