import type { Message } from '@plotside/contract';
import { t } from 'i18next';
import { joinDetails } from '@/components/plots/plot-text';
import { listItemInstructions } from '@/components/recommendations/item-instructions';
import { formatTreatmentSummary } from '@/components/treatments/treatment-text';
import { formatCalendarDate, formatTime, toLocalDate } from '@/i18n/dates';

const LATE_DELIVERY_MS = 10 * 60_000;

/** "09:41", or "Written 07:30 · sent 09:41" for a message that waited over 10 minutes. */
export function formatMessageTime({
  createdAt,
  composedAt,
}: Pick<Message, 'createdAt' | 'composedAt'>): string {
  const deliveryTime = formatTime(createdAt);
  if (!composedAt || Date.parse(createdAt) - Date.parse(composedAt) <= LATE_DELIVERY_MS)
    return deliveryTime;
  const composedDate = toLocalDate(composedAt);
  const deliveryDate = toLocalDate(createdAt);
  const datePrefix =
    composedDate === deliveryDate ? '' : `${formatCalendarDate(composedDate, deliveryDate)}, `;
  return t('lateDelivery', {
    ns: 'feed',
    composedTime: datePrefix + formatTime(composedAt),
    deliveryTime,
  });
}

/** What "Copy text" copies; `null` when the message has no text. A withdrawn plan is not copied. */
export function getCopyableText(
  { text, recommendation, event }: Message,
  today: string,
): string | null {
  if (event?.type === 'treatmentCompleted') return event.completedNote;
  if (event?.type === 'recommendationWithdrawn') return event.reason;
  if (!recommendation) return text;
  if (recommendation.withdrawnAt) return null;
  const itemLines = recommendation.items.map((item) =>
    joinDetails(
      item.product,
      formatTreatmentSummary(item, today),
      ...listItemInstructions(item).map((instruction) => instruction.text),
    ),
  );
  return [recommendation.diagnosis, ...itemLines].join('\n');
}

/** Splits `text` so that the odd indexes hold its http(s) URLs, without trailing punctuation. */
export function splitAtLinks(text: string): string[] {
  return text.split(/(https?:\/\/\S*[^\s.,;:!?)"'>])/);
}
