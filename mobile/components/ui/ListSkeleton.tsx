import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

const CARD_COUNT = 4;

/** Stands in for a list of cards during its first load. */
export function ListSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 gap-3 overflow-hidden p-4"
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="size-control rounded-card bg-field" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-1/2 rounded-full bg-field" />
            <View className="h-3 w-1/3 rounded-full bg-field" />
            <View className="h-3 w-4/5 rounded-full bg-field" />
          </View>
        </Card>
      ))}
    </View>
  );
}
