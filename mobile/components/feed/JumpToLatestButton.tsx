import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '@/components/plots/plot-text';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => unknown;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const { t } = useTranslation('feed');
  return (
    <Touchable
      aria-label={joinDetails(
        t('jumpToLatest'),
        unreadCount > 0 && t('divider.unread', { count: unreadCount }),
      )}
      onPress={() => void onPress()}
      className="absolute bottom-3 right-3 items-center"
    >
      {unreadCount > 0 && (
        <View className="z-10 -mb-2.5 min-w-6 items-center rounded-full bg-brand-end px-1.5 py-1">
          <Text size="caption" weight="bold" color="white">
            {unreadCount}
          </Text>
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
