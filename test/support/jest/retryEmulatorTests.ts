// When a write coincides with the start of a listener, the Firestore emulator can drop the update or send a corrupt
// gRPC frame ("Received message larger than max"), after which the SDK waits about a minute.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
