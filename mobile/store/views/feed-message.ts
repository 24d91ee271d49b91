import {
  combineCropChecks,
  getSeason,
  isTimeZone,
  type Message,
  type Recommendation,
  type User,
} from '@plotside/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/database/outbox';
import type { ClientErrorCode } from '../errors';

/**
 * A message as screens show it. An unsent one has its `clientId` as `id`, attachment ids as media
 * keys, and 0 as `sequence`.
 */
export interface FeedMessage extends Message {
  /** The list key. Unlike `id`, it does not change when the message is acknowledged. */
  key: string;
  localStatus: 'queued' | 'sending' | 'sent' | 'failed';
  failureCode: ClientErrorCode | null;
}

type MessageEntry = Exclude<OutboxEntry, { type: 'createPlot' }>;

export const EMPTY_MESSAGE_CONTENT = {
  text: null,
  mediaKeys: [],
  media: [],
  durationSec: null,
  cropCheck: null,
  replyToMessageId: null,
  replyToTreatmentId: null,
  recommendation: null,
  event: null,
  isRedacted: false,
} satisfies Partial<Message>;

export function getMessageKey({
  id,
  senderId,
  clientId,
}: Pick<Message, 'id' | 'senderId' | 'clientId'>) {
  return clientId === null ? id : `${senderId}:${clientId}`;
}

export const toSentMessage = weakMapMemoize((message: Message): FeedMessage => ({
  ...message,
  key: getMessageKey(message),
  localStatus: 'sent',
  failureCode: null,
}));

function createUnsentRecommendation(
  { id, plotId, input, composedAt }: OutboxEntry<'postRecommendation'>,
  authorId: string,
): Recommendation {
  return {
    id,
    plotId,
    messageId: id,
    authorId,
    diagnosis: input.diagnosis,
    treatedAreaHa: input.treatedAreaHa ?? null,
    items: input.items.map((item, index) => ({
      ...item,
      id: `${id}-${index}`,
      recommendationId: id,
      plotId,
      timingStart: item.timingStart ?? null,
      timingEnd: item.timingEnd ?? null,
      notes: item.notes ?? null,
      waterVolumeLPerHa: item.waterVolumeLPerHa ?? null,
      harvestIntervalDays: item.harvestIntervalDays ?? null,
      reentryIntervalHours: item.reentryIntervalHours ?? null,
      status: 'planned',
      completedAt: null,
      completedNote: null,
    })),
    withdrawnAt: null,
    withdrawalReason: null,
    replacedRecommendationId: input.replacedRecommendationId ?? null,
    isOriginalApplied: false,
    createdAt: composedAt,
  };
}

function getUnsentContent(
  entry: MessageEntry,
  user: User,
): Partial<Message> & Pick<Message, 'kind'> {
  switch (entry.type) {
    case 'sendMessage': {
      const { kind, media } = entry.content;
      const photoChecks = media.flatMap(({ cropCheck }) => cropCheck ?? []);
      const cropCheck = kind === 'photo' ? combineCropChecks(photoChecks) : null;
      return { ...entry.content, mediaKeys: media.map(({ key }) => key), cropCheck };
    }
    case 'postRecommendation':
      return { kind: 'recommendation', recommendation: createUnsentRecommendation(entry, user.id) };
    case 'completeTreatment':
      return { kind: 'treatmentUpdate', event: entry.event };
    case 'withdrawRecommendation':
      return { kind: 'system', event: entry.event };
  }
}

function getSenderKind({ role, isPanelExpert }: User): Message['senderKind'] {
  if (role === 'farmer') return 'farmer';
  return isPanelExpert ? 'panel' : 'technician';
}

const toUnsentMessage = weakMapMemoize((entry: MessageEntry, user: User): FeedMessage => {
  const identity = { id: entry.id, clientId: entry.id, senderId: user.id };
  return {
    ...EMPTY_MESSAGE_CONTENT,
    ...identity,
    key: getMessageKey(identity),
    localStatus: entry.status,
    failureCode: entry.failureCode,
    plotId: entry.plotId,
    sequence: 0,
    revision: 0,
    senderName: user.name,
    senderKind: getSenderKind(user),
    // Another phone may have set a time zone that this phone's older system does not know.
    season: getSeason(
      new Date(entry.composedAt),
      isTimeZone(user.timeZone) ? user.timeZone : 'UTC',
    ),
    composedAt: entry.composedAt,
    createdAt: entry.composedAt,
    ...getUnsentContent(entry, user),
  };
});

/** Shows a plot's outbox entries as the messages that they will become. */
export function listUnsentMessages(
  entries: readonly OutboxEntry[] | undefined,
  user: User | null,
): FeedMessage[] {
  if (!entries || !user) return [];
  return entries.flatMap((entry) =>
    entry.type === 'createPlot' ? [] : toUnsentMessage(entry, user),
  );
}
