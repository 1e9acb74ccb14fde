import { MAX_DISPLAY_NAME_LENGTH } from '@hallway/core';
import { Injectable, UnauthorizedException } from '@nestjs/common';

import type { Session } from '../auth/access';
import { Database } from '../database/database';
import type { UpdateUser, User } from './dto/user.dto';
import { UsersRepository } from './users.repository';

const DELETED_ACCOUNT_MESSAGE = 'This account no longer exists';

/** Every `email` parameter is already trimmed and in lower case. */
@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly repository: UsersRepository,
  ) {}

  async getUser(userId: string): Promise<User> {
    const user = await this.repository.findUser(userId);
    if (!user) throw new UnauthorizedException(DELETED_ACCOUNT_MESSAGE);
    return user;
  }

  findPushToken(userId: string): Promise<string | null> {
    return this.repository.findPushToken(userId);
  }

  findOrCreateUser(email: string): Promise<User> {
    const displayName = getDefaultDisplayName(email);
    return this.repository.upsertUser({ email, displayName, isEditor: false });
  }

  grantEditor(email: string): Promise<User> {
    const displayName = getDefaultDisplayName(email);
    return this.repository.upsertUser({ email, displayName, isEditor: true });
  }

  updateUser(session: Pick<Session, 'userId' | 'sessionId'>, changes: UpdateUser): Promise<User> {
    const { userId, sessionId } = session;
    const { pushToken } = changes;
    return this.runWithUserLock(userId, async () => {
      await this.repository.updateProfile(userId, changes);
      if (pushToken !== undefined) await this.repository.deletePushRegistrations(userId, pushToken);
      if (pushToken) await this.repository.insertPushRegistration(userId, sessionId, pushToken);
      return this.getUser(userId);
    });
  }

  recordHomeVisit(userId: string): Promise<void> {
    return this.repository.updateLastHomeVisit(userId);
  }

  deleteUser(userId: string): Promise<void> {
    return this.repository.deleteUser(userId);
  }

  /** A transaction that excludes the user's other writes and deletion, so that limits are exact. */
  runWithUserLock<Result>(userId: string, operation: () => Promise<Result>): Promise<Result> {
    return this.database.runInTransaction(async () => {
      const user = await this.repository.lockUser(userId);
      if (!user) throw new UnauthorizedException(DELETED_ACCOUNT_MESSAGE);
      return operation();
    });
  }
}

function getDefaultDisplayName(email: string): string {
  return email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
}
