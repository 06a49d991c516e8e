import { administer } from '../harness/databases.ts';

/** Runs the work once no other process is seeding this database. */
export function withSeedingLock<Result>(
  databaseUrl: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return administer(async client => {
    const { pathname } = new URL(databaseUrl);
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [pathname]);
    return work();
  });
}
