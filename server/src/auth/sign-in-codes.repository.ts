import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

export interface SignInCodeState {
  codeHash: Buffer | null;
  /** Null when no code has been sent. */
  secondsSinceSend: number | null;
  attemptCount: number;
  dailySendCount: number;
  dailyFailureCount: number;
}

const IS_DAY_OVER = `c.day_started_at <= now() - interval '1 day'`;

const STATE_COLUMNS = `
  c.code_hash AS "codeHash",
  extract(epoch FROM clock_timestamp() - c.sent_at)::float8 AS "secondsSinceSend",
  c.attempt_count AS "attemptCount",
  c.daily_send_count AS "dailySendCount",
  c.daily_failure_count AS "dailyFailureCount"`;

/** A row stays locked until the transaction ends, which serializes requests across instances. */
@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  /** Creates the row if it is missing, and resets its daily counters if their day is over. */
  lockStateForSend(email: string): Promise<SignInCodeState> {
    return this.database.queryOne(
      `INSERT INTO sign_in_code AS c (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET
         day_started_at = CASE WHEN ${IS_DAY_OVER} THEN now() ELSE c.day_started_at END,
         daily_send_count = CASE WHEN ${IS_DAY_OVER} THEN 0 ELSE c.daily_send_count END,
         daily_failure_count = CASE WHEN ${IS_DAY_OVER} THEN 0 ELSE c.daily_failure_count END
       RETURNING ${STATE_COLUMNS}`,
      [email],
    );
  }

  lockState(email: string): Promise<SignInCodeState | null> {
    return this.database.queryOptional(
      `SELECT ${STATE_COLUMNS} FROM sign_in_code c WHERE email = $1 FOR UPDATE`,
      [email],
    );
  }

  async recordSend(email: string, codeHash: Buffer): Promise<void> {
    await this.database.query(
      `UPDATE sign_in_code
       SET code_hash = $2, sent_at = now(), attempt_count = 0,
         daily_send_count = daily_send_count + 1
       WHERE email = $1`,
      [email, codeHash],
    );
  }

  async revertSend(email: string, codeHash: Buffer): Promise<void> {
    await this.database.query(
      `UPDATE sign_in_code
       SET code_hash = NULL, sent_at = NULL, daily_send_count = daily_send_count - 1
       WHERE email = $1 AND code_hash = $2`,
      [email, codeHash],
    );
  }

  async recordFailure(email: string): Promise<void> {
    await this.database.query(
      `UPDATE sign_in_code
       SET attempt_count = attempt_count + 1, daily_failure_count = daily_failure_count + 1
       WHERE email = $1`,
      [email],
    );
  }

  async clearCode(email: string): Promise<void> {
    await this.database.query('UPDATE sign_in_code SET code_hash = NULL WHERE email = $1', [email]);
  }

  /** Keeps a row while its code or its daily counters still apply. */
  async deleteExpiredCodes(codeTtlMinutes: number): Promise<void> {
    await this.database.query(
      `DELETE FROM sign_in_code c
       WHERE ${IS_DAY_OVER} AND (sent_at IS NULL OR sent_at < now() - make_interval(mins => $1))`,
      [codeTtlMinutes],
    );
  }
}
