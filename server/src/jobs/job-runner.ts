import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Logger as WorkerLogger, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { SessionsService } from '../auth/sessions.service';
import { SignInCodesService } from '../auth/sign-in-codes.service';
import { CONFIG, type Config } from '../config/config';
import { createPool } from '../database/pool';
import { LOGGER } from '../http/logger';
import { PushService } from '../push/push.service';
import { SearchService } from '../search/search.service';
import {
  DELIVER_PUSHES_TASK,
  PURGE_EXPIRED_TASK,
  type PushBatch,
  UNLOCK_STALE_JOBS_TASK,
} from './task-names';

const WORKER_COUNT = 2;
const RESTART_DELAY_MS = 1_000;
/** A push job takes at most the relay's timeout of 5 s. */
const STALE_LOCK_SECONDS = 120;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const CRONTAB = `
17 * * * * ${PURGE_EXPIRED_TASK}
*/5 * * * * ${UNLOCK_STALE_JOBS_TASK}`;

/** Runs queued and scheduled jobs in every instance. The queue gives each job to one worker. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly pool: Pool;
  private runner: Runner | null = null;
  private workerPoolId: string | null = null;
  private supervision?: Promise<void>;
  private isShuttingDown = false;

  constructor(
    @Inject(CONFIG) config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly push: PushService,
    private readonly sessions: SessionsService,
    private readonly codes: SignInCodesService,
    private readonly search: SearchService,
  ) {
    // One connection listens for new jobs.
    this.pool = createPool(
      { connectionString: config.databaseUrl, max: WORKER_COUNT + 1 },
      config.queryTimeoutMs,
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.startRunner();
    this.supervision = this.superviseRunner();
  }

  /** Waits for the running jobs. */
  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    await this.stopRunner();
    await this.supervision;
    await this.pool.end();
  }

  async purgeExpiredRecords(): Promise<void> {
    await this.sessions.purgeExpiredSessions();
    await this.codes.purgeExpiredCodes();
    await this.search.purgeEndedExhibitions();
  }

  /**
   * The queue keeps the jobs of a killed instance locked for four hours. Unlocking a job that is
   * still running is safe, because every task is idempotent and pushes are sent under row locks.
   */
  async unlockStaleJobs(minLockSeconds: number): Promise<void> {
    await this.pool.query(
      `SELECT graphile_worker.force_unlock_workers(ARRAY(
         SELECT locked_by FROM graphile_worker.jobs
         WHERE locked_at < now() - make_interval(secs => $1)
       ))`,
      [minLockSeconds],
    );
  }

  /** The runner stops when it cannot fetch a job or record its result, as when the database is down. */
  private async superviseRunner(): Promise<void> {
    const logError = (error: unknown) => this.logger.error({ err: error }, 'Job runner failed');
    for (;;) {
      await this.runner?.promise.catch(logError);
      this.runner = null;
      if (this.isShuttingDown) return;
      await sleep(RESTART_DELAY_MS);
      await this.restartRunner().catch(logError);
    }
  }

  private async restartRunner(): Promise<void> {
    // The stopped runner's jobs would otherwise stay locked until they are stale.
    await this.pool.query('SELECT graphile_worker.force_unlock_workers($1)', [[this.workerPoolId]]);
    await this.startRunner();
    if (this.isShuttingDown) await this.stopRunner();
  }

  private async startRunner(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (this.workerPoolId = workerPool.id));
    // A runner whose first query failed caches that error and never fetches a job again.
    events.once('worker:getJob:error', ({ error }) => {
      this.logger.error({ err: error }, 'Job runner failed to fetch a job');
      void this.stopRunner();
    });
    this.runner = await run({
      pgPool: this.pool,
      concurrency: WORKER_COUNT,
      noHandleSignals: true,
      crontab: CRONTAB,
      events,
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => this.logger[PINO_LEVELS[level]](message)),
      taskList: {
        [DELIVER_PUSHES_TASK]: (payload) => this.push.deliverBatch(payload as PushBatch),
        [PURGE_EXPIRED_TASK]: () => this.purgeExpiredRecords(),
        [UNLOCK_STALE_JOBS_TASK]: () => this.unlockStaleJobs(STALE_LOCK_SECONDS),
      },
    });
  }

  private async stopRunner(): Promise<void> {
    // stop() rejects for a runner that is already stopping; the supervisor logs the cause.
    await this.runner?.stop().catch(() => undefined);
  }
}
