import { createCallable, requireUid } from '../platform/callable';
import { deleteAccountRecords } from './deleteAccountRecords';

export function createAccountFunctions() {
  return {
    // The one callable that accepts an inactive account, so that an interrupted deletion can be repeated.
    deleteAccount: createCallable({ timeoutSeconds: 300 }, async (request) => {
      await deleteAccountRecords(requireUid(request));
      return {};
    }),
  };
}
