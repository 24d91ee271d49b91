import { combineCropChecks, getPhotoCropCheck, type Media, type Message } from '@plotside/contract';
import type { Side } from '../plots/visibility';
import type { MessageRecord } from './repository';

function serializeMedia(message: MessageRecord): Media[] {
  // An advisor's photo, of a product label for example, need not show a crop.
  const hasCropCheck = message.kind === 'photo' && message.senderKind === 'farmer';
  const provisionalCheck = message.isSentAsNotCrop ? 'notCrop' : 'unchecked';
  return (message.media ?? []).map(({ isCrop, confidence, ...media }) => {
    const cropCheck =
      isCrop === null || confidence === null
        ? provisionalCheck
        : getPhotoCropCheck({ isCrop, confidence });
    return { ...media, waveform: message.waveform, cropCheck: hasCropCheck ? cropCheck : null };
  });
}

/** The only conversion of a stored message to its wire form. Farmers never get the AI fields. */
export function serializeMessage(record: MessageRecord, viewerSide: Side): Message {
  const media = serializeMedia(record);
  const cropChecks = media.flatMap(({ cropCheck }) => cropCheck ?? []);
  const message: Message = {
    id: record.id,
    clientId: record.clientId,
    plotId: record.plotId,
    sequence: record.sequence,
    revision: record.revision,
    senderId: record.senderId,
    senderName: record.senderName,
    senderKind: record.senderKind,
    kind: record.kind,
    text: record.text,
    mediaKeys: media.map(({ key }) => key),
    media,
    durationSec: record.durationSec,
    cropCheck: cropChecks.length > 0 ? combineCropChecks(cropChecks) : null,
    replyToMessageId: record.replyToMessageId,
    replyToTreatmentId: record.replyToTreatmentId,
    recommendation: record.recommendation,
    event: record.event,
    isRedacted: record.isRedacted,
    season: record.season,
    composedAt: record.composedAt?.toISOString() ?? null,
    createdAt: record.createdAt.toISOString(),
  };
  if (viewerSide === 'advisor') {
    if (record.aiHint) message.aiHint = record.aiHint;
    if (record.aiCandidates) message.aiCandidates = record.aiCandidates;
  }
  return message;
}
