import type { OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';

import { logger } from '../logging/logger';

/** The pool, or one transaction. A repository method that may join a transaction takes this. */
export interface Queryable {
  query<Row = never>(sql: string, values?: unknown[]): Promise<Row[]>;
}

// By default `pg` parses DATE in the process's zone, and returns int8 as text.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text).toISOString());

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export class Database implements Queryable, OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly statementNames = new Map<string, string>();

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      types: typeParsers,
    });
    // Without these listeners, a dropped connection would terminate the process.
    this.pool.on('error', error => logger.warn(`idle database connection lost: ${error.message}`));
    this.pool.on('connect', client => {
      client.on('error', error => logger.debug(`database connection lost: ${error.message}`));
    });
  }

  /** `sql` must be a constant: it is prepared once for each connection. */
  query<Row = never>(sql: string, values?: unknown[]): Promise<Row[]> {
    return this.executeStatement(this.pool, sql, values);
  }

  /** `run` is called again after a deadlock, so it must have no effect outside the database. */
  async runTransaction<Result>(run: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.attemptTransaction(run);
      } catch (error) {
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async attemptTransaction<Result>(run: (transaction: Queryable) => Promise<Result>) {
    const client = await this.pool.connect();
    try {
      await client.query('BEGIN');
      const result = await run({
        query: (sql, values) => this.executeStatement(client, sql, values),
      });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  private async executeStatement<Row>(
    client: pg.Pool | pg.PoolClient,
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    const name = this.statementNames.get(sql) ?? `statement_${this.statementNames.size}`;
    this.statementNames.set(sql, name);
    const { rows } = await client.query({ name, text: sql, values });
    return rows as Row[];
  }
}
