import { AsyncLocalStorage } from 'node:async_hooks';

import {
  Inject,
  Injectable,
  type OnApplicationShutdown,
  ServiceUnavailableException,
} from '@nestjs/common';
import { DatabaseError, type Pool, type PoolClient, type QueryResultRow } from 'pg';

import { CONFIG } from '../config/config';
import { createPool } from './pool';
import { createTypeParsers } from './type-parsers';

const MAX_CONNECTION_COUNT = 10;

/** SQLSTATE classes that a retry can resolve: connection, deadlock, resources, lock, timeout. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57)/;

/** SQL text; with a name, it is prepared once per connection. */
export type Statement = string | { name: string; text: string };

interface DatabaseConfig {
  databaseUrl: string;
  /** Absent in commands, whose bulk statements have no time limit. */
  queryTimeoutMs?: number;
}

interface Transaction {
  client: PoolClient;
  isOpen: boolean;
}

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly pool: Pool;
  private readonly currentTransaction = new AsyncLocalStorage<Transaction>();

  constructor(@Inject(CONFIG) { databaseUrl, queryTimeoutMs }: DatabaseConfig) {
    this.pool = createPool(
      { connectionString: databaseUrl, max: MAX_CONNECTION_COUNT, types: createTypeParsers() },
      queryTimeoutMs,
    );
  }

  /** Runs inside the caller's transaction, if there is one. */
  async query<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const transaction = this.currentTransaction.getStore();
    // Concurrent work can outlive a rollback. Its queries would otherwise commit on their own.
    if (transaction && !transaction.isOpen) throw new Error('The transaction has already ended');
    const executor = transaction?.client ?? this.pool;
    const queryConfig = typeof statement === 'string' ? { text: statement } : statement;
    const result = await executor.query<Row>({ ...queryConfig, values }).catch(rethrowError);
    return result.rows;
  }

  async queryOptional<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row | null> {
    const rows = await this.query<Row>(statement, values);
    return rows.at(0) ?? null;
  }

  async queryOne<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row> {
    const row = await this.queryOptional<Row>(statement, values);
    if (!row) throw new Error(`Expected one row, received none: ${JSON.stringify(statement)}`);
    return row;
  }

  /** Rolls back when `operation` rejects. A nested call joins the outer transaction. */
  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.currentTransaction.getStore()) return operation();

    const client = await this.pool.connect().catch(rethrowError);
    const transaction = { client, isOpen: true };
    let isClientBroken = false;
    try {
      await client.query('BEGIN').catch(rethrowError);
      const result = await this.currentTransaction
        .run(transaction, async () => operation())
        .finally(() => (transaction.isOpen = false));
      await client.query('COMMIT').catch(rethrowError);
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isClientBroken = true));
      throw error;
    } finally {
      client.release(isClientBroken);
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

/** Turns a connection failure or a timeout into a 503. Errors in a statement pass through. */
function rethrowError(error: unknown): never {
  const isStatementError =
    error instanceof DatabaseError &&
    error.severity === 'ERROR' &&
    !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (isStatementError) throw error;
  throw new ServiceUnavailableException('Hallway is unavailable right now. Try again shortly.', {
    cause: error,
  });
}
