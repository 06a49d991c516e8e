import { Injectable } from '@nestjs/common';
import type { PoolClient, QueryResultRow } from 'pg';
import { DataSource, type EntityManager } from 'typeorm';

export interface PreparedStatement {
  name: string;
  text: string;
}

/** SQL that each connection parses once. Its name must be unique in the server. */
export function prepared(name: string, text: string): PreparedStatement {
  return { name, text };
}

/** Plain SQL on TypeORM's pool, for paths too hot for entities. */
@Injectable()
export class Database {
  constructor(private readonly dataSource: DataSource) {}

  /** With a transaction's `manager`, the statement is part of that transaction. */
  async query<Row extends QueryResultRow>(
    statement: PreparedStatement | string,
    values: unknown[] = [],
    manager?: EntityManager,
  ): Promise<Row[]> {
    const runner = manager?.queryRunner ?? this.dataSource.createQueryRunner();
    const sql = typeof statement === 'string' ? { text: statement } : statement;
    try {
      const client: PoolClient = await runner.connect();
      const { rows } = await client.query<Row>({ ...sql, values });
      return rows;
    } finally {
      if (!manager?.queryRunner) await runner.release();
    }
  }

  /** Joins the transaction of `outer`, if there is one. */
  transaction<Result>(
    work: (manager: EntityManager) => Promise<Result>,
    outer?: EntityManager,
  ): Promise<Result> {
    return outer?.queryRunner?.isTransactionActive
      ? work(outer)
      : this.dataSource.transaction(work);
  }
}
