/**
 * Returns an error that is safe to log. An error of a Firebase service, which has a `code`, can name a
 * document path and so a uid in its message. Only its name, code and stack frames are kept.
 */
export function redactError(error: unknown): unknown {
  const { name, code, stack = '' } = Object(error) as Partial<Error> & { code?: unknown };
  if (code === undefined) return error;
  const redactedError = new Error(`${name} with code ${String(code)}`);
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}
