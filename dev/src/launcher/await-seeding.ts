// Runs in the server's process, ahead of its entry point. Loading the source takes
// seconds and can overlap the seeding, but no job should see a half-made demo.
import '@noonwatt/server/create-server';
import { readDatabaseSettings } from '@noonwatt/server/settings/settings';
import { withSeedingLock } from './seeding-lock.ts';

const { databaseUrl } = readDatabaseSettings(process.env);
await withSeedingLock(databaseUrl, () => Promise.resolve());
