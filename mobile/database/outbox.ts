import type { FeedEvent, Message, PlotInput, PostRecommendationRequest } from '@plotside/contract';
import type { ClientErrorCode } from '@/services/api-errors';
import { defineDocumentTable } from './documents';
import type { ReplyTarget } from './drafts';

/** Each `media[].key` is the id of an attachment. */
export interface MessageContent
  extends ReplyTarget, Pick<Message, 'text' | 'media' | 'durationSec'> {
  kind: 'text' | 'photo' | 'voice';
}

export type RecommendationInput = Omit<PostRecommendationRequest, 'clientId'>;

export type OutboxOperation =
  | { type: 'createPlot'; input: PlotInput; isEdited: boolean }
  | { type: 'sendMessage'; content: MessageContent }
  | {
      type: 'postRecommendation';
      input: RecommendationInput;
      /** Stored before the first request, whose response may be lost. */
      wasAttempted?: boolean;
    }
  | { type: 'completeTreatment'; event: Extract<FeedEvent, { type: 'treatmentCompleted' }> }
  | {
      type: 'withdrawRecommendation';
      event: Extract<FeedEvent, { type: 'recommendationWithdrawn' }>;
    };

export type OutboxEntry<Type extends OutboxOperation['type'] = OutboxOperation['type']> = Extract<
  OutboxOperation,
  { type: Type }
> & {
  /** The request's `clientId`. */
  id: string;
  plotId: string;
  composedAt: string;
  /** `sending` is never stored, so an entry is `queued` again after an app kill. */
  status: 'queued' | 'sending' | 'failed';
  failureCode: ClientErrorCode | null;
  /** Identifies the plot to the user after it has left the cache. */
  removedPlot?: Pick<PlotInput, 'name' | 'crop'>;
};

export const outboxTable = defineDocumentTable<OutboxEntry>('outbox');
