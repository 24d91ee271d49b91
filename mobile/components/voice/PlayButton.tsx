import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { PlaybackStatus } from './useNotePlayback';

interface PlayButtonProps {
  status: PlaybackStatus;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PlayButton({ status, ...handlers }: PlayButtonProps) {
  const { t } = useTranslation('voice');
  const action = status === 'paused' ? 'play' : 'pause';
  return (
    <Touchable
      aria-label={t(action)}
      aria-busy={status === 'loading'}
      className="size-touch items-center justify-center"
      {...handlers}
    >
      <Gradient className="size-10 items-center justify-center rounded-full">
        {status === 'loading' ? (
          <ActivityIndicator color={colors.white} />
        ) : (
          <Icon name={action} size={24} color="white" />
        )}
      </Gradient>
    </Touchable>
  );
}
