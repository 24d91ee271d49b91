import { Mutex } from 'async-mutex';
import { LocalError } from '@/services/api-errors';
import type { Cancellation } from '@/services/cancellation';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqliteConnection {
  /** Runs `callback` after the commit and before any later read or write. */
  afterCommit(callback: () => void): void;
}

/** Serializes access to one connection, on which overlapping transactions would interleave. */
export class Database {
  constructor(
    private readonly connection: SqliteConnection,
    private readonly mutex = new Mutex(),
    private readonly cancellation?: Cancellation,
  ) {}

  /** Returns a handle that refuses every read and write once `cancellation` is requested. */
  bindToCancellation(cancellation: Cancellation): Database {
    return new Database(this.connection, this.mutex, cancellation);
  }

  read<Result>(task: (sql: SqliteConnection) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.cancellation?.isRequested)
        throw new LocalError('cancelled', 'The database handle is closed');
      return task(this.connection);
    });
  }

  /** Runs `task` in a transaction. `task` must not call `read` or `write`. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.read(async (sql) => {
      const callbacks: (() => void)[] = [];
      let result: Result;
      await sql.execAsync('begin immediate');
      try {
        result = await task({
          execAsync: (source) => sql.execAsync(source),
          runAsync: (source, params) => sql.runAsync(source, params),
          getAllAsync: (source, params) => sql.getAllAsync(source, params),
          afterCommit: (callback) => callbacks.push(callback),
        });
        await sql.execAsync('commit');
      } catch (error) {
        // After SQLITE_FULL the transaction is already rolled back, and `rollback` fails.
        await sql.execAsync('rollback').catch(() => undefined);
        throw error;
      }
      for (const callback of callbacks) callback();
      return result;
    });
  }
}
