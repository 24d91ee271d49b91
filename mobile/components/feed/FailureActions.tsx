import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import type { FeedMessage } from '@/store/feed';
import { retryMessage } from '@/store/outbox';
import { useMessageActions } from './MessageActions';

/** Why a message failed, with Retry and Delete. */
export function FailureActions({ message: { id, failureCode } }: { message: FeedMessage }) {
  const { t } = useTranslation(['feed', 'common']);
  const dispatch = useAppDispatch();
  const { confirmDeletion } = useMessageActions();
  const retry = useAsyncAction(() => dispatch(retryMessage(id)).unwrap(), useToast());
  return (
    <View className="gap-1.5 py-1 pl-10">
      <Text size="label" color="error" className="text-right">
        {t('failureReason', { reason: translateError({ code: failureCode ?? 'unexpected' }) })}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          isCompact
          variant="secondary"
          icon="trash-can-outline"
          label={t('common:delete')}
          onPress={() => confirmDeletion(id)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          onPress={retry.run}
        />
      </View>
    </View>
  );
}
