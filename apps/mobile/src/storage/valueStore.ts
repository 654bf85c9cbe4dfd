import type { ValueKey, ValueStore } from './localStore.ts';
import { selectJson, type SqlDatabase, type SqlStatement } from './sqlDatabase.ts';

export function buildSetValueStatement<Value>(key: ValueKey<Value>, value: Value): SqlStatement {
  return ['REPLACE INTO stored_values (name, json) VALUES (?, ?)', [key.name, JSON.stringify(value)]];
}

export function createValueStore(database: SqlDatabase): ValueStore {
  return {
    async getValue({ name, schema }) {
      const [value] = await selectJson(database, 'SELECT json FROM stored_values WHERE name = ?', [name]);
      return schema.safeParse(value).data ?? null;
    },
    async setValue(key, value) {
      await database.executeBatch([buildSetValueStatement(key, value)]);
    },
  };
}
