import type { TestServer } from '@noonwatt/dev/harness/index';

/** Every row of every table, as text. */
export async function dumpTables(
  server: TestServer,
): Promise<Record<string, string>> {
  const tables = await server.sql(`
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition`);
  const dumps = await server.sql(
    tables
      .map(
        ({ relname }) =>
          `SELECT '${relname}' AS name, string_agg(t::text, E'\\n' ORDER BY t::text) AS rows FROM ${relname} t`,
      )
      .join(' UNION ALL '),
  );
  return Object.fromEntries(dumps.map(({ name, rows }) => [name, rows ?? '']));
}

export async function tablesMentioning(server: TestServer, ...texts: string[]) {
  return Object.entries(await dumpTables(server))
    .filter(([, rows]) => texts.some(text => rows.includes(text)))
    .map(([name]) => name)
    .sort();
}
