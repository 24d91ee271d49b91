import type { Plot } from '@plotside/contract';
import { defineDocumentTable } from './documents';

/** A plot with this device's cursors. `revision` is the highest that the server has reported. */
export interface CachedPlot extends Plot {
  /** Every change up to this revision is cached. `null` until the feed's first page is. */
  syncedRevision: number | null;
  /** The cache has no gap from this sequence on; 1 means the whole feed. `null` like the above. */
  backfillSequence: number | null;
  /** The read cursor that the server has. A higher `readSequence` is still to be sent. */
  serverReadSequence: number;
  /** The server's last unread count, and the feed's last sequence at that time. */
  unreadSnapshot: { count: number; lastSequence: number };
}

export const plotsTable = defineDocumentTable<CachedPlot>('plots');
