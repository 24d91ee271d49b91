import { crops, normalizeSearchText, type Language } from '@plotside/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { matchesPhone } from '@/components/auth/contact-text';
import type { PlotSummary } from '@/store/plots';

/** A `farmer` row is the heading above the rows of that farmer's plots. */
export interface InboxRow {
  type: 'farmer' | 'plot';
  key: string;
  plot: PlotSummary;
}

export function hasUnseenCorrection(plot: PlotSummary): boolean {
  return plot.farmer !== null && plot.correctionSequence > plot.counterpartReadSequence;
}

/** Whether the latest message reports the application of a withdrawn treatment. */
export function hasWithdrawnApplication({ lastMessage }: PlotSummary): boolean {
  return lastMessage?.event?.type === 'treatmentCompleted' && lastMessage.event.isWithdrawn;
}

/** Returns the ids of the farmers whose name another farmer also has. */
export function findNamesakeIds(plots: readonly PlotSummary[]): Set<string> {
  const firstIdByName = new Map<string, string>();
  const namesakeIds = new Set<string>();
  for (const { farmer, farmerId } of plots) {
    if (!farmer) continue;
    const name = farmer.name.toLowerCase();
    const firstId = firstIdByName.get(name) ?? farmerId;
    firstIdByName.set(name, firstId);
    if (firstId !== farmerId) namesakeIds.add(firstId).add(farmerId);
  }
  return namesakeIds;
}

function getPriority(plot: PlotSummary): number {
  if (plot.awaitingReplySince) return 0;
  const isUnread = plot.unreadCount > 0;
  if (plot.hasFailed || hasUnseenCorrection(plot) || (isUnread && hasWithdrawnApplication(plot)))
    return 1;
  if (!plot.farmer) return 6;
  if (isUnread) return 2;
  if (plot.archived) return 5;
  return plot.status === 'open' ? 3 : 4;
}

/** Ascends with the start of the wait, or descends with the last activity. */
const getSortTime = weakMapMemoize(({ awaitingReplySince, lastActivityAt }: PlotSummary) =>
  awaitingReplySince ? Date.parse(awaitingReplySince) : -Date.parse(lastActivityAt),
);

const getSearchText = weakMapMemoize(
  ({ farmer, name, crop, cropId }: PlotSummary, language: Language) => {
    const listedCropName = crops.find(({ id }) => id === cropId)?.names[language];
    return normalizeSearchText([farmer?.name, name, crop, listedCropName].join(' '));
  },
);

/**
 * Groups by farmer the plots that match every word of `query`, or whose farmer has that number.
 * Unanswered reports come first, the longest wait on top, and a farmer ranks as their most urgent
 * plot does.
 */
export function buildInboxRows(
  plots: PlotSummary[],
  query: string,
  language: Language,
): InboxRow[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const sortedPlots = plots
    .filter(
      (plot) =>
        words.every((word) => getSearchText(plot, language).includes(word)) ||
        matchesPhone(plot.farmer?.phone, query),
    )
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || getSortTime(first) - getSortTime(second),
    );
  const rowsByFarmer = new Map<string, InboxRow[]>();
  for (const plot of sortedPlots) {
    const rows = rowsByFarmer.get(plot.farmerId) ?? [{ type: 'farmer', key: plot.farmerId, plot }];
    rows.push({ type: 'plot', key: plot.id, plot });
    rowsByFarmer.set(plot.farmerId, rows);
  }
  return [...rowsByFarmer.values()].flat();
}
