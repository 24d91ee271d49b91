import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Database, SqlValue } from 'sql.js';
import type { SqliteConnection } from '@/database/connection';
import type { SecureStore } from '@/services/platform-services';

export function queryRows<Row>(database: Database, source: string, params: SqlValue[] = []): Row[] {
  const statement = database.prepare(source, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export function createSqliteConnection(database: Database): SqliteConnection {
  return {
    execAsync: (source) => Promise.resolve(void database.exec(source)),
    runAsync: (source, params) => Promise.resolve(queryRows(database, source, params)),
    getAllAsync: (source, params) => Promise.resolve(queryRows(database, source, params)),
  };
}

export function createMemorySecureStore(items: Map<string, string>): SecureStore {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    deleteItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

/**
 * Wraps a storage service as a native module of one app process. Each call takes a turn of the
 * event loop, and once `killSignal` is aborted no call takes effect or returns.
 */
export function bindToProcess<Service extends object>(
  service: Service,
  killSignal: AbortSignal,
): Service {
  return new Proxy(service, {
    get:
      (_, methodName) =>
      async (...args: unknown[]) => {
        await yieldToEventLoop();
        if (killSignal.aborted) return new Promise(() => undefined);
        return (Reflect.get(service, methodName) as (...args: unknown[]) => unknown).apply(
          service,
          args,
        );
      },
  });
}
