import { redactError } from '../redactError';

test('keeps the code and the stack frames, and drops the message', () => {
  const error = Object.assign(new Error('No document to update:\nusers/secret-uid'), { code: 5 });
  const { message, stack } = redactError(error) as Error;
  expect(message).toBe('Error with code 5');
  expect(stack).toContain('redactError.test.ts');
  expect(stack).not.toContain('secret-uid');
});

test('keeps the message of an error that has no code', () => {
  const error = new Error('SMTP_HOST is not set.');
  expect(redactError(error)).toBe(error);
});
