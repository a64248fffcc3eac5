import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { createExpoDatabaseFile } from '../../src/adapters/expoDatabaseFile';

let mockFile = { exists: false, referenceCount: 0 };
const mockConnection = {
  execSync: jest.fn(),
  runSync: jest.fn(),
  getAllSync: jest.fn(() => [{ id: 1 }]),
  closeSync: () => void (mockFile.referenceCount -= 1),
  withTransactionSync(task: () => void) {
    try {
      this.execSync('BEGIN');
      task();
      this.execSync('COMMIT');
    } catch (error) {
      this.execSync('ROLLBACK');
      throw error;
    }
  },
};

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() => {
    mockFile = { exists: true, referenceCount: mockFile.referenceCount + 1 };
    return mockConnection;
  }),
  deleteDatabaseSync: jest.fn((name: string) => {
    if (mockFile.referenceCount > 0) throw new Error(`Database '${name}' is currently open`);
    if (!mockFile.exists) throw new Error(`Database '${name}' not found`);
    mockFile.exists = false;
  }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile = { exists: false, referenceCount: 0 };
});

test('the file name is the one that released versions use', () => {
  createExpoDatabaseFile().open();

  expect(openDatabaseSync).toHaveBeenCalledWith('clearturn.db');
});

test('parameters are bound, and default to none', () => {
  const database = createExpoDatabaseFile().open();
  database.run('INSERT INTO item VALUES (?, ?)', ["it's", null]);

  expect(mockConnection.runSync.mock.calls).toEqual([
    ['INSERT INTO item VALUES (?, ?)', ["it's", null]],
  ]);
  expect(database.getRows('SELECT id FROM item')).toEqual([{ id: 1 }]);
  expect(mockConnection.getAllSync).toHaveBeenCalledWith('SELECT id FROM item', []);
});

test('a transaction that throws rolls back and rethrows', () => {
  const database = createExpoDatabaseFile().open();
  const task = () => {
    database.execute('DELETE FROM item');
    throw new Error('disk full');
  };

  expect(() => database.runTransaction(task)).toThrow('disk full');
  expect(mockConnection.execSync.mock.calls.flat()).toEqual([
    'BEGIN',
    'DELETE FROM item',
    'ROLLBACK',
  ]);
});

test('`delete` works after repeated `open` calls', () => {
  const databaseFile = createExpoDatabaseFile();
  databaseFile.open();
  databaseFile.open();
  databaseFile.delete();

  expect(mockFile).toEqual({ exists: false, referenceCount: 0 });
});

test('`open` after `delete` creates a new file', () => {
  const databaseFile = createExpoDatabaseFile();
  databaseFile.open();
  databaseFile.delete();
  databaseFile.open();

  expect(mockFile).toEqual({ exists: true, referenceCount: 1 });
});

test('`delete` accepts an absent file', () => {
  expect(() => createExpoDatabaseFile().delete()).not.toThrow();
});

test('`delete` rethrows any other error', () => {
  jest.mocked(deleteDatabaseSync).mockImplementationOnce(() => {
    throw new Error('Unable to delete the database file');
  });

  expect(() => createExpoDatabaseFile().delete()).toThrow('Unable to delete');
});
