import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseFile } from '../services/database';

const DATABASE_NAME = 'clearturn.db';

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => void connection.runSync(sql, parameters),
    getRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    runTransaction: (task) => connection.withTransactionSync(task),
  };
}

// The error code differs by platform; the message does not.
function isNotFoundError(error: unknown): boolean {
  return /Database .+ not found/.test(String(error));
}

export function createExpoDatabaseFile(): DatabaseFile {
  // expo-sqlite counts references and refuses to delete an open file, so open it only once.
  let connection: SQLiteDatabase | null = null;

  return {
    open() {
      connection ??= openDatabaseSync(DATABASE_NAME);
      return wrapConnection(connection);
    },
    delete() {
      const openConnection = connection;
      connection = null;
      openConnection?.closeSync();
      try {
        deleteDatabaseSync(DATABASE_NAME);
      } catch (error) {
        if (!isNotFoundError(error)) throw error;
      }
    },
  };
}
