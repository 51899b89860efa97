import { openDatabaseAsync } from 'expo-sqlite';
import { connection } from './connection';
import type { KeyValues } from './key-values';

const database = connection(async () => {
  const db = await openDatabaseAsync('student.db');
  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `);
  return db;
});

export const storage: KeyValues = {
  async get(key) {
    const db = await database();
    const sql = 'SELECT value FROM entries WHERE key = ?';
    return (await db.getFirstAsync<{ value: string }>(sql, key))?.value;
  },

  async set(key, value) {
    const db = await database();
    await db.runAsync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', key, value);
  },

  async remove(key) {
    const db = await database();
    await db.runAsync('DELETE FROM entries WHERE key = ?', key);
  },

  async keysBetween(first, end) {
    const db = await database();
    const sql = 'SELECT key FROM entries WHERE key >= ? AND key < ?';
    return (await db.getAllAsync<{ key: string }>(sql, first, end)).map(({ key }) => key);
  },
};
