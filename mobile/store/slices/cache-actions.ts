import type { Message } from '@plotside/contract';
import { createAction } from '@reduxjs/toolkit';
import type { Attachment } from '@/database/attachments';
import type { Draft } from '@/database/drafts';
import type { OutboxEntry } from '@/database/outbox';
import type { CachedPlot } from '@/database/plots';
import type { Settings } from '@/database/settings';

export interface CacheSnapshot {
  settings: Settings;
  plots: CachedPlot[];
  entries: OutboxEntry[];
  drafts: Draft[];
  attachments: Attachment[];
  attachmentUris: Record<string, string>;
}

/** The database was opened, or was reset by a sign-in, a sign-out or a server restore. */
export const cacheLoaded = createAction<CacheSnapshot>('cache/loaded');

/** One action, so that a message never shows both as unsent and as sent, or as neither. */
export const messagesStored = createAction<{
  plotId: string;
  messages: Message[];
  deliveredEntryIds: string[];
}>('cache/messagesStored');

export const plotsRemoved = createAction<string[]>('cache/plotsRemoved');

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}
