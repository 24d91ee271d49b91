import type { PushNotification } from '../dependencies';
import { translateText } from '../i18n/translate';
import type { NotifiedKind, PendingMessages, Recipient } from './repository';

// A push passes through Google's or Apple's servers and shows on a locked screen, so it names the
// plot and the sender but never quotes a message, a diagnosis or a dose.
export type PushContent = Pick<PushNotification, 'event' | 'body'>;

const treatmentEvents: Partial<Record<NotifiedKind, PushContent['event']>> = {
  recommendation: 'newRecommendation',
  treatmentUpdate: 'treatmentCompleted',
};

function getSenderLabel({ role, language, advisorKind, farmerName }: Recipient): string {
  if (role === 'farmer') return translateText(language, `advisor_${advisorKind}`);
  return farmerName || translateText(language, 'unnamedFarmer');
}

/** Summarizes a burst; a treatment outranks chat messages. `null` if toggles exclude all of it. */
export function describeMessages(
  recipient: Recipient,
  pendingMessages: readonly PendingMessages[],
): PushContent | null {
  const { language, notifyMessages, notifyTreatments } = recipient;
  const sender = getSenderLabel(recipient);
  const enabled = pendingMessages.filter(({ kind }) =>
    treatmentEvents[kind] ? notifyTreatments : notifyMessages,
  );
  const { kind } = enabled.find(({ kind }) => treatmentEvents[kind]) ?? enabled[0] ?? {};
  if (!kind) return null;
  const event = treatmentEvents[kind] ?? 'newMessage';
  const messageCount = enabled.reduce((total, group) => total + group.messageCount, 0);
  const key =
    event === 'newMessage' && messageCount > 1 ? 'sentSeveral' : (`sent_${kind}` as const);
  return { event, body: translateText(language, key, { sender, messageCount }) };
}

export function describePlotClosed({ language, advisorKind }: Recipient): PushContent {
  return { event: 'plotClosed', body: translateText(language, `plotClosed_${advisorKind}`) };
}

export function describeWithdrawal(recipient: Recipient, isCorrection: boolean): PushContent {
  const sender = getSenderLabel(recipient);
  return {
    event: 'recommendationWithdrawn',
    body: translateText(recipient.language, isCorrection ? 'corrected' : 'withdrawn', { sender }),
  };
}
