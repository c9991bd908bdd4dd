import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

import { stack } from './stack';

const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/postgres';

/** For what the API can neither arrange nor show, such as an old timestamp or a row count. */
export async function queryDatabase<Row extends QueryResultRow>(
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);

  url.pathname = stack.databaseName;
  url.username ||= process.env.PGUSER ?? userInfo().username;

  const client = new Client(url.href);
  await client.connect();

  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}
