import { expect, test } from 'vitest';
import { buildFeedRows, findFirstUnreadIndex } from '@/components/feed/feed-rows';
import { createMessage, farmer, FROM_FARMER } from './fixtures';

function buildRows(messages, options = {}) {
  return buildFeedRows(messages, {
    userId: farmer.id,
    hasOlder: false,
    unreadRange: null,
    highlightedKey: null,
    ...options,
  });
}

const listKeys = (rows) => rows.map(({ key }) => key);

test('a divider stands wherever the season or the day changes', () => {
  const rows = buildRows([
    createMessage(1, { season: '2025', createdAt: '2025-12-31T23:59:00' }),
    createMessage(2, { createdAt: '2026-01-01T00:00:00' }),
    createMessage(3, { createdAt: '2026-01-01T23:59:00' }),
    createMessage(4, { createdAt: '2026-01-02T00:00:00' }),
  ]);
  expect(listKeys(rows)).toEqual([
    'season:2025',
    'day:2025-12-31',
    'message-1',
    'season:2026',
    'day:2026-01-01',
    'message-2',
    'message-3',
    'day:2026-01-02',
    'message-4',
  ]);
});

test('an unsent message from last year, below a newer reply, adds no divider', () => {
  const rows = buildRows([
    createMessage(1),
    createMessage(0, { ...FROM_FARMER, season: '2025', createdAt: '2025-12-31T10:00:00' }),
  ]);
  expect(listKeys(rows)).toEqual(['season:2026', 'day:2026-06-10', 'message-1', 'message-0']);
});

test('loading older messages inserts no row between those on screen', () => {
  const messages = [1, 2, 3, 4].map((sequence) => createMessage(sequence));
  const unreadRange = { sequence: 2, count: 3 };
  const windowKeys = listKeys(buildRows(messages.slice(2), { hasOlder: true, unreadRange }));
  expect(listKeys(buildRows(messages, { unreadRange })).slice(-windowKeys.length)).toEqual(
    windowKeys,
  );
});

test("the unread divider skips the reader's own messages", () => {
  const messages = [createMessage(1), createMessage(2, FROM_FARMER), createMessage(3)];
  const rows = buildRows(messages, { hasOlder: true, unreadRange: { sequence: 2, count: 1 } });
  expect(listKeys(rows)).toEqual(['message-1', 'message-2', 'unread:2', 'message-3']);
  expect(findFirstUnreadIndex(rows, 1)).toBe(2);
  expect(findFirstUnreadIndex(rows, 3)).toBe(-1);
});

test('a group starts after another sender and after a system message', () => {
  const rows = buildRows(
    [
      createMessage(1),
      createMessage(2),
      createMessage(3, { event: { type: 'plotClosed' } }),
      createMessage(4),
      createMessage(5, FROM_FARMER),
    ],
    { hasOlder: true },
  );
  expect(rows.map(({ isGroupStart }) => isGroupStart)).toEqual([true, false, false, true, true]);
});
