import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { type BackendAddress, getPorts } from './addresses';
import type { CaughtMail } from './inbox';

/** Accepts mail over SMTP and serves it as a JSON array, newest first. */
export async function startMailCatcher({ host, basePort }: BackendAddress): Promise<void> {
  const ports = getPorts(basePort);
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        mails.unshift({
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  const inboxServer = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
    response.end(JSON.stringify(mails));
  });
  await Promise.all([
    once(smtpServer.listen(ports.smtp, host), 'listening'),
    once(inboxServer.listen(ports.inbox, host), 'listening'),
  ]);
}
