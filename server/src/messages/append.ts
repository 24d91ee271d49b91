import {
  ApiError,
  rateLimits,
  type CropCheck,
  type FeedEvent,
  type MessageKind,
} from '@plotside/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../database/connection';
import type { MessageRow } from '../database/tables/plots';
import type { Audience } from '../realtime/realtime';

export interface AppendRequest {
  plotId: string;
  senderId: string;
  kind: MessageKind;
  clientId?: string;
  text?: string | null;
  mediaKeys?: string[];
  durationSec?: number | null;
  waveform?: number[] | null;
  cropCheck?: CropCheck | null;
  replyToMessageId?: string | null;
  replyToTreatmentId?: string | null;
  event?: FeedEvent;
  /** Marks a recommendation that replaces another; the withdrawal's push announces it. */
  isCorrection?: boolean;
  composedAt?: string | null;
}

export interface AppendedMessage
  extends
    Audience,
    Pick<MessageRow, 'id' | 'sequence' | 'revision' | 'season' | 'createdAt' | 'senderKind'> {
  outcome: 'appended';
  senderName: string;
  isPlotChanged: boolean;
  isStatusChanged: boolean;
}

export type AppendResult = AppendedMessage | (Audience & { outcome: 'duplicate'; id: string });

const { maximum, windowSec } = rateLimits.messagesPerUser;

const REFUSAL_MESSAGES = {
  unauthorized: 'The account is deleted',
  notFound: 'plotId is not visible to the caller, or the quoted id is not on that plot',
  clientIdConflict: 'clientId was already used for another request',
  plotReadOnly: "The plot is read-only, because its farmer's account is deleted",
  mediaNotFound: 'mediaKeys names an upload that does not exist',
  unsupportedMediaType: 'mediaKeys names an upload that does not match kind',
  mediaAlreadyAttached: 'mediaKeys names an upload that belongs to another message',
  rateLimited: `messagesPerUser is limited to ${maximum} per ${windowSec} s`,
};

/** A row of the database type `append_result`. */
export type AppendRow =
  AppendResult | { outcome: keyof typeof REFUSAL_MESSAGES; retryAfterSeconds: number | null };

/** Returns the JSON form of the database type `append_request`. */
function encodeRequest(request: AppendRequest) {
  return {
    plot_id: request.plotId,
    sender_id: request.senderId,
    client_id: request.clientId,
    kind: request.kind,
    text: request.text,
    media_keys: request.mediaKeys,
    duration_sec: request.durationSec,
    waveform: request.waveform,
    is_sent_as_not_crop: request.cropCheck === 'notCrop',
    reply_to_message_id: request.replyToMessageId,
    reply_to_treatment_id: request.replyToTreatmentId,
    event: request.event,
    is_correction: request.isCorrection,
    composed_at: request.composedAt && new Date(request.composedAt),
  };
}

export function createClientIdConflictError(): ApiError {
  return new ApiError('clientIdConflict', REFUSAL_MESSAGES.clientIdConflict);
}

/** Throws the `ApiError` of a refusal. */
export function unwrapAppendRow(row: AppendRow): AppendResult {
  if (row.outcome === 'appended' || row.outcome === 'duplicate') return row;
  throw new ApiError(
    row.outcome,
    REFUSAL_MESSAGES[row.outcome],
    row.retryAfterSeconds ?? undefined,
  );
}

/** Appends a message of any kind in one round trip; see the database function `append_message`. */
export async function appendMessage(
  database: Database,
  request: AppendRequest,
): Promise<AppendResult> {
  const call = sql<AppendRow>`append_message(
    json_populate_record(null::append_request, ${JSON.stringify(encodeRequest(request))}),
    ${maximum}, ${windowSec})`;
  try {
    const row = await database.selectFrom(call.as('result')).selectAll().executeTakeFirstOrThrow();
    return unwrapAppendRow(row as AppendRow);
  } catch (error) {
    // One clientId on two plots at once: the requests share no plot lock.
    const isConflict =
      error instanceof pg.DatabaseError && error.constraint === 'messages_client_id_key';
    throw isConflict ? createClientIdConflictError() : error;
  }
}

/** Returns one row per request, in order. Rejects, storing nothing, if it has to wait for a lock. */
export async function appendMessageBatch(
  database: Database,
  requests: AppendRequest[],
): Promise<AppendRow[]> {
  const { rows } = await sql<AppendRow>`select * from append_message_batch(
    ${JSON.stringify(requests.map(encodeRequest))}, ${maximum}, ${windowSec})`.execute(database);
  return rows;
}
