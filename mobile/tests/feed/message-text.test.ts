import '@/i18n';
import { expect, test } from 'vitest';
import { getMessagePreview } from '@/components/feed/message-preview';
import { formatMessageTime, getCopyableText, splitAtLinks } from '@/components/feed/message-text';
import { getSenderLabel } from '@/components/feed/sender-label';
import { createMessage, farmer, FROM_FARMER } from './fixtures';

test.each([
  [null, '09:41'],
  ['2026-06-10T09:31:00', '09:41'],
  ['2026-06-10T11:00:00', '09:41'],
  ['2026-06-10T09:30:59', 'Written 09:30 · sent 09:41'],
  ['2026-06-08T17:05:00', 'Written 8 June, 17:05 · sent 09:41'],
])('a message composed at %s reads "%s"', (composedAt, expectedText) => {
  expect(formatMessageTime(createMessage(1, { composedAt }))).toBe(expectedText);
});

test.each([
  [{}, 'Your technician'],
  [{ senderName: 'Demo Technician before a rename' }, 'Your technician'],
  [{ senderId: 'former', senderName: 'Former Demo Technician' }, 'Former Demo Technician'],
  [{ senderId: 'former' }, 'Demo Technician'],
  [{ senderKind: 'panel', senderName: 'Demo Expert' }, 'Expert panel · Demo Expert'],
  [{ senderName: null }, 'Deleted user'],
  [FROM_FARMER, 'You'],
])('a farmer reads the sender %o as "%s"', (fields, expectedLabel) => {
  expect(getSenderLabel(createMessage(1, fields), farmer)).toBe(expectedLabel);
});

test.each([
  [{ text: 'Two\n\nlines' }, 'Two lines'],
  [{ text: '🌽'.repeat(300) }, '🌽'.repeat(200)],
  [{ kind: 'photo', text: null, media: [{}, {}] }, '2 photos'],
  [{ kind: 'photo', text: 'Spots', media: [{}] }, 'Spots'],
  [{ kind: 'voice', durationSec: 24 }, 'Voice note · 0:24'],
  [{ kind: 'system', event: { type: 'plotClosed' } }, 'Plot closed'],
  [{ kind: 'photo', text: null, isRedacted: true }, 'This message was deleted'],
])('preview %# is one line', (fields, expectedText) => {
  expect(getMessagePreview(createMessage(1, fields)).text).toBe(expectedText);
});

test('a copied recommendation has its doses, unless it is withdrawn', () => {
  const item = {
    product: 'Copper fungicide',
    dose: 2,
    unit: 'L/ha',
    harvestIntervalDays: 14,
    timingStart: '2026-06-10',
    timingEnd: '2026-06-15',
  };
  const copyRecommendation = (withdrawnAt) =>
    getCopyableText(
      createMessage(1, { recommendation: { diagnosis: 'Blight', items: [item], withdrawnAt } }),
      '2026-06-01',
    );
  expect(copyRecommendation(null)).toBe(
    'Blight\nCopper fungicide · 2\u00A0L/ha · 10–15 June · Wait 14 days before harvest',
  );
  expect(copyRecommendation('2026-06-11T00:00:00Z')).toBeNull();
});

test('only web addresses become links', () => {
  expect(splitAtLinks('See (https://example.com/label?id=2). Not tel:123 or 2.5mL/L')).toEqual([
    'See (',
    'https://example.com/label?id=2',
    '). Not tel:123 or 2.5mL/L',
  ]);
});
