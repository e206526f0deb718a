import { onCall } from 'firebase-functions/v2/https';
import { requireUid } from '../platform/callable';
import { deleteAccountRecords } from './deleteAccountRecords';

export function createAccountFunctions() {
  return {
    // The one callable that accepts an inactive account, so that an interrupted deletion can be repeated.
    deleteAccount: onCall({ timeoutSeconds: 300 }, async (request) => {
      await deleteAccountRecords(requireUid(request));
      return {};
    }),
  };
}
