import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { SessionsService } from '../auth/sessions.service';
import { SignInCodesService } from '../auth/sign-in-codes.service';
import { CONFIG, type Config } from '../config/config';
import { createPool } from '../database/pool';
import { LOGGER } from '../http/logger';
import { PushService } from '../push/push.service';
import { DELIVER_PUSHES_TASK, PURGE_EXPIRED_TASK, type PushBatch } from './task-names';

const WORKER_COUNT = 2;
const HOURLY_PURGE_CRONTAB = `17 * * * * ${PURGE_EXPIRED_TASK}`;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** By default, the queue stops for good when a worker loses the database during a job. */
const REPLACE_WORKER_PLUGIN: GraphileConfig.Plugin = {
  name: 'ReplaceWorkerPlugin',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

/** Runs queued and scheduled jobs in every instance. The queue gives each job to one worker. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly pool: Pool;
  private runner?: Runner;

  constructor(
    @Inject(CONFIG) config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly push: PushService,
    private readonly sessions: SessionsService,
    private readonly codes: SignInCodesService,
  ) {
    // One connection listens for new jobs.
    this.pool = createPool({ connectionString: config.databaseUrl, max: WORKER_COUNT + 1 });
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      concurrency: WORKER_COUNT,
      noHandleSignals: true,
      crontab: HOURLY_PURGE_CRONTAB,
      preset: { plugins: [REPLACE_WORKER_PLUGIN] },
      logger: new WorkerLogger(() => (level, message) => this.logger[PINO_LEVELS[level]](message)),
      taskList: {
        [DELIVER_PUSHES_TASK]: (payload) => this.push.deliverBatch(payload as PushBatch),
        [PURGE_EXPIRED_TASK]: () => this.purgeExpiredRecords(),
      },
    });
    this.runner.promise.catch((error: unknown) => this.logger.error(error, 'Job runner stopped'));
  }

  /** Waits for the running jobs. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  async purgeExpiredRecords(): Promise<void> {
    await this.sessions.purgeExpiredSessions();
    await this.codes.purgeExpiredCodes();
  }
}
