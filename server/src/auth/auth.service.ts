import { SIGN_IN_CODE_TTL_MINUTES } from '@hallway/core';
import { Inject, Injectable, ServiceUnavailableException } from '@nestjs/common';

import { FieldErrorsException } from '../common/field-errors';
import {
  type Mail,
  MAIL_SENDER,
  type MailSender,
  RecipientRejectedError,
} from '../mail/mail-sender';
import { UsersService } from '../users/users.service';
import type { SignInResult, VerifyRequest } from './dto/auth.dto';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Injectable()
export class AuthService {
  constructor(
    @Inject(MAIL_SENDER) private readonly mailSender: MailSender,
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** Never reads the account, so the response cannot reveal whether one exists. */
  async sendCode(email: string): Promise<void> {
    const code = await this.codes.issueCode(email);
    try {
      await this.mailSender.sendMail(createCodeMail(email, code));
    } catch (error) {
      await this.codes.revokeCode(email, code);
      if (error instanceof RecipientRejectedError) {
        throw new FieldErrorsException({ email: 'We can’t send email to that address' });
      }
      throw new ServiceUnavailableException('We couldn’t send the email. Try again shortly.', {
        cause: error,
      });
    }
  }

  async verifyCode({ email, code }: VerifyRequest): Promise<SignInResult> {
    await this.codes.consumeCode(email, code);
    const user = await this.users.findOrCreateUser(email);
    const { token } = await this.sessions.createSession(user.id);
    return { token, user };
  }
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Hallway sign-in code',
    text: [
      `Your Hallway code is ${code}`,
      `It works once and expires in ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
