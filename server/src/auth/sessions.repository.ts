import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { Session } from './access';

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(userId: string, tokenHash: Buffer, lifetimeDays: number): Promise<string> {
    const { id } = await this.database.queryOne<{ id: string }>(
      `INSERT INTO session (user_id, token_hash, expires_at)
       VALUES ($1, $2, now() + make_interval(days => $3))
       RETURNING id`,
      [userId, tokenHash, lifetimeDays],
    );
    return id;
  }

  findSession(tokenHash: Buffer): Promise<(Session & { expiresAt: string }) | null> {
    return this.database.queryOptional(
      {
        name: 'find-session',
        text: `SELECT s.id AS "sessionId", u.id AS "userId", u.is_editor AS "isEditor",
                 s.expires_at AS "expiresAt"
               FROM session s JOIN app_user u ON u.id = s.user_id
               WHERE s.token_hash = $1 AND s.expires_at > now()`,
      },
      [tokenHash],
    );
  }

  async extendSession(sessionId: string, lifetimeDays: number): Promise<void> {
    await this.database.query(
      'UPDATE session SET expires_at = now() + make_interval(days => $2) WHERE id = $1',
      [sessionId, lifetimeDays],
    );
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.query('DELETE FROM session WHERE id = $1', [sessionId]);
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.query('DELETE FROM session WHERE expires_at <= now()');
  }
}
