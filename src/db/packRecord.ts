import type { PackState } from '../domain/pack';
import type { Database } from '../services/database';

const PACK_ID = 'fr-audio';

export type PackRecord = {
  state: PackState;
  bytesDone: number;
  bytesTotal: number;
  /** The version of the installed pack, or 0 when none is installed. */
  version: number;
  /** The checksum of the installed pack, or '' when none is installed. */
  checksum: string;
};

export function readPackRecord(database: Database): PackRecord | null {
  const [record] = database.getRows<PackRecord>(
    `SELECT state, bytes_done AS bytesDone, bytes_total AS bytesTotal, version, checksum
     FROM pack WHERE id = ?`,
    [PACK_ID],
  );
  return record ?? null;
}

export function writePackRecord(database: Database, record: PackRecord): void {
  database.run(
    `INSERT OR REPLACE INTO pack (id, state, bytes_done, bytes_total, version, checksum)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [PACK_ID, record.state, record.bytesDone, record.bytesTotal, record.version, record.checksum],
  );
}
