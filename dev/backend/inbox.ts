import { type BackendAddress, getPorts } from './addresses';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export function getInboxUrl({ host, basePort }: BackendAddress): string {
  return `http://${host}:${getPorts(basePort).inbox}`;
}

/** Returns the caught mails, newest first. */
export async function fetchInbox(address: BackendAddress): Promise<CaughtMail[]> {
  const response = await fetch(getInboxUrl(address));
  return response.json();
}

export function findLoginCode(mail: CaughtMail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}
