import {
  ApiError,
  createPlotRequestSchema,
  type Plot,
  type PlotInput,
  type UpdatePlotRequest,
} from '@plotside/contract';
import { createSelector } from '@reduxjs/toolkit';
import { outboxTable } from '@/database/outbox';
import { plotsTable } from '@/database/plots';
import { ignoreErrorCode, LocalError } from '@/services/api-errors';
import { compareByActivity } from '@/sync/cache/plot-merge';
import { removePlots } from '@/sync/cache/plot-removal';
import { storePlots } from '@/sync/cache/plots';
import type { SessionContext } from '@/sync/context';
import { writeWithStorageRecovery } from '@/sync/cache/storage-recovery';
import { createEntry, discardEntries, storeEntries } from '@/sync/outbox/entries';
import { selectIsOffline } from './connection';
import type { ClientError } from './errors';
import type { RootState } from './root-reducer';
import { selectUser } from './session';
import { createSessionThunk } from './thunk';
import { summarizePlot } from './views/plot-summary';

export type { PlotSummary } from './views/plot-summary';

const OFFLINE_ERROR: ClientError = { code: 'offline' };

/** Whether the plot list has loaded at least once since the sign-in. */
export const selectHasLoadedPlots = (state: RootState) => state.settings.epoch !== null;

/** Why the first load has not succeeded yet; it is retried automatically. `null` afterwards. */
export function selectPlotListError(state: RootState): ClientError | null {
  if (selectHasLoadedPlots(state)) return null;
  return selectIsOffline(state) ? OFFLINE_ERROR : state.connection.plotListError;
}

export const selectPlot = (state: RootState, plotId: string) =>
  summarizePlot(state.plots[plotId], state.outbox[plotId], selectUser(state));

/** Every plot, archived and unsent ones included: unread first, then by last activity. */
export const selectPlots = createSelector(
  [
    (state: RootState) => state.plots,
    (state: RootState) => state.outbox,
    selectUser,
    selectHasLoadedPlots,
  ],
  (plots, outbox, user, hasLoaded) =>
    Object.keys({ ...plots, ...outbox })
      .flatMap((plotId) => summarizePlot(plots[plotId], outbox[plotId], user) ?? [])
      .filter(({ syncStatus }) => hasLoaded || syncStatus !== 'removed')
      .sort(
        (first, second) =>
          Math.sign(second.unreadCount) - Math.sign(first.unreadCount) ||
          compareByActivity(first, second),
      ),
);

function savePlot(context: SessionContext, plot: Plot): Promise<void> {
  return context.database.write((sql) => storePlots(context, sql, [plot]));
}

/** Edits a plot's `createPlot` entry and queues it again. Resolves to `false` if it has none. */
function editUnsentPlot(context: SessionContext, plotId: string, changes: UpdatePlotRequest) {
  return writeWithStorageRecovery(context, async (sql) => {
    const entry = (await outboxTable.listAll(sql)).find((other) => other.plotId === plotId);
    if (entry?.type !== 'createPlot') return false;
    if (changes.archived)
      throw new LocalError('offline', `Plot ${plotId} is not on the server yet`);
    const input = createPlotRequestSchema.parse({ ...entry.input, ...changes });
    await storeEntries(context, sql, [
      { ...entry, input, isEdited: true, status: 'queued', failureCode: null },
    ]);
    return true;
  });
}

/** For pull to refresh and Retry. */
export const refreshPlots = createSessionThunk('plots/refresh', (_: void, _context, engine) =>
  engine.refreshNow(),
);

/** Works offline. Resolves to the plot's id, which never changes. */
export const createPlot = createSessionThunk('plots/create', async (fields: PlotInput, context) => {
  const input = createPlotRequestSchema.parse(fields);
  const entry = createEntry(context, context.generateId(), {
    type: 'createPlot',
    input,
    isEdited: false,
  });
  await writeWithStorageRecovery(context, (sql) => storeEntries(context, sql, [entry]));
  return entry.plotId;
});

/** Edits, archives or restores a plot. Only editing an unsent plot works offline. */
export const updatePlot = createSessionThunk(
  'plots/update',
  async ({ plotId, changes }: { plotId: string; changes: UpdatePlotRequest }, context) => {
    if (await editUnsentPlot(context, plotId, changes)) return;
    await savePlot(
      context,
      await context.api.callRoute('updatePlot', { params: { id: plotId }, body: changes }),
    );
  },
);

/** Rejects with `plotHasMessages`, for unsent messages too. Only an unsent plot is deleted offline. */
export const deletePlot = createSessionThunk('plots/delete', async (plotId: string, context) => {
  const { plots, outbox } = context.getState();
  const entries = outbox[plotId] ?? [];
  if (entries.some(({ type }) => type !== 'createPlot')) {
    throw new ApiError('plotHasMessages', `Plot ${plotId} has unsent messages`);
  }
  if (plotId in plots) {
    await context.api
      .callRoute('deletePlot', { params: { id: plotId } })
      .catch(ignoreErrorCode('notFound'));
  }
  await context.database.write(async (sql) => {
    await discardEntries(
      context,
      sql,
      entries.map(({ id }) => id),
    );
    await removePlots(context, sql, [plotId]);
  });
});

/** Needs a connection. Rejects with `unseenReport` if a report follows the advisor's read cursor. */
export const closePlot = createSessionThunk('plots/close', async (plotId: string, context) => {
  // Reading through the database waits for a `markPlotRead` that was dispatched just before.
  const lastSeenSequence = (await context.database.read((sql) => plotsTable.findById(sql, plotId)))
    ?.readSequence;
  await savePlot(
    context,
    await context.api.callRoute('closePlot', {
      params: { id: plotId },
      body: { lastSeenSequence },
    }),
  );
});

/** Needs a connection. */
export const reopenPlot = createSessionThunk('plots/reopen', async (plotId: string, context) => {
  await savePlot(context, await context.api.callRoute('reopenPlot', { params: { id: plotId } }));
});
