export type SqlValue = string | number | null;

export interface Database {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): void;
  run(sql: string, parameters?: SqlValue[]): void;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Commits when `task` returns; rolls back and rethrows when it throws. */
  runTransaction(task: () => void): void;
}

export interface DatabaseFile {
  /** Opens the file, creating it when absent. Repeated calls share one connection. */
  open(): Database;
  /** Closes the connection and deletes the file. */
  delete(): void;
}
