import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/v2/https';
import { createTransport } from 'nodemailer';
import { createLoginCodeMail } from './loginCodeMail';

const SMTP_TIMEOUT_MS = 15_000;

export interface SmtpSettings {
  host: string;
  port: number;
  sender: string;
  /** With credentials, the connection must be encrypted. */
  credentials?: { user: string; pass: string };
}

export async function sendLoginCode(settings: SmtpSettings, email: string, code: string): Promise<void> {
  const transport = createTransport({
    host: settings.host,
    port: settings.port,
    auth: settings.credentials,
    requireTLS: settings.credentials !== undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: { name: 'Turfprint', address: settings.sender },
      to: { name: '', address: email },
      ...createLoginCodeMail(code),
    });
  } catch (error) {
    // The error's message can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error('sendMail failed.', { errorCode, responseCode });
    throw new HttpsError('unavailable', 'The SMTP server did not accept the message.');
  }
}
