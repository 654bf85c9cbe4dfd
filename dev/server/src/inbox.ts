import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

const WAIT_TIMEOUT_MS = 15_000;

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  link: string | null;
  linkToken: string | null;
  receivedAt: string;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export interface Inbox {
  smtpUrl: string;
  findLatestEmail(address?: string): ReceivedEmail | undefined;
  /** Resolves with the latest email to `address` as soon as there is one. */
  waitForEmail(address: string): Promise<ReceivedEmail>;
  stop(): Promise<void>;
}

function createReceivedEmail(to: string, subject: string, text: string): ReceivedEmail {
  const link = /^https?:\/\/\S+$/m.exec(text)?.[0] ?? null;
  return {
    to,
    subject,
    text,
    code: /^\d{6}$/m.exec(text)?.[0] ?? null,
    link,
    linkToken: link && new URL(link).searchParams.get('token'),
    receivedAt: new Date().toISOString(),
  };
}

export async function startInbox(onEmail?: (email: ReceivedEmail) => void): Promise<Inbox> {
  const emails: ReceivedEmail[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const email = createReceivedEmail(address, subject, text);
          emails.push(email);
          onEmail?.(email);
        }
        events.emit('email');
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function findLatestEmail(address?: string): ReceivedEmail | undefined {
    return emails.findLast(({ to }) => address === undefined || to === address.trim().toLowerCase());
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findLatestEmail,
    async waitForEmail(address) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      for (;;) {
        const email = findLatestEmail(address);
        if (email) return email;
        await once(events, 'email', { signal });
      }
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
