import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { formatActivityTime } from '@/i18n/dates';
import type { PlotSummary } from '@/store/plots';
import { CropIcon } from './CropIcon';
import { getPlotName } from './plot-text';
import { PlotPreview } from './PlotPreview';

interface PlotCardProps {
  plot: PlotSummary;
  today: string;
  details: string;
  badges: ReactNode;
}

/** A row of the plots list and of the inbox. It opens the plot's feed. */
export function PlotCard({ plot, today, details, badges }: PlotCardProps) {
  const { t } = useTranslation('plots');
  const navigation = useNavigation();
  // Beside the time, a name in large text would break inside its words.
  const hasLargeText = useWindowDimensions().fontScale > FIXED_TEXT_MAXIMUM_SCALE;
  const count = plot.unreadCount;
  return (
    <Card
      className="mx-4 mb-3 flex-row items-center gap-3"
      onPress={() => navigation.navigate('Feed', { plotId: plot.id })}
    >
      <CropIcon cropId={plot.cropId} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <Text weight="semibold" className={hasLargeText ? 'w-full' : 'grow basis-1/2'}>
            {getPlotName(plot)}
          </Text>
          <Text
            size="caption"
            weight={count > 0 ? 'semibold' : 'regular'}
            color={count > 0 ? 'link' : 'secondary'}
            className="pt-1"
          >
            {formatActivityTime(plot.lastActivityAt, today)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {!!details && (
            <Text size="label" color="secondary" className="max-w-full">
              {details}
            </Text>
          )}
          {badges}
        </View>
        <View className="flex-row items-center gap-1">
          <PlotPreview plot={plot} />
          {count > 0 && <CountBadge count={count} label={t('card.unread', { count })} />}
        </View>
      </View>
    </Card>
  );
}
