/** Injection token of the {@link MailSender}. */
export const MAIL_SENDER = Symbol('MAIL_SENDER');

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

/** The mail server permanently refused the recipient's address. */
export class RecipientRejectedError extends Error {}
