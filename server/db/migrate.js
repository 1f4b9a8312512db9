import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Instances that start together take turns, and all but the first find nothing left to do. */
export const migrate = databaseUrl =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
