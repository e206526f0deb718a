/**
 * Returns an error that is safe to log: the message of a Firestore error can hold a document path, and so a
 * uid. The name, code and stack frames are kept.
 */
export function redactError(error: unknown): Error {
  const { name, code, stack = '' } = Object(error) as Partial<Error> & { code?: unknown };
  const redactedError = new Error(`${name} with code ${String(code)}`);
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}
