// The Firestore emulator loses or stalls about 1 in 500 listeners that start within 15 ms of a write.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
