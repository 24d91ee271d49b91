import { getFixedT } from 'i18next';
import { Notice } from '@/components/ui/Notice';
import { translateError } from '@/i18n/errors';
import type { FeedMessage } from '@/store/feed';

const t = getFixedT(null, 'treatments');

function getOperation({ kind }: FeedMessage) {
  if (kind === 'treatmentUpdate') return 'completion';
  return kind === 'recommendation' ? 'correction' : 'withdrawal';
}

/** Describes a completion, withdrawal or correction that is queued or has failed. */
export function getUnsentHeading(message: FeedMessage) {
  const key = `unsent.${getOperation(message)}` as const;
  return message.localStatus === 'failed'
    ? ({ tone: 'error', icon: 'alert-circle-outline', title: t(`${key}Failed`) } as const)
    : ({ tone: 'neutral', icon: 'clock-outline', title: t(key) } as const);
}

/** Says that the other side does not have `message` yet. */
export function UnsentNotice({ message }: { message: FeedMessage }) {
  const { failureCode } = message;
  const completionText = failureCode ? translateError({ code: failureCode }) : t('unsent.saved');
  return (
    <Notice
      {...getUnsentHeading(message)}
      description={
        getOperation(message) === 'completion' ? completionText : t('unsent.stillVisible')
      }
    />
  );
}
