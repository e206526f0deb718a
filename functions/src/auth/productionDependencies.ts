import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { requireParameter } from '../platform/requireParameter';
import { parseClientAddress } from './clientAddress';
import type { AuthDependencies } from './createAuthFunctions';

const SUBMISSION_PORT = 587;

const hashKey = defineSecret('AUTH_HASH_KEY');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: SUBMISSION_PORT });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpSender = defineString('SMTP_SENDER');

export const authDependencies: AuthDependencies = {
  secrets: [hashKey, smtpPassword],
  getHashKey: () => requireParameter(hashKey),
  getSmtpSettings: () => ({
    host: requireParameter(smtpHost),
    port: requireParameter(smtpPort),
    sender: requireParameter(smtpSender),
    credentials: { user: requireParameter(smtpUser), pass: requireParameter(smtpPassword) },
  }),
  identifyClient: (forwardedFor) => parseClientAddress(forwardedFor) ?? 'unknown',
};
