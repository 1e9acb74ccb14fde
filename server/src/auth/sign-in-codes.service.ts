import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_SECONDS,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@hallway/core';
import { HttpException, HttpStatus, Inject, Injectable } from '@nestjs/common';

import { assertValid } from '../common/field-errors';
import { CONFIG, type Config } from '../config/config';
import { Database } from '../database/database';
import { SignInCodesRepository, type SignInCodeState } from './sign-in-codes.repository';

export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_DAILY_SENDS = 20;
export const MAX_DAILY_FAILURES = 15;

const EXPIRED_MESSAGE = 'That code has expired. Request a new one.';

@Injectable()
export class SignInCodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: SignInCodesRepository,
  ) {}

  /** Replaces the address's code, or throws a 429 when a send limit applies. */
  issueCode(email: string): Promise<string> {
    return this.database.runInTransaction(async () => {
      const refusal = getSendRefusal(await this.repository.lockStateForSend(email));
      if (refusal) throw new HttpException(refusal, HttpStatus.TOO_MANY_REQUESTS);
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      await this.repository.recordSend(email, this.hashCode(email, code));
      return code;
    });
  }

  /** For a code that could not be mailed: it does not count toward the send limits. */
  revokeCode(email: string, code: string): Promise<void> {
    return this.repository.revertSend(email, this.hashCode(email, code));
  }

  /** Throws a 400 unless the code is valid. Call it outside a transaction: a failure must commit. */
  async consumeCode(email: string, code: string): Promise<void> {
    const refusal = await this.database.runInTransaction(() => this.attemptCode(email, code));
    assertValid({ code: refusal });
  }

  purgeExpiredCodes(): Promise<void> {
    return this.repository.deleteExpiredCodes(SIGN_IN_CODE_TTL_MINUTES);
  }

  private async attemptCode(email: string, code: string): Promise<string | null> {
    const state = await this.repository.lockState(email);
    if (!state?.codeHash) return EXPIRED_MESSAGE;
    const refusal = getAttemptRefusal(state);
    if (refusal) return refusal;

    if (!timingSafeEqual(state.codeHash, this.hashCode(email, code))) {
      await this.repository.recordFailure(email);
      return 'That code isn’t right. Check the email and try again.';
    }
    await this.repository.clearCode(email);
    return null;
  }

  private hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', this.config.authCodeSecret).update(`${email}:${code}`).digest();
  }
}

function getSendRefusal({ dailySendCount, secondsSinceSend }: SignInCodeState): string | null {
  if (dailySendCount >= MAX_DAILY_SENDS) return 'Too many codes today. Try again tomorrow.';
  const waitSeconds = Math.ceil(SIGN_IN_CODE_RESEND_SECONDS - (secondsSinceSend ?? Infinity));
  return waitSeconds > 0
    ? `A code was just sent. You can request another in ${waitSeconds} s.`
    : null;
}

function getAttemptRefusal(state: SignInCodeState): string | null {
  if (state.dailyFailureCount >= MAX_DAILY_FAILURES) {
    return 'Too many wrong codes today. Try again tomorrow.';
  }
  if (state.attemptCount >= MAX_ATTEMPTS_PER_CODE) return 'Too many tries. Request a new code.';
  const isExpired = (state.secondsSinceSend ?? Infinity) > SIGN_IN_CODE_TTL_MINUTES * 60;
  return isExpired ? EXPIRED_MESSAGE : null;
}
