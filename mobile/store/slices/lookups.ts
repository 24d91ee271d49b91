import type { Message } from '@plotside/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { cacheLoaded, messagesStored, plotsRemoved } from './cache-actions';
import { mergeMessageLists } from './message-lists';

/** Messages that screens need outside a feed's window, by plot id. They follow later changes. */
interface LookupsState {
  recommendations: Record<string, Message[]>;
  /** By the quoted id. `null` marks a message that is not cached yet. */
  quotes: Record<string, Record<string, Message | null>>;
}

const initialState: LookupsState = { recommendations: {}, quotes: {} };

export const lookupsSlice = createSlice({
  name: 'lookups',
  initialState,
  reducers: {
    recommendationsLoaded(
      state,
      { payload }: PayloadAction<{ plotId: string; messages: Message[] }>,
    ) {
      state.recommendations[payload.plotId] = payload.messages;
    },
    quoteLoaded(
      state,
      { payload }: PayloadAction<{ plotId: string; messageId: string; message: Message | null }>,
    ) {
      (state.quotes[payload.plotId] ??= {})[payload.messageId] = payload.message;
    },
    /** These messages left the cache because they may be outdated. The backfill restores them. */
    messagesEvicted(
      state,
      { payload: { plotId, ids } }: PayloadAction<{ plotId: string; ids: string[] }>,
    ) {
      const messages = state.recommendations[plotId];
      if (messages) state.recommendations[plotId] = messages.filter(({ id }) => !ids.includes(id));
      const quotes = state.quotes[plotId] ?? {};
      for (const [quotedId, message] of Object.entries(quotes)) {
        if (message && ids.includes(message.id)) quotes[quotedId] = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messagesStored, (state, { payload: { plotId, messages } }) => {
        const loadedMessages = original(state)?.recommendations[plotId];
        const changedMessages = messages.filter(({ kind }) => kind === 'recommendation');
        if (loadedMessages && changedMessages.length > 0) {
          state.recommendations[plotId] = mergeMessageLists(loadedMessages, changedMessages);
        }
        const quotes = state.quotes[plotId] ?? {};
        for (const message of messages) {
          for (const id of [message.id, message.clientId]) {
            if (id && Object.hasOwn(quotes, id)) quotes[id] = message;
          }
        }
      })
      .addCase(plotsRemoved, (state, { payload }) => {
        for (const plotId of payload) {
          if (plotId in state.recommendations) state.recommendations[plotId] = [];
          delete state.quotes[plotId];
        }
      })
      .addCase(cacheLoaded, (state, { payload }) => {
        const loadedPlotIds = payload.settings.user ? Object.keys(state.recommendations) : [];
        return {
          recommendations: Object.fromEntries(loadedPlotIds.map((plotId) => [plotId, []])),
          quotes: {},
        };
      }),
});

export const { recommendationsLoaded, quoteLoaded, messagesEvicted } = lookupsSlice.actions;
