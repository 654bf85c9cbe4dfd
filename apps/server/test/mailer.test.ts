import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { execFile } from 'node:child_process';
import { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { getOutcome } from './support/apiClient.ts';

const PASSWORD = 'p@ss/word';
const EMAIL = { to: 'sam@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };
/** 127.0.0.1 as an IPv4-mapped address, to which the mailer applies the rules of a remote host. */
const REMOTE_HOST = '[::ffff:7f00:1]';

const sendEmail = (smtpUrl) => createSmtpMailer(smtpUrl, 'coach@example.com').sendEmail(EMAIL);

/** `commands` records each AUTH and DATA command, and whether TLS protected it. */
async function startSmtpServer(options, host = '127.0.0.1') {
  const commands = [];
  const smtpServer = new SMTPServer({
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      commands.push({ name: 'AUTH', secure });
      done(null, { user: password === PASSWORD && username });
    },
    onData(stream, { secure }, done) {
      commands.push({ name: 'DATA', secure });
      stream.on('end', done).resume();
    },
    ...options,
  });
  // A client that rejects the certificate aborts the handshake.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const authority = `coach:${encodeURIComponent(PASSWORD)}@${host}:${listener.address().port}`;
  return { commands, smtpUrl: `${options.secure ? 'smtps' : 'smtp'}://${authority}` };
}

async function createCertificate(ipAddress) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Test Mail Server',
    notBefore: new Date(0),
    notAfter: new Date('2099-01-01'),
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: ipAddress }])],
  });
  return {
    cert: certificate.toString('pem'),
    key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
  };
}

/** Returns the outcome for each of `smtpUrls`. Node reads trusted certificates only at start-up. */
async function sendEmailsTrusting(cert, smtpUrls) {
  const directory = await mkdtemp(path.join(tmpdir(), 'coach-mailer-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const certificatePath = path.join(directory, 'certificate.pem');
  await writeFile(certificatePath, cert);
  const script = `
    import { createSmtpMailer } from '../src/mail/mailer.ts';
    for (const smtpUrl of process.argv.slice(1)) {
      const delivery = createSmtpMailer(smtpUrl, 'coach@example.com').sendEmail(${JSON.stringify(EMAIL)});
      console.log(await delivery.then(() => 'ok', (error) => error.cause.message));
    }`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', script, ...smtpUrls],
    { cwd: import.meta.dirname, env: { ...process.env, NODE_EXTRA_CA_CERTS: certificatePath } },
  );
  return stdout.trim().split('\n');
}

test.each([
  ['5.1.1 No such mailbox', 'email_rejected'],
  ['5.7.1 Relay access denied', 'mail_unavailable'],
])('after authentication, the refusal "550 %s" gives %s', async (response, expectedCode) => {
  const { smtpUrl } = await startSmtpServer({
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(response), { responseCode: 550 })),
  });
  expect(await getOutcome(sendEmail(smtpUrl))).toBe(expectedCode);
});

describe('a remote mail server', async () => {
  const certificate = await createCertificate(REMOTE_HOST.slice(1, -1));

  test('gets the email over TLS or STARTTLS if its certificate is trusted and names its host', async () => {
    const servers = [
      await startSmtpServer({ ...certificate, secure: true }, REMOTE_HOST),
      await startSmtpServer(certificate, REMOTE_HOST),
      await startSmtpServer(certificate, '127.0.0.1'),
    ];
    const outcomes = await sendEmailsTrusting(
      certificate.cert,
      servers.map(({ smtpUrl }) => smtpUrl),
    );
    expect(outcomes).toEqual(['ok', 'ok', expect.stringContaining('does not match')]);
    const expectedCommands = ['AUTH', 'DATA'].map((name) => ({ name, secure: true }));
    expect(servers.map(({ commands }) => commands)).toEqual([expectedCommands, expectedCommands, []]);
  });

  test.each([
    ['no STARTTLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
    ['STARTTLS and an untrusted certificate', certificate, /self.signed/],
    ['TLS and an untrusted certificate', { ...certificate, secure: true }, /self.signed/],
  ])('with %s gets neither the password nor the email', async (_description, options, expectedCause) => {
    const { smtpUrl, commands } = await startSmtpServer(options, REMOTE_HOST);
    await expect(sendEmail(smtpUrl)).rejects.toMatchObject({
      code: 'mail_unavailable',
      cause: { message: expect.stringMatching(expectedCause) },
    });
    expect(commands).toEqual([]);
  });
});
