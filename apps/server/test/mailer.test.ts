import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { getOutcome } from './support/apiClient.ts';

const PASSWORD = 'p@ss/word';

test.each([
  ['5.1.1 No such mailbox', 'email_rejected'],
  ['5.7.1 Relay access denied', 'mail_unavailable'],
])('after authentication, the refusal "550 %s" gives %s', async (response, expectedCode) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === PASSWORD && username }),
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(response), { responseCode: 550 })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const smtpUrl = `smtp://coach:${encodeURIComponent(PASSWORD)}@127.0.0.1:${listener.address().port}`;
  const email = { to: 'sam@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };
  expect(await getOutcome(createSmtpMailer(smtpUrl, 'coach@example.com').sendEmail(email))).toBe(
    expectedCode,
  );
});
