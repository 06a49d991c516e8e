import { MINUTE, SECOND } from '@noonwatt/core/time';
import type { PoolConfig } from 'pg';
import {
  DataSource,
  type DataSourceOptions,
  DefaultNamingStrategy,
  MigrationExecutor,
} from 'typeorm';
import type { DatabaseSettings } from '../settings/settings.ts';
import { columnNameOf } from './columns.ts';
import { MIGRATIONS } from './migrations/index.ts';

/** Also how long a query waits for a free connection before its 503. */
const CONNECT_TIMEOUT_MS = 5 * SECOND;

/**
 * A connection keeps its prepared statements' plans. One that was made for a
 * small table goes on scanning all of it, unless the connection is renewed.
 */
const CONNECTION_LIFETIME_MS = MINUTE;

const POOL: PoolConfig = {
  // Compiling a query takes PostgreSQL longer than running any of ours.
  options: '-c jit=off -c timezone=UTC',
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  idleTimeoutMillis: CONNECTION_LIFETIME_MS,
  maxLifetimeSeconds: CONNECTION_LIFETIME_MS / SECOND,
};

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string, customName?: string): string {
    return customName ?? columnNameOf(property);
  }
}

export function dataSourceOptions(
  settings: DatabaseSettings,
): DataSourceOptions {
  return {
    type: 'postgres',
    url: settings.databaseUrl,
    applicationName: 'noonwatt',
    poolSize: settings.databasePoolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: POOL,
    // This picks `gen_random_uuid()`, which PostgreSQL has built in.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseColumns(),
    migrations: MIGRATIONS,
  };
}

/** Connects, and brings the schema up to date. */
export async function openDataSource(
  options: DataSourceOptions,
): Promise<DataSource> {
  const dataSource = await new DataSource(options).initialize();
  try {
    await dataSource.transaction(async ({ queryRunner }) => {
      // Of processes that start together, one migrates and the rest wait.
      await queryRunner?.query(
        "SELECT pg_advisory_xact_lock(hashtext('migrations'))",
      );
      const executor = new MigrationExecutor(dataSource, queryRunner);
      await executor.executePendingMigrations();
    });
    return dataSource;
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }
}
