import { findCropId, type Plot, type PlotInput, type User } from '@plotside/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/database/outbox';
import type { CachedPlot } from '@/database/plots';
import { createCachedPlot, getLastSequence } from '@/sync/cache/plot-merge';
import type { ClientErrorCode } from '../errors';
import { listUnsentMessages, toSentMessage, type FeedMessage } from './feed-message';

/** A plot as screens show it. `lastMessage` and `lastActivityAt` include unsent entries. */
export interface PlotSummary extends Plot {
  lastMessage: FeedMessage | null;
  /** The sequence of the last message that the server has. */
  lastSequence: number;
  /**
   * `queued` and `refused` describe its `createPlot` entry. A `removed` plot was deleted or
   * reassigned, and is listed only while it has unsent entries.
   */
  syncStatus: 'synced' | 'queued' | 'refused' | 'removed';
  /** Why the plot was refused. */
  failureCode: ClientErrorCode | null;
  /** Whether an entry is queued or being sent. */
  hasUnsent: boolean;
  hasFailed: boolean;
}

/** Builds the plot of entries whose plot is not cached. */
function createLocalPlot({ plotId, composedAt }: OutboxEntry, input: PlotInput, user: User): Plot {
  return createCachedPlot({
    id: plotId,
    version: 0,
    farmerId: user.id,
    farmer: { name: user.name, phone: user.phone, email: user.email },
    name: input.name,
    crop: input.crop,
    cropId: findCropId(input.crop, user.language),
    variety: input.variety ?? null,
    areaHa: input.areaHa ?? null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    status: 'open',
    archived: false,
    closedAt: null,
    awaitingReplySince: null,
    correctionSequence: 0,
    createdAt: composedAt,
  });
}

function getSyncStatus(
  isCached: boolean,
  creation: OutboxEntry | undefined,
): PlotSummary['syncStatus'] {
  if (creation) return creation.status === 'failed' ? 'refused' : 'queued';
  return isCached ? 'synced' : 'removed';
}

/** Returns the same object until the plot, its entries or the user change. */
export const summarizePlot = weakMapMemoize(
  (
    cached: CachedPlot | undefined,
    entries: OutboxEntry[] | undefined,
    user: User | null,
  ): PlotSummary | undefined => {
    if (!user) return undefined;
    const firstEntry = entries?.[0];
    const creation = entries?.find((entry) => entry.type === 'createPlot');
    const input = creation?.input ?? firstEntry?.removedPlot ?? { name: '', crop: '' };
    const plot = cached ?? (firstEntry && createLocalPlot(firstEntry, input, user));
    if (!plot) return undefined;
    const lastUnsentMessage = listUnsentMessages(entries?.slice(-1), user)[0];
    return {
      ...plot,
      lastMessage: lastUnsentMessage ?? (plot.lastMessage && toSentMessage(plot.lastMessage)),
      lastActivityAt:
        lastUnsentMessage && lastUnsentMessage.createdAt > plot.lastActivityAt
          ? lastUnsentMessage.createdAt
          : plot.lastActivityAt,
      lastSequence: getLastSequence(plot),
      syncStatus: getSyncStatus(cached !== undefined, creation),
      failureCode: creation?.failureCode ?? null,
      hasUnsent: entries?.some(({ status }) => status !== 'failed') ?? false,
      hasFailed: entries?.some(({ status }) => status === 'failed') ?? false,
    };
  },
);
