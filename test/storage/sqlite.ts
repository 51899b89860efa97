import { randomUUID } from 'node:crypto';
import startSqlite from '@sqlite.org/sqlite-wasm';
import { vi } from 'vitest';

const PAGE_BYTES = 4_096;
const sqlite = await startSqlite();

/** The app's SQL runs on SQLite's own WebAssembly build, behind expo-sqlite's four calls. */
export function newPhoneDevice(diskBytes) {
  const phone = randomUUID();
  let db;

  async function openDatabaseAsync(name) {
    db?.close();
    db = new sqlite.oo1.DB(`/${phone}-${name}`);
    db.exec(`PRAGMA page_size = ${PAGE_BYTES}`);
    db.exec(`PRAGMA max_page_count = ${Math.floor(diskBytes / PAGE_BYTES)}`);
    return {
      execAsync: async (sql) => void db.exec(sql),
      runAsync: async (sql, ...bind) => void db.exec({ sql, bind }),
      getFirstAsync: async (sql, ...bind) => db.selectObject(sql, bind) ?? null,
      getAllAsync: async (sql, ...bind) => db.selectObjects(sql, bind),
    };
  }

  return async () => {
    vi.resetModules();
    vi.doMock('expo-sqlite', () => ({ openDatabaseAsync }));
    return (await import('../../apps/student/src/device/storage')).storage;
  };
}
