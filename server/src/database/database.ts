import { AsyncLocalStorage } from 'node:async_hooks';
import {
  Inject,
  Injectable,
  ServiceUnavailableException,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { DatabaseError, type Pool, type PoolClient, type QueryResultRow } from 'pg';
import { CONFIG, type Config } from '../config/config';
import { createPool } from './pool';
import { createTypeParsers } from './type-parsers';

const MAX_CONNECTION_COUNT = 10;

/** SQLSTATE prefixes of failures that a retry can resolve: connection, deadlock, resources, shutdown. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57)/;

/** SQL text; with a name, it is prepared once per connection. */
export type Statement = string | { name: string; text: string };

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly pool: Pool;
  private readonly transactionClient = new AsyncLocalStorage<PoolClient>();

  constructor(@Inject(CONFIG) config: Pick<Config, 'databaseUrl'>) {
    this.pool = createPool({
      connectionString: config.databaseUrl,
      max: MAX_CONNECTION_COUNT,
      // Concurrent queries of one transaction are sent without waiting for each other's results.
      pipeline: true,
      types: createTypeParsers(),
    });
  }

  /** Runs inside the caller's transaction, if there is one. */
  async query<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const executor = this.transactionClient.getStore() ?? this.pool;
    const queryConfig = typeof statement === 'string' ? { text: statement } : statement;
    const result = await executor.query<Row>({ ...queryConfig, values }).catch(rethrowError);
    return result.rows;
  }

  async queryOptional<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row | null> {
    const [row] = await this.query<Row>(statement, values);
    return row ?? null;
  }

  async queryOne<Row extends QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row> {
    const row = await this.queryOptional<Row>(statement, values);
    if (!row) throw new Error(`Expected one row, received none: ${JSON.stringify(statement)}`);
    return row;
  }

  /** Commits when `operation` resolves and rolls back when it rejects. A nested call joins the outer transaction. */
  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.transactionClient.getStore()) return operation();

    const client = await this.pool.connect().catch(rethrowError);
    let isClientBroken = false;
    try {
      await client.query('BEGIN').catch(rethrowError);
      const result = await this.transactionClient.run(client, operation);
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

/** Turns a connection failure into a 503. Errors in a statement pass through. */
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
