import { getAuth } from 'firebase-admin/auth';
import { type CallableOptions, type CallableRequest, HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { requestCodeInputSchema, verifyCodeInputSchema } from '@/logic/auth/login';
import { readActiveProfile } from '../platform/activeAccount';
import { createCallable, documentIdSchema, parseRequestData } from '../platform/callable';
import { consumeRateLimit, HOUR_MS, type RateLimit } from '../platform/rateLimit';
import { findOrCreateAccount } from './findOrCreateAccount';
import { createKeyedHasher } from './keyedHasher';
import { generateLoginCode, redeemLoginCode, storeLoginCode } from './loginCodes';
import { sendLoginCode, type SmtpSettings } from './sendLoginCode';

/** These leave room for a squad of 50 that signs in on one network. */
export const CLIENT_CODE_LIMIT: RateLimit = { name: 'clientCodes', maxCount: 60, windowMs: HOUR_MS };
export const CLIENT_ATTEMPT_LIMIT: RateLimit = { name: 'clientAttempts', maxCount: 120, windowMs: HOUR_MS };
export const CLIENT_STATUS_LIMIT: RateLimit = { name: 'clientStatuses', maxCount: 120, windowMs: HOUR_MS };

const accountStatusInputSchema = z.object({ uid: documentIdSchema });

export interface AuthDependencies {
  /** The secrets that the getters read. */
  secrets: CallableOptions['secrets'];
  getHashKey(): string;
  getSmtpSettings(): SmtpSettings;
  /** Returns the subject of the client rate limits. */
  identifyClient(forwardedFor: string | undefined): string;
}

export function createAuthFunctions(dependencies: AuthDependencies) {
  const options = { secrets: dependencies.secrets };
  const { hashAddress, hashCode, hashClient } = createKeyedHasher(dependencies.getHashKey);

  function consumeClientLimit(limit: RateLimit, request: CallableRequest): Promise<void> {
    const client = dependencies.identifyClient(request.rawRequest.get('x-forwarded-for'));
    return consumeRateLimit(limit, hashClient(client));
  }

  return {
    // This function never reads the address index, so neither its reply nor its timing shows an account.
    requestCode: createCallable(options, async (request) => {
      const { email } = parseRequestData(requestCodeInputSchema, request);
      const smtpSettings = dependencies.getSmtpSettings();
      await consumeClientLimit(CLIENT_CODE_LIMIT, request);
      const code = generateLoginCode();
      await storeLoginCode(hashAddress(email), hashCode(email, code));
      await sendLoginCode(smtpSettings, email, code);
      return {};
    }),

    verifyCode: createCallable(options, async (request) => {
      const { email, code, timeZone } = parseRequestData(verifyCodeInputSchema, request);
      await consumeClientLimit(CLIENT_ATTEMPT_LIMIT, request);
      const addressHash = hashAddress(email);
      if (!(await redeemLoginCode(addressHash, hashCode(email, code)))) {
        throw new HttpsError('permission-denied', 'code is wrong, used or expired.');
      }
      const uid = await findOrCreateAccount(addressHash, timeZone);
      return { token: await getAuth().createCustomToken(uid) };
    }),

    // The caller is a phone that holds a copy of the account, but no longer a valid token.
    getAccountStatus: createCallable(options, async (request) => {
      const { uid } = parseRequestData(accountStatusInputSchema, request);
      await consumeClientLimit(CLIENT_STATUS_LIMIT, request);
      return { isDeleted: (await readActiveProfile(uid)) === null };
    }),
  };
}
