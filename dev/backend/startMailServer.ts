import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../environment';

/** Mail to this domain is refused, which shows the apps' handling of a failed send. */
const REJECTED_DOMAIN = 'rejected.example';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The first URL in `text`. */
  link: string | null;
}

function createSmtpServer(onMail: (mail: ReceivedMail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const isRejected = address.endsWith(`@${REJECTED_DOMAIN}`);
      callback(isRejected ? new Error(`Recipient ${address} is rejected`) : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '', link });
        }
        callback();
      }, callback);
    },
  });
}

/**
 * Accepts mail on `PORTS.smtp` and serves it as a JSON array, oldest first, on `PORTS.mailInbox`:
 * all of it at `/`, one recipient's at `/?to=address`. Resolves with a function that stops both.
 */
export async function startMailServer(): Promise<() => void> {
  const inbox: ReceivedMail[] = [];
  const smtpServer = createSmtpServer((mail) => {
    inbox.push(mail);
    console.log(`Mail to ${mail.to}: ${mail.subject} ${mail.link ?? ''}`);
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`).searchParams.get('to');
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(inbox.filter(({ to }) => recipient === null || to === recipient)));
  });

  function stopServers(): void {
    smtpServer.close();
    inboxServer.close();
  }

  try {
    await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
    await once(inboxServer.listen(PORTS.mailInbox, LOOPBACK_HOST), 'listening');
  } catch (error) {
    stopServers();
    throw error;
  }
  return stopServers;
}
