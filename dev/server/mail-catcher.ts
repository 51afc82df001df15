import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

import type { Mail } from '@duru/backend/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/** Resolves to `host:port`. */
async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, HOST), 'listening');
  return `${HOST}:${(server.address() as AddressInfo).port}`;
}

export function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n`;
}

/** A real SMTP server that delivers nothing. It keeps each message and lists them at `inboxUrl`. */
export async function startMailCatcher(onMail?: (mail: Mail) => void) {
  /** Newest first. */
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
        mails.unshift(mail);
        onMail?.(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.warn(`mail catcher: ${error.message}`));
  const inboxServer = createServer((_request, response) => {
    response.setHeader('content-type', 'text/plain; charset=utf-8');
    response.end(mails.map(formatMail).join('\n\n') || 'No mail yet.');
  });

  return {
    mails,
    /** The settings that make a server send its mail here. */
    environment: {
      SMTP_URL: `smtp://${await listenOnFreePort(smtpServer.server)}`,
      MAIL_FROM: 'Duru <no-reply@duru.test>',
    },
    inboxUrl: `http://${await listenOnFreePort(inboxServer)}/`,
    findLatestCode: (email: string) =>
      mails.find(({ to }) => to === email)?.subject.match(/\d+/)?.[0],
    async stop() {
      inboxServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
