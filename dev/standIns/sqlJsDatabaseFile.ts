import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, DatabaseFile, SqlValue } from '../../src/services/database';

type Options = {
  sqlJs: SqlJsStatic;
  initialBytes?: Uint8Array;
  /** Runs before each `run` statement; throwing simulates a failed write. */
  onBeforeWrite?: (sql: string) => void;
  onChange?: () => void;
};

export type SqlJsDatabaseFile = DatabaseFile & { exportBytes(): Uint8Array };

/** Real SQLite in memory, for the preview and the tests. */
export function createSqlJsDatabaseFile(options: Options): SqlJsDatabaseFile {
  const { sqlJs, initialBytes, onBeforeWrite, onChange } = options;
  let connection: SqlJsDatabase = new sqlJs.Database(initialBytes);

  const database: Database = {
    execute(sql) {
      connection.exec(sql);
      onChange?.();
    },
    run(sql, parameters) {
      onBeforeWrite?.(sql);
      connection.run(sql, parameters);
      onChange?.();
    },
    getRows<Row>(sql: string, parameters?: SqlValue[]) {
      const [result] = connection.exec(sql, parameters);
      if (!result) return [];
      return result.values.map((values) => {
        const row: Record<string, unknown> = {};
        result.columns.forEach((column, index) => (row[column] = values[index]));
        return row as Row;
      });
    },
    runTransaction(task) {
      connection.exec('BEGIN');
      try {
        task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };

  return {
    open: () => database,
    delete() {
      connection.close();
      connection = new sqlJs.Database();
      onChange?.();
    },
    exportBytes() {
      const bytes = connection.export();
      // export() reopens the connection, which resets its pragmas.
      connection.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
