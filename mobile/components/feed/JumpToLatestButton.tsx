import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '@/components/plots/plot-text';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { shadows } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => unknown;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const { t } = useTranslation('feed');
  const unreadLabel = t('divider.unread', { count: unreadCount });
  return (
    <Touchable
      aria-label={joinDetails(t('jumpToLatest'), unreadCount > 0 && unreadLabel)}
      onPress={() => void onPress()}
      className="absolute bottom-3 right-3 items-center"
    >
      {unreadCount > 0 && (
        <View className="z-10 -mb-2.5">
          <CountBadge count={unreadCount} label={unreadLabel} />
        </View>
      )}
      <View
        className="size-touch items-center justify-center rounded-full bg-white"
        style={shadows.raised}
      >
        <Icon name="chevron-double-down" size={24} color="secondary" />
      </View>
    </Touchable>
  );
}
