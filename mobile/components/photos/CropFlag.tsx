import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectDraft } from '@/store/drafts';
import { selectFeed, type FeedMessage } from '@/store/feed';
import type { RootState } from '@/store/root-reducer';
import { selectUser } from '@/store/session';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { usePhotoPicker } from './usePhotoPicker';

/** A retake is asked of the sender, unless they chose Send anyway or have sent newer photos. */
function selectIsRetakeDue(state: RootState, { plotId, senderId, key }: FeedMessage): boolean {
  const feed = selectFeed(state, plotId);
  if (selectUser(state)?.id !== senderId || !feed || feed.hasNewer) return false;
  const reports = feed.messages.filter(
    (message) => message.kind === 'photo' && message.senderId === senderId,
  );
  return reports.at(-1)?.key === key && !selectDraft(state, plotId).isRetakeDeclined;
}

function RetakeButton({ plotId }: { plotId: string }) {
  const { t } = useTranslation('photos');
  const picker = usePhotoPicker(plotId);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="camera-outline"
        label={t('retake')}
        onPress={() => picker.pickPhotos('camera')}
      />
      <PhotoSourceSheet picker={picker} />
    </>
  );
}

/** The note under photos that show no crop: a flag, or for their sender the retake prompt. */
export function CropFlag({ message }: { message: FeedMessage }) {
  const { t } = useTranslation('photos');
  const isRetakeDue = useAppSelector((state) => selectIsRetakeDue(state, message));
  return (
    <View className="gap-2 rounded-xl bg-warning-surface p-2">
      <View className="flex-row items-center gap-2">
        <Icon
          name={isRetakeDue ? 'camera-retake-outline' : 'alert-outline'}
          size={18}
          color="warning"
        />
        <Text size="label" weight="semibold" color="warning" className="flex-1">
          {t(isRetakeDue ? 'notCrop.title' : 'status.notCrop')}
        </Text>
      </View>
      {isRetakeDue && <RetakeButton plotId={message.plotId} />}
    </View>
  );
}
