import type { AiCandidate, DoseUnit, FeedEvent, Message, MessageKind } from '@plotside/contract';
import type { ColumnType, Generated, Selectable } from 'kysely';

type NullableJson<Value> = ColumnType<Value | null, string | null, string | null>;

export interface PlotTables {
  plots: {
    id: Generated<string>;
    farmerId: string;
    /** A trigger keeps this equal to `assignments.advisorId`. */
    advisorId: string | null;
    name: string;
    crop: string;
    cropId: string | null;
    variety: string | null;
    areaHa: number | null;
    lat: number | null;
    lng: number | null;
    /** `null` while the plot is open. */
    closedAt: Date | null;
    archived: Generated<boolean>;
    /** Set when the farmer's account is deleted. */
    isReadOnly: Generated<boolean>;
    version: Generated<number>;
    revision: Generated<number>;
    lastSequence: Generated<number>;
    lastReportSequence: Generated<number>;
    correctionSequence: Generated<number>;
    awaitingReplySince: Date | null;
    /** When the latest `notify-unread` job runs. */
    notificationDueAt: Date | null;
    createdAt: Generated<Date>;
  };
  readCursors: {
    plotId: string;
    userId: string;
    sequence: number;
  };
  messages: {
    id: string;
    plotId: string;
    sequence: number;
    revision: number;
    senderId: string;
    senderKind: Message['senderKind'];
    /** The number of this sender's messages on the plot, up to and including this one. */
    senderOrdinal: number;
    clientId: string | null;
    kind: MessageKind;
    text: string | null;
    durationSec: number | null;
    waveform: NullableJson<number[]>;
    /** The sender's own crop check flag. It applies to photos without a stored result. */
    isSentAsNotCrop: Generated<boolean>;
    replyToMessageId: string | null;
    replyToTreatmentId: string | null;
    event: NullableJson<FeedEvent>;
    aiHint: string | null;
    aiCandidates: NullableJson<AiCandidate[]>;
    isRedacted: Generated<boolean>;
    season: string;
    composedAt: Date | null;
    createdAt: Date;
  };
  media: {
    key: Generated<string>;
    uploaderId: string;
    kind: 'photo' | 'voice';
    fileName: string;
    contentType: string;
    byteCount: number;
    thumbnailByteCount: number | null;
    width: number | null;
    height: number | null;
    placeholder: string | null;
    isCrop: boolean | null;
    confidence: number | null;
    /** The bytes of a Float32Array. */
    embedding: Buffer | null;
    messageId: string | null;
    position: number | null;
    createdAt: Generated<Date>;
  };
  recommendations: {
    id: Generated<string>;
    plotId: string;
    messageId: string;
    authorId: string;
    diagnosis: string;
    treatedAreaHa: number | null;
    replacedRecommendationId: string | null;
    isOriginalApplied: Generated<boolean>;
    withdrawnAt: Date | null;
    withdrawalReason: string | null;
    createdAt: Date;
  };
  treatmentItems: {
    id: Generated<string>;
    recommendationId: string;
    plotId: string;
    position: number;
    product: string;
    dose: number;
    unit: DoseUnit;
    timingStart: string | null;
    timingEnd: string | null;
    notes: string | null;
    /** In L/ha. */
    waterVolume: number | null;
    harvestIntervalDays: number | null;
    reentryIntervalHours: number | null;
    /** `null` while the item is planned. */
    completedAt: string | null;
    completedNote: string | null;
  };
}

export type PlotRow = Selectable<PlotTables['plots']>;
export type MessageRow = Selectable<PlotTables['messages']>;
export type MediaRow = Selectable<PlotTables['media']>;
export type RecommendationRow = Selectable<PlotTables['recommendations']>;
