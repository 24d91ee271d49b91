import type { SqliteConnection } from '@/database/connection';
import { findMessage, listMessages, findLastContiguousSequence } from '@/database/messages';
import { getLastSequence } from '@/sync/cache/plot-merge';
import type { SessionContext } from '@/sync/context';
import { selectIsOffline } from './connection';
import { windowLoaded } from './slices/feeds';

/** The number of messages read on each side of the anchor, and added by each extension. */
const WINDOW_STEP = 40;

function getPlotLastSequence({ getState }: SessionContext, plotId: string): number {
  const plot = getState().plots[plotId];
  return plot ? getLastSequence(plot) : 0;
}

/** A window that reaches the last message has no end, so that new messages join it. */
function getWindowEnd(context: SessionContext, plotId: string, sequence: number): number | null {
  return sequence < getPlotLastSequence(context, plotId) ? sequence : null;
}

/** Replaces the window with one around `anchorSequence`, or around the last message if it is `null`. */
export async function centerWindow(
  context: SessionContext,
  sql: SqliteConnection,
  plotId: string,
  anchorSequence: number | null,
  firstUnreadSequence: number | null,
): Promise<void> {
  const sequence = anchorSequence ?? getPlotLastSequence(context, plotId);
  const range = {
    startSequence: Math.max(1, sequence - WINDOW_STEP),
    endSequence: getWindowEnd(context, plotId, sequence + WINDOW_STEP),
  };
  const messages = await listMessages(sql, plotId, range);
  context.dispatch(windowLoaded({ plotId, ...range, messages, firstUnreadSequence }));
}

export async function openWindow(
  context: SessionContext,
  sql: SqliteConnection,
  plotId: string,
  messageId: string | undefined,
): Promise<void> {
  const state = context.getState();
  const plot = state.plots[plotId];
  let firstUnreadSequence: number | null = null;
  if (plot?.unreadCount) {
    // Offline, a window over messages that are not cached would stay empty.
    const unavailableSequence = selectIsOffline(state) ? (plot.backfillSequence ?? 1) - 1 : 0;
    const afterSequence = Math.max(plot.readSequence, unavailableSequence);
    firstUnreadSequence =
      (await findLastContiguousSequence(sql, plotId, afterSequence, context.userId)) + 1;
  }
  const message = messageId ? await findMessage(sql, messageId, context.userId) : undefined;
  await centerWindow(
    context,
    sql,
    plotId,
    message?.sequence ?? firstUnreadSequence,
    firstUnreadSequence,
  );
}

export async function extendWindow(
  context: SessionContext,
  sql: SqliteConnection,
  plotId: string,
  direction: 'older' | 'newer',
): Promise<void> {
  const { feeds, plots } = context.getState();
  const window = feeds[plotId];
  if (!window) return;
  if (direction === 'older') {
    // A window that starts below the cached range waits for the backfill before it grows again.
    if (window.startSequence < Math.max(2, plots[plotId]?.backfillSequence ?? Infinity)) return;
    const startSequence = Math.max(1, window.startSequence - WINDOW_STEP);
    const messages = await listMessages(sql, plotId, {
      startSequence,
      endSequence: window.startSequence - 1,
    });
    context.dispatch(windowLoaded({ ...window, plotId, startSequence, messages }));
  } else if (window.endSequence !== null) {
    const endSequence = getWindowEnd(context, plotId, window.endSequence + WINDOW_STEP);
    const messages = await listMessages(sql, plotId, {
      startSequence: window.endSequence + 1,
      endSequence,
    });
    context.dispatch(windowLoaded({ ...window, plotId, endSequence, messages }));
  }
}
