import { createTransport, type Transporter } from 'nodemailer';

import type { Config } from '../config/config';
import { type Mail, type MailSender, RecipientRejectedError } from './mail-sender';

/** Below the app's request timeout, so that the visitor sees the 503. */
const SMTP_TIMEOUT_MS = 8_000;
const TIMEOUT_OPTIONS = ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const FIRST_PERMANENT_FAILURE_CODE = 500;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>) {
    // nodemailer reads transport options from the URL. The operator's own values take precedence.
    const url = new URL(smtpUrl);
    for (const option of TIMEOUT_OPTIONS) {
      if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    this.transporter = createTransport(url.href, { from: mailFrom });
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail(mail).catch(rethrowWithoutAddress);
  }
}

/** The mail server's reply can quote the recipient, which must not reach the log. */
function rethrowWithoutAddress({ code, command, responseCode = 0 }: SmtpError): never {
  const message = `SMTP command ${command} failed with ${code}, response code ${responseCode}`;
  const isRejected = command === 'RCPT TO' && responseCode >= FIRST_PERMANENT_FAILURE_CODE;
  throw isRejected ? new RecipientRejectedError(message) : new Error(message);
}
