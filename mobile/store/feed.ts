import { ApiError } from '@plotside/contract';
import { createSelector } from '@reduxjs/toolkit';
import { findMessage } from '@/database/messages';
import { advanceReadCursor } from '@/sync/plots/read-cursors';
import { isFeedStale } from '@/sync/plots/feed-tasks';
import { centerWindow, extendWindow, openWindow } from './feed-window';
import { preparePlot } from './plot-preparation';
import type { RootState } from './root-reducer';
import { selectUser } from './session';
import { isInRange, windowClosed } from './slices/feeds';
import { createSessionThunk } from './thunk';
import { getMessageKey, type FeedMessage } from './views/feed-message';
import { listOverlaidUnsentMessages, overlayEntries } from './views/recommendation-overlay';

export type { FeedMessage } from './views/feed-message';

export interface Feed {
  /** Oldest first. Unsent messages come last, and only while `hasNewer` is `false`. */
  messages: FeedMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Whether messages of the window are not cached yet. They appear when they are fetched. */
  isIncomplete: boolean;
  /** Where the unread divider goes. It does not move while the feed is open. */
  firstUnreadSequence: number | null;
}

const selectWindow = (state: RootState, plotId: string) => state.feeds[plotId];

export const selectUnsentMessages = createSelector(
  [
    (state: RootState, plotId: string) => state.outbox[plotId],
    selectUser,
    (state: RootState, plotId: string) =>
      state.outbox[plotId] && state.lookups.recommendations[plotId],
  ],
  listOverlaidUnsentMessages,
);

function selectIsWindowIncomplete(state: RootState, plotId: string): boolean {
  const plot = state.plots[plotId];
  const window = selectWindow(state, plotId);
  if (!plot || !window) return false;
  return isFeedStale(plot) || window.startSequence < (plot.backfillSequence ?? 1);
}

/** The first sequence to show. An updated old message can be cached before its neighbors are. */
function selectFirstSequence(state: RootState, plotId: string): number {
  return Math.max(
    selectWindow(state, plotId)?.startSequence ?? 1,
    state.plots[plotId]?.backfillSequence ?? 1,
  );
}

/** `undefined` until `openFeed` has read the cache. Unchanged messages keep their identity. */
export const selectFeed = createSelector(
  [
    selectWindow,
    (state: RootState, plotId: string) => state.outbox[plotId],
    selectUnsentMessages,
    selectFirstSequence,
    selectIsWindowIncomplete,
  ],
  (window, entries, unsentMessages, firstSequence, isIncomplete): Feed | undefined => {
    if (!window) return undefined;
    const hasNewer = window.endSequence !== null;
    const sentMessages = window.messages
      .filter(({ sequence }) => sequence >= firstSequence)
      .map((message) => overlayEntries(message, entries));
    return {
      messages: hasNewer ? sentMessages : [...sentMessages, ...unsentMessages],
      hasOlder: firstSequence > 1,
      hasNewer,
      isIncomplete,
      firstUnreadSequence: window.firstUnreadSequence,
    };
  },
);

/** Opens a window at `messageId`, else at the first unread message, else at the latest. Works offline. */
export const openFeed = createSessionThunk(
  'feed/open',
  async ({ plotId, messageId }: { plotId: string; messageId?: string }, context) => {
    await context.database.read((sql) => openWindow(context, sql, plotId, messageId));
    preparePlot(context, plotId).catch(context.reportError);
  },
);

/** Releases the window. It takes effect after any read that was dispatched before it. */
export const closeFeed = createSessionThunk(
  'feed/close',
  (plotId: string, { database, dispatch }) =>
    database.read(() => Promise.resolve(dispatch(windowClosed(plotId)))),
);

export const loadOlderMessages = createSessionThunk('feed/loadOlder', (plotId: string, context) =>
  context.database.read((sql) => extendWindow(context, sql, plotId, 'older')),
);

export const loadNewerMessages = createSessionThunk('feed/loadNewer', (plotId: string, context) =>
  context.database.read((sql) => extendWindow(context, sql, plotId, 'newer')),
);

/** Moves the window to the end of the feed, unless it is there. */
export const jumpToLatest = createSessionThunk('feed/jumpToLatest', (plotId: string, context) =>
  context.database.read(async (sql) => {
    const window = selectWindow(context.getState(), plotId);
    if (window?.endSequence)
      await centerWindow(context, sql, plotId, null, window.firstUnreadSequence);
  }),
);

/** Moves the window to a message unless it has it. Resolves to its `key`; rejects with `notFound`. */
export const jumpToMessage = createSessionThunk(
  'feed/jumpToMessage',
  ({ plotId, messageId }: { plotId: string; messageId: string }, context) =>
    context.database.read(async (sql) => {
      const state = context.getState();
      const window = selectWindow(state, plotId);
      const unsentMessage = selectUnsentMessages(state, plotId).find(({ id }) => id === messageId);
      const message = unsentMessage ?? (await findMessage(sql, messageId, context.userId));
      if (!window || !message) throw new ApiError('notFound', `Message ${messageId} is not cached`);
      const sequence = unsentMessage ? null : message.sequence;
      if (!isInRange(window, sequence ?? Infinity))
        await centerWindow(context, sql, plotId, sequence, window.firstUnreadSequence);
      return getMessageKey(message);
    }),
);

/**
 * Marks the messages up to `sequence` (by default all) as read, and clears the plot's notifications.
 * Works offline. It does nothing while the app is in the background.
 */
export const markPlotRead = createSessionThunk(
  'feed/markRead',
  async ({ plotId, sequence }: { plotId: string; sequence?: number }, context) => {
    const { plots, connection } = context.getState();
    const plot = plots[plotId];
    const readSequence = sequence ?? plot?.lastMessage?.sequence ?? 0;
    if (!plot || !connection.isForeground || readSequence <= plot.readSequence) return;
    await advanceReadCursor(context, plotId, readSequence);
    await context.platform.push.dismissNotifications(plotId);
  },
);
