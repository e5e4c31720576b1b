// Under load, the Firestore emulator can cancel a request because another client has closed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
