import type { SqlDatabase } from '../../src/storage/sqlDatabase.ts';

// sqlite-wasm is an ES module that reads `import.meta`, so Node loads it outside Jest's module registry.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
let sqlitePromise;

/** Opens a real SQLite database in memory. */
export async function openMemoryDatabase(): Promise<SqlDatabase> {
  sqlitePromise ??= requireWithNode('@sqlite.org/sqlite-wasm').default();
  const database = new (await sqlitePromise).oo1.DB(':memory:');
  return {
    execute: async (sql, parameters) => ({ rows: [...database.selectObjects(sql, parameters)] }),
    executeBatch: async (statements) =>
      database.transaction(() => statements.forEach(([sql, bind]) => database.exec({ sql, bind }))),
  };
}
