import type { Message } from '@plotside/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { SequenceRange } from '@/database/messages';
import { cacheLoaded, messagesStored, plotsRemoved } from './cache-actions';
import { mergeMessageLists } from './message-lists';

/** The cached messages in a range of one feed. Messages that are stored later join it. */
export interface FeedWindow extends SequenceRange {
  messages: Message[];
  /** The first message that was unread when the feed was opened. */
  firstUnreadSequence: number | null;
}

const EMPTY_WINDOW: FeedWindow = {
  startSequence: 1,
  endSequence: null,
  messages: [],
  firstUnreadSequence: null,
};

const initialState: Record<string, FeedWindow> = {};

export function isInRange({ startSequence, endSequence }: SequenceRange, sequence: number) {
  return sequence >= startSequence && sequence <= (endSequence ?? Infinity);
}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    /** Sets the window's range. `messages` are those in it that the window did not have. */
    windowLoaded(feeds, { payload }: PayloadAction<FeedWindow & { plotId: string }>) {
      const { plotId, ...window } = payload;
      const messages = mergeMessageLists(
        original(feeds)?.[plotId]?.messages ?? [],
        window.messages,
      );
      feeds[plotId] = {
        ...window,
        messages: messages.filter(({ sequence }) => isInRange(window, sequence)),
      };
    },
    windowClosed(feeds, { payload: plotId }: PayloadAction<string>) {
      delete feeds[plotId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messagesStored, (feeds, { payload }) => {
        const window = original(feeds)?.[payload.plotId];
        if (!window) return;
        const messages = payload.messages.filter(({ sequence }) => isInRange(window, sequence));
        if (messages.length === 0) return;
        feeds[payload.plotId] = {
          ...window,
          messages: mergeMessageLists(window.messages, messages),
        };
      })
      .addCase(plotsRemoved, (feeds, { payload }) => {
        for (const plotId of payload) if (plotId in feeds) feeds[plotId] = EMPTY_WINDOW;
      })
      .addCase(cacheLoaded, (feeds, { payload }) => {
        // After a server restore, an open feed stays open and fills again.
        const openPlotIds = payload.settings.user ? Object.keys(feeds) : [];
        return Object.fromEntries(openPlotIds.map((plotId) => [plotId, EMPTY_WINDOW]));
      }),
});

export const { windowLoaded, windowClosed } = feedsSlice.actions;
