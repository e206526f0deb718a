import { randomUUID } from 'node:crypto';
import { getUserReference } from '@functions/platform/references';
import { createAccount } from '@test/support/accounts';

const SIGNED_OUT_FUNCTION_NAMES = ['requestCode', 'verifyCode', 'getAccountStatus'];

/** The list comes from the entry point, so a new callable is tested without a change here. */
const functions: Record<string, any> = jest.requireActual('@dev/functions');
const accountCallableNames = Object.keys(functions).filter(
  (name) =>
    functions[name].__endpoint.callableTrigger &&
    ![...SIGNED_OUT_FUNCTION_NAMES, 'deleteAccount'].includes(name),
);

describe.each(accountCallableNames)('%s', (name) => {
  const runCallable = (uid: string | undefined, data: unknown = {}) =>
    functions[name].run({ auth: uid && { uid }, data });

  test('refuses a caller who is signed out', async () => {
    await expect(runCallable(undefined)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses a caller whose account is deleted', async () => {
    await expect(runCallable(randomUUID())).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses a caller whose deletion has started', async () => {
    const uid = await createAccount();
    await getUserReference(uid).update({ deletionStartedAt: new Date().toISOString() });
    await expect(runCallable(uid)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses input that is not an object', async () => {
    await expect(runCallable(await createAccount(), 'text')).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
