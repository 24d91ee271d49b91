import type { Message } from '@plotside/contract';
import { getFixedT } from 'i18next';
import { countDaysBetween, toLocalDate } from '@/i18n/dates';
import englishConditions from '@/i18n/en/conditions.json';

/** An older photo no longer shows the crop's present state. */
const MAXIMUM_HINT_AGE_DAYS = 30;

const t = getFixedT(null, 'conditions');

function isTranslatedCondition(id: string): id is keyof typeof englishConditions {
  return Object.keys(englishConditions).includes(id);
}

/** The condition's translated name. An id that a cooperative added, "stem_rot", reads "Stem rot". */
export function formatCondition(id: string): string {
  if (isTranslatedCondition(id)) return t(id);
  const words = id.replace(/[\s_]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "78%". Rounding never turns a probability into 0% or 100%. */
export function formatConfidence(confidence: number): string {
  const percentage = Math.round(confidence * 100);
  if (percentage < 1) return '<1%';
  return percentage > 99 ? '>99%' : `${percentage}%`;
}

/** The hint of the latest report that has candidates, if it is recent and the model was sure. */
export function findLatestHint(
  messages: readonly Pick<Message, 'aiHint' | 'aiCandidates' | 'createdAt'>[],
  today: string,
): string | undefined {
  const report = messages.filter(({ aiCandidates }) => aiCandidates?.length).at(-1);
  return report && countDaysBetween(toLocalDate(report.createdAt), today) <= MAXIMUM_HINT_AGE_DAYS
    ? report.aiHint
    : undefined;
}
