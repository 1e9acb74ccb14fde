import { randomUUID } from 'node:crypto';

import type { Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import supertest, { type Test } from 'supertest';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';

import { type Adapters, createApplication } from '../../src/application';
import { SessionsService } from '../../src/auth/sessions.service';
import { type Config, loadConfig } from '../../src/config/config';
import { Database } from '../../src/database/database';
import type { Mail } from '../../src/mail/mail-sender';
import type { PushMessage } from '../../src/push/push-sender';
import type { User } from '../../src/users/dto/user.dto';
import { UsersService } from '../../src/users/users.service';
import { createScratchDatabase, type ScratchDatabase } from './scratch-database';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Account {
  token: string;
  user: User;
}

export interface InstanceOptions extends Partial<Adapters> {
  config?: Partial<Config>;
}

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Hallway <hello@hallway.test>',
  AUTH_CODE_SECRET: 'a-secret-that-only-the-tests-use-0123456789',
};

/** One server instance on a loopback port. Its default senders record what they are given. */
export class TestApplication {
  readonly mails: Mail[] = [];
  readonly pushes: PushMessage[] = [];
  readonly logLines: string[] = [];
  databaseUrl = '';
  url = '';
  private app?: NestExpressApplication;

  async start(databaseUrl: string, { config, ...adapters }: InstanceOptions = {}): Promise<this> {
    const limits = { rateLimitPerMinute: 1_000_000, authRateLimitPerMinute: 1_000_000 };
    this.databaseUrl = databaseUrl;
    this.app = await createApplication(
      { ...loadConfig(TEST_ENVIRONMENT), databaseUrl, ...limits, ...config },
      {
        mailSender: { sendMail: async (mail) => void this.mails.push(mail) },
        pushSender: { sendPush: async (push) => void this.pushes.push(push) },
        logDestination: { write: (line) => void this.logLines.push(line) },
        ...adapters,
      },
    );
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    return this;
  }

  async stop(): Promise<void> {
    const { app } = this;
    this.app = undefined;
    await app?.close();
  }

  get database(): Database {
    return this.get(Database);
  }

  get<Provider>(type: Type<Provider>): Provider {
    if (!this.app) throw new Error(`Cannot get ${type.name}: the application is not running`);
    return this.app.get(type);
  }

  request(method: HttpMethod, path: string, token?: string): Test {
    const request = supertest(this.url)[method](path);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }

  /** Creates a session without the emailed code, for a new account unless `email` is given. */
  async signIn({ isEditor = false, email = createEmail() } = {}): Promise<Account> {
    const users = this.get(UsersService);
    const user = await (isEditor ? users.grantEditor(email) : users.findOrCreateUser(email));
    const { token } = await this.get(SessionsService).createSession(user.id);
    return { token, user };
  }
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Runs an instance on its own database for the tests of one file. */
export function useTestApplication(options: InstanceOptions = {}): TestApplication {
  const api = new TestApplication();
  let database: ScratchDatabase | undefined;
  beforeAll(async () => {
    database = await createScratchDatabase(inject('templateDatabaseName'));
    await api.start(database.url, options);
  });
  afterAll(async () => {
    await api.stop();
    await database?.drop();
  });
  return api;
}

/** Starts another instance on the database of `api`, until the current test ends. */
export async function startSecondInstance(
  api: TestApplication,
  options: InstanceOptions = {},
): Promise<TestApplication> {
  const instance = new TestApplication();
  onTestFinished(() => instance.stop());
  return instance.start(api.databaseUrl, options);
}
