import { getPlotListDigest, type PlotList } from '@plotside/contract';
import type { RootState } from '@/store/root-reducer';
import { removePlots } from '../cache/plot-removal';
import { storePlots } from '../cache/plots';
import { storeSettings } from '../cache/settings';
import { writeWithStorageRecovery } from '../cache/storage-recovery';
import type { SessionContext } from '../context';
import { recoverFromRestore } from './restore';

/** The ETag that the server's list has if the cache has missed nothing. */
function getCachedListEtag({ settings: { epoch }, plots }: RootState): string | null {
  if (epoch === null) return null;
  const serverPlots = Object.values(plots).map((plot) => ({
    ...plot,
    readSequence: plot.serverReadSequence,
  }));
  return `W/"${getPlotListDigest({ epoch, plots: serverPlots })}"`;
}

function isServerRestored({ settings, plots }: RootState, list: PlotList): boolean {
  if (settings.epoch !== null && settings.epoch !== list.epoch) return true;
  return list.plots.some(({ id, revision, version, lastMessage }) => {
    const cached = plots[id];
    if (!cached) return false;
    const hasOtherLastMessage =
      cached.lastMessage?.sequence === lastMessage?.sequence &&
      cached.lastMessage?.id !== lastMessage?.id;
    return revision < cached.revision || version < cached.version || hasOtherLastMessage;
  });
}

/** Brings the cached plots in line with the server's list. Feeds that moved become stale. */
export async function fetchPlotList(context: SessionContext): Promise<void> {
  // The list is compared with the state before the request, since an ack can overtake it.
  const priorState = context.getState();
  const response = await context.api.fetchIfChanged('listPlots', getCachedListEtag(priorState));
  if (!response) return;
  const list = response.body;
  if (isServerRestored(priorState, list)) return recoverFromRestore(context, list);

  const listedIds = new Set(list.plots.map(({ id }) => id));
  const unlistedIds = Object.keys(priorState.plots).filter((id) => !listedIds.has(id));
  await writeWithStorageRecovery(context, async (sql) => {
    await removePlots(context, sql, unlistedIds);
    await storePlots(context, sql, list.plots);
    await storeSettings(context, sql, { epoch: list.epoch });
  });
}
