import type { Message } from '@plotside/contract';
import { findMessage } from '@/database/messages';
import { selectUnsentMessages, type FeedMessage } from './feed';
import type { RootState } from './root-reducer';
import { quoteLoaded } from './slices/lookups';
import { createSessionThunk } from './thunk';
import { overlayEntries } from './views/recommendation-overlay';

/** Finds a message in the window, among the unsent ones, or among those that `loadMessage` read. */
export function selectMessage(
  state: RootState,
  plotId: string,
  messageId: string,
): FeedMessage | undefined {
  // A message that was referenced while it was unsent is known by its `clientId`.
  const isMatch = ({ id, clientId, senderId }: Message) =>
    id === messageId || (clientId === messageId && senderId === state.settings.user?.id);
  const message =
    state.lookups.quotes[plotId]?.[messageId] ?? state.feeds[plotId]?.messages.find(isMatch);
  return message
    ? overlayEntries(message, state.outbox[plotId])
    : selectUnsentMessages(state, plotId).find(isMatch);
}

/** Makes a cached message available to `selectMessage`, now or when the backfill reaches it. */
export const loadMessage = createSessionThunk(
  'quotes/load',
  ({ plotId, messageId }: { plotId: string; messageId: string }, context) =>
    context.database.read(async (sql) => {
      const message = (await findMessage(sql, messageId, context.userId)) ?? null;
      context.dispatch(quoteLoaded({ plotId, messageId, message }));
    }),
);
