import { SIGN_IN_CODE_LENGTH } from '@hallway/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

/** Accepts any mail and calls `onMessage` once per recipient, before the sender is acknowledged. */
export function createSmtpReceiver(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = CODE_PATTERN.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ to: address, subject, text, code, receivedAt: new Date().toISOString() });
        }
        callback();
      }, callback);
    },
  });
}
