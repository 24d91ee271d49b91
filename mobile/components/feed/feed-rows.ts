import { weakMapMemoize } from '@reduxjs/toolkit';
import { toLocalDate } from '@/i18n/dates';
import type { FeedMessage } from '@/store/feed';

/** The unread divider stands before the first received message from `sequence` on. */
export interface UnreadRange {
  sequence: number;
  count: number;
}

export interface MessageRowData {
  message: FeedMessage;
  isOwn: boolean;
  /** Whether it is the first of consecutive messages from one sender. */
  isGroupStart: boolean;
  isHighlighted: boolean;
}

export type FeedRow = { key: string } & (
  | { type: 'season'; season: string }
  | { type: 'day'; date: string }
  | { type: 'unread'; count: number }
  | ({ type: 'message' } & MessageRowData)
);

interface FeedRowOptions {
  userId: string | undefined;
  hasOlder: boolean;
  unreadRange: UnreadRange | null;
  highlightedKey: string | null;
}

const getMessageDate = weakMapMemoize((message: FeedMessage) => toLocalDate(message.createdAt));

const createSeasonRow = weakMapMemoize((season: string): FeedRow => ({
  type: 'season',
  key: `season:${season}`,
  season,
}));

const createDayRow = weakMapMemoize((date: string): FeedRow => ({
  type: 'day',
  key: `day:${date}`,
  date,
}));

const createUnreadRow = weakMapMemoize(({ sequence, count }: UnreadRange): FeedRow => ({
  type: 'unread',
  key: `unread:${sequence}`,
  count,
}));

const createMessageRow = weakMapMemoize(
  (
    message: FeedMessage,
    isOwn: boolean,
    isGroupStart: boolean,
    isHighlighted: boolean,
  ): FeedRow => ({
    type: 'message',
    key: message.key,
    message,
    isOwn,
    isGroupStart,
    isHighlighted,
  }),
);

/** Interleaves `messages` with dividers. An unchanged row keeps its identity, so it does not render again. */
export function buildFeedRows(
  messages: readonly FeedMessage[],
  { userId, hasOlder, unreadRange, highlightedKey }: FeedRowOptions,
): FeedRow[] {
  const [firstMessage] = messages;
  if (!firstMessage) return [];
  const rows: FeedRow[] = [];
  // The list keeps its first visible row in place. A divider above a partial window would move up
  // when older messages load, and take the reader with it.
  let lastSeason = hasOlder ? firstMessage.season : '';
  let lastDate = hasOlder ? getMessageDate(firstMessage) : '';
  let pendingRange =
    unreadRange && unreadRange.sequence >= firstMessage.sequence ? unreadRange : null;

  for (const message of messages) {
    const isOwn = message.senderId === userId;
    const date = getMessageDate(message);
    // An unsent message can be older than the one above it; dividers never go back in time.
    if (message.season > lastSeason) {
      lastSeason = message.season;
      rows.push(createSeasonRow(lastSeason));
    }
    if (date > lastDate) {
      lastDate = date;
      rows.push(createDayRow(date));
    }
    if (pendingRange && !isOwn && message.sequence >= pendingRange.sequence) {
      rows.push(createUnreadRow(pendingRange));
      pendingRange = null;
    }
    const previousRow = rows.at(-1);
    const isContinuation =
      previousRow?.type === 'message' &&
      previousRow.message.senderId === message.senderId &&
      previousRow.message.event === null;
    rows.push(createMessageRow(message, isOwn, !isContinuation, message.key === highlightedKey));
  }
  return rows;
}

/** The index of the first received message after `sequence`, or of the dividers above it; -1 without one. */
export function findFirstUnreadIndex(rows: readonly FeedRow[], sequence: number): number {
  let index = rows.findIndex(
    (row) => row.type === 'message' && !row.isOwn && row.message.sequence > sequence,
  );
  while (index > 0 && rows[index - 1]?.type !== 'message') index -= 1;
  return index;
}

export function getLastSequence(rows: readonly FeedRow[]): number {
  return rows.reduce(
    (last, row) => (row.type === 'message' ? Math.max(last, row.message.sequence) : last),
    0,
  );
}
