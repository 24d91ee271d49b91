import { limits } from '@plotside/contract';
import { listMessages } from '@/database/messages';
import { getLastSequence } from '../cache/plot-merge';
import type { SessionContext } from '../context';
import type { PlotTask } from '../scheduling/plot-job';
import type { MediaCache } from './media-cache';

/** Downloads the thumbnails and voice notes of each plot's newest unread messages. */
export function createPrefetchTask(
  { database, userId }: SessionContext,
  mediaCache: MediaCache,
): PlotTask {
  const prefetchedRevisions = new Map<string, number | null>();
  return {
    concurrency: 2,
    isDue: ({ id, unreadCount, syncedRevision }) =>
      unreadCount > 0 && syncedRevision !== (prefetchedRevisions.get(id) ?? null),
    async processPlot(plot) {
      const startSequence =
        Math.max(plot.readSequence, getLastSequence(plot) - limits.defaultPageSize) + 1;
      const messages = await database.read((sql) =>
        listMessages(sql, plot.id, { startSequence, endSequence: null }),
      );
      const errors: unknown[] = [];
      for (const { id: messageId, senderId, kind, mediaKeys } of messages) {
        if (senderId === userId) continue;
        const variant = kind === 'photo' ? 'thumbnail' : 'full';
        await Promise.all(
          mediaKeys.map((key) => mediaCache.resolveUri({ messageId, key, variant })),
        ).catch((error) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
      prefetchedRevisions.set(plot.id, plot.syncedRevision);
    },
  };
}
