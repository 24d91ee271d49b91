import { crops, normalizeSearchText, type Language } from '@plotside/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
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

function getPriority(plot: PlotSummary): number {
  if (plot.awaitingReplySince) return 0;
  if (plot.hasFailed || plot.unreadCount > 0 || hasUnseenCorrection(plot)) return 1;
  if (plot.archived) return 4;
  return plot.status === 'open' ? 2 : 3;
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
 * Groups the plots that match every word of `query` by farmer. Unanswered reports come first, the
 * longest wait on top, and a farmer ranks as their most urgent plot does.
 */
export function buildInboxRows(
  plots: PlotSummary[],
  query: string,
  language: Language,
): InboxRow[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const sortedPlots = plots
    .filter((plot) => words.every((word) => getSearchText(plot, language).includes(word)))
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
