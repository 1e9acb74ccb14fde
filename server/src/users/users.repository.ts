import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { UpdateUser, User } from './dto/user.dto';

/** The push token of `app_user u`, or NULL when there is none or its session has expired. */
export const PUSH_TOKEN_SQL = `(
  SELECT r.token FROM push_registration r JOIN session s ON s.id = r.session_id
  WHERE r.user_id = u.id AND s.expires_at > now())`;

const USER_COLUMNS = `
  u.id, u.email, u.display_name AS "displayName", u.is_editor AS "isEditor",
  u.notify_new AS "notifyNew", ${PUSH_TOKEN_SQL} IS NOT NULL AS "hasPushToken",
  u.last_home_visit_at AS "lastHomeVisitAt", u.created_at AS "createdAt"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  findUser(id: string): Promise<User | null> {
    return this.database.queryOptional(`SELECT ${USER_COLUMNS} FROM app_user u WHERE id = $1`, [
      id,
    ]);
  }

  async findPushToken(id: string): Promise<string | null> {
    const row = await this.database.queryOptional<{ token: string | null }>(
      `SELECT ${PUSH_TOKEN_SQL} AS token FROM app_user u WHERE id = $1`,
      [id],
    );
    return row?.token ?? null;
  }

  lockUser(id: string): Promise<{ id: string } | null> {
    return this.database.queryOptional(
      { name: 'lock-user', text: 'SELECT id FROM app_user WHERE id = $1 FOR NO KEY UPDATE' },
      [id],
    );
  }

  /** Keeps an existing user's display name, and never clears the editor flag. */
  upsertUser(user: Pick<User, 'email' | 'displayName' | 'isEditor'>): Promise<User> {
    return this.database.queryOne(
      `INSERT INTO app_user AS u (email, display_name, is_editor) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET is_editor = u.is_editor OR excluded.is_editor
       RETURNING ${USER_COLUMNS}`,
      [user.email, user.displayName, user.isEditor],
    );
  }

  async updateProfile(id: string, { displayName, notifyNew }: UpdateUser): Promise<void> {
    await this.database.query(
      `UPDATE app_user
       SET display_name = coalesce($2, display_name), notify_new = coalesce($3, notify_new)
       WHERE id = $1`,
      [id, displayName, notifyNew],
    );
  }

  async updateLastHomeVisit(id: string): Promise<void> {
    await this.database.query('UPDATE app_user SET last_home_visit_at = now() WHERE id = $1', [id]);
  }

  /** Deletes the user's registration, and any other user's registration of `token`. */
  async deletePushRegistrations(userId: string, token: string | null): Promise<void> {
    await this.database.query('DELETE FROM push_registration WHERE user_id = $1 OR token = $2', [
      userId,
      token,
    ]);
  }

  async insertPushRegistration(userId: string, sessionId: string, token: string): Promise<void> {
    await this.database.query(
      'INSERT INTO push_registration (user_id, session_id, token) VALUES ($1, $2, $3)',
      [userId, sessionId, token],
    );
  }

  /** Foreign keys cascade to every other row of the user. Sign-in codes are keyed by address. */
  async deleteUser(id: string): Promise<void> {
    await this.database.query(
      `WITH deleted_user AS (DELETE FROM app_user WHERE id = $1 RETURNING email)
       DELETE FROM sign_in_code WHERE email IN (SELECT email FROM deleted_user)`,
      [id],
    );
  }
}
