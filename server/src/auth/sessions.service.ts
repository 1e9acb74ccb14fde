import { createHash, randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import type { Session } from './access';
import { SessionsRepository } from './sessions.repository';

const TOKEN_BYTE_COUNT = 32;
const IDLE_LIFETIME_DAYS = 90;
const MILLISECONDS_PER_HOUR = 3_600_000;
/** A session is extended at most once an hour, so that most requests write nothing. */
const EXTENSION_THRESHOLD_MS = (IDLE_LIFETIME_DAYS * 24 - 1) * MILLISECONDS_PER_HOUR;

@Injectable()
export class SessionsService {
  constructor(private readonly repository: SessionsRepository) {}

  async createSession(userId: string): Promise<{ token: string; sessionId: string }> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const tokenHash = hashToken(token);
    const sessionId = await this.repository.insertSession(userId, tokenHash, IDLE_LIFETIME_DAYS);
    return { token, sessionId };
  }

  async findSession(token: string): Promise<Session | null> {
    const session = await this.repository.findSession(hashToken(token));
    if (session && Date.parse(session.expiresAt) - Date.now() < EXTENSION_THRESHOLD_MS) {
      await this.repository.extendSession(session.sessionId, IDLE_LIFETIME_DAYS);
    }
    return session;
  }

  endSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  purgeExpiredSessions(): Promise<void> {
    return this.repository.deleteExpiredSessions();
  }
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
