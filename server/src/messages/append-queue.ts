import type { Database } from '../database/connection';
import {
  appendMessage,
  appendMessageBatch,
  unwrapAppendRow,
  type AppendRequest,
  type AppendResult,
  type AppendRow,
} from './append';

const MAXIMUM_BATCH_SIZE = 32;
const MAXIMUM_RUNNING_BATCHES = 3;

interface PendingAppend {
  request: AppendRequest;
  /** Receives `undefined` when the whole batch failed. */
  resolve: (row: AppendRow | undefined) => void;
}

/**
 * Group commit for chat messages. An idle server writes each message at once; messages that arrive
 * while the database is busy share the next round trip and its commit.
 */
export class AppendQueue {
  private readonly pending: PendingAppend[] = [];
  private runningBatchCount = 0;

  constructor(private readonly database: Database) {}

  async appendMessage(request: AppendRequest): Promise<AppendResult> {
    const row = await new Promise<AppendRow | undefined>((resolve) => {
      this.pending.push({ request, resolve });
      if (this.runningBatchCount < MAXIMUM_RUNNING_BATCHES) void this.writeBatches();
    });
    // After a failed batch, each request waits for its own lock or reports its own error.
    return row ? unwrapAppendRow(row) : appendMessage(this.database, request);
  }

  private async writeBatches(): Promise<void> {
    this.runningBatchCount += 1;
    while (this.pending.length > 0) {
      const batch = this.pending.splice(0, MAXIMUM_BATCH_SIZE);
      const requests = batch.map(({ request }) => request);
      const rows = await appendMessageBatch(this.database, requests).catch(() => []);
      batch.forEach(({ resolve }, index) => resolve(rows[index]));
    }
    this.runningBatchCount -= 1;
  }
}
