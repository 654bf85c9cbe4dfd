import { createTransport } from 'nodemailer';
import { ApiError } from '../http/apiError.ts';
import { PRODUCT_NAME } from '../productName.ts';

const SMTP_TIMEOUT_MS = 8_000;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

/** RFC 3463 statuses for a bad destination. Other refusals, such as a denied relay, are the operator's to fix. */
const BAD_RECIPIENT_RESPONSE = /^5\d\d[ -]5\.1\.[1-3]\b/;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

function throwMailError(cause: Error & { command?: string; response?: string }): never {
  if (cause.command === 'RCPT TO' && BAD_RECIPIENT_RESPONSE.test(cause.response ?? '')) {
    throw new ApiError('email_rejected', 'The mail server refused the recipient', { cause });
  }
  throw new ApiError('mail_unavailable', 'The mail server did not accept the email', { cause });
}

/** A mail server that is not on loopback must offer TLS. */
export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport(
    {
      host: hostname.replace(/^\[|\]$/g, ''),
      port: port ? Number(port) : undefined,
      secure: protocol === 'smtps:',
      requireTLS: !LOOPBACK_HOSTNAMES.has(hostname),
      auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: PRODUCT_NAME, address: fromAddress } },
  );
  return {
    async sendEmail(email) {
      await transport.sendMail(email).catch(throwMailError);
    },
  };
}
