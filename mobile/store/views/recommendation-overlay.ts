import type { Message, Recommendation, User } from '@plotside/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/database/outbox';
import { listUnsentMessages, toSentMessage, type FeedMessage } from './feed-message';

/** Returns what delivering `entry` will change in `recommendation`, or `null` if nothing. */
function getPendingChanges(
  { id, items, withdrawnAt }: Recommendation,
  entry: OutboxEntry,
): Partial<Recommendation> | null {
  if (entry.status === 'failed') return null;
  if (entry.type === 'completeTreatment') {
    const { treatmentId, completedAt, completedNote } = entry.event;
    const target = items.find((item) => item.id === treatmentId && item.status === 'planned');
    const completion = { status: 'completed', completedAt, completedNote } as const;
    return target
      ? { items: items.map((item) => (item === target ? { ...item, ...completion } : item)) }
      : null;
  }
  if (withdrawnAt) return null;
  if (entry.type === 'withdrawRecommendation' && entry.event.recommendationId === id) {
    return { withdrawnAt: entry.composedAt, withdrawalReason: entry.event.reason };
  }
  if (entry.type === 'postRecommendation' && entry.input.replacedRecommendationId === id) {
    return {
      withdrawnAt: entry.composedAt,
      withdrawalReason: entry.input.withdrawalReason ?? null,
    };
  }
  return null;
}

function changeRecommendation(
  message: FeedMessage,
  changes: Partial<Recommendation> | null,
): FeedMessage {
  const { recommendation } = message;
  return recommendation && changes
    ? { ...message, recommendation: { ...recommendation, ...changes } }
    : message;
}

const applyEntry = weakMapMemoize((message: FeedMessage, entry: OutboxEntry) =>
  changeRecommendation(
    message,
    message.recommendation && getPendingChanges(message.recommendation, entry),
  ),
);

const markOriginalApplied = weakMapMemoize((message: FeedMessage) =>
  changeRecommendation(message, { isOriginalApplied: true }),
);

/** Shows a cached message with the queued completions, withdrawals and corrections applied. */
export function overlayEntries(
  message: Message,
  entries: readonly OutboxEntry[] = [],
): FeedMessage {
  const sentMessage = toSentMessage(message);
  if (!message.recommendation) return sentMessage;
  return entries.reduce((result, entry) => applyEntry(result, entry), sentMessage);
}

/** Lists a plot's unsent messages. A correction warns if its original in `recommendations` was applied. */
export function listOverlaidUnsentMessages(
  entries: readonly OutboxEntry[] | undefined,
  user: User | null,
  recommendations: readonly Message[] = [],
): FeedMessage[] {
  return listUnsentMessages(entries, user).map((message) => {
    const originalId = message.recommendation?.replacedRecommendationId;
    if (!originalId) return message;
    const original = recommendations.find(
      ({ recommendation }) => recommendation?.id === originalId,
    )?.recommendation;
    const isApplied =
      original?.isOriginalApplied || original?.items.some(({ status }) => status === 'completed');
    return isApplied ? markOriginalApplied(message) : message;
  });
}
