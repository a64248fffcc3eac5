import initSqlJs from 'sql.js';

import { createSqlJsDatabaseFile } from '../../dev/standIns/sqlJsDatabaseFile';
import { migrateDatabase } from '../../src/db/migrations';

export async function createTestDatabaseFile(options = {}) {
  return createSqlJsDatabaseFile({ sqlJs: await initSqlJs(), ...options });
}

export async function createTestDatabase(options = {}) {
  const database = (await createTestDatabaseFile(options)).open();
  migrateDatabase(database);
  return database;
}
