import { Migrator, type Migration } from 'kysely/migration';
import { createTables } from './migrations/001-createTables';
import type { Database } from './schema';

/** Applied in the order of their keys. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = { '001-createTables': createTables };

/** Instances can start together: Kysely holds a database lock while it migrates. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) throw error as Error;
}
