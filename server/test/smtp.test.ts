import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { SmtpMailSender } from '../src/mail/smtp-mail-sender';
import { listenOnLoopback, LOOPBACK_HOST } from './support/loopback';
import { verifyCode } from './support/sign-in';
import { createEmail, startSecondInstance, useTestApplication } from './support/test-application';

const api = useTestApplication();

/** Starts an SMTP server, and an instance that sends its mail there. */
async function startWithSmtp(options: SMTPServerOptions = {}) {
  const mails: ParsedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => {
      simpleParser(stream).then((mail) => done(null, String(mails.push(mail))), done);
    },
    ...options,
  });
  const port = await listenOnLoopback(server.server);
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const smtpUrl = `smtp://${LOOPBACK_HOST}:${port}`;
  const mailSender = new SmtpMailSender({ smtpUrl, mailFrom: 'hello@hallway.test' });
  const instance = await startSecondInstance(api, { mailSender });
  const sendCode = (email: string) => instance.request('post', '/auth/code').send({ email });
  return { mails, instance, sendCode };
}

function createSmtpError(message: string, responseCode: number): Error {
  return Object.assign(new Error(message), { responseCode });
}

const RECIPIENT_REJECTION_OPTIONS: SMTPServerOptions = {
  onRcptTo: ({ address }, _session, done) => done(createSmtpError(`No mailbox ${address}`, 550)),
};

it('mails a working code in the plain-text part', async () => {
  const { mails, sendCode } = await startWithSmtp();
  const email = createEmail();

  await sendCode(email).expect(204);

  await verifyCode(api, email, /\d{6}/.exec(mails[0].text!)![0]).expect(200);
});

it('returns 503 while the mail server is down, and allows the next attempt at once', async () => {
  let isDown = true;
  const { sendCode } = await startWithSmtp({
    onConnect: (_session, done) => done(isDown ? createSmtpError('Unavailable', 421) : null),
  });
  const email = createEmail();

  await sendCode(email).expect(503);
  isDown = false;

  await sendCode(email).expect(204);
});

it('names the email field when the mail server refuses the address', async () => {
  const { sendCode } = await startWithSmtp(RECIPIENT_REJECTION_OPTIONS);
  const { body } = await sendCode(createEmail()).expect(400);
  expect(body.fieldErrors).toHaveProperty('email');
});

it('keeps an address that the mail server quotes out of the log', async () => {
  const { instance, sendCode } = await startWithSmtp({
    onRcptTo: ({ address }, _session, done) => done(createSmtpError(`${address} is busy`, 450)),
  });
  const email = createEmail();

  await sendCode(email).expect(503);

  expect(instance.logLines.join()).not.toContain(email);
});
