import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlots } from '@/store/plots';
import { FarmerPlotCard } from './FarmerPlotCard';
import { RestorePlotButton } from './RestorePlotButton';

export function ArchivedPlotsScreen() {
  const { t } = useTranslation('plots');
  const today = useToday();
  const plots = useAppSelector(selectPlots).filter(({ archived }) => archived);
  return (
    <Screen>
      <Header title={t('archive.title')} />
      <OfflineBanner />
      {plots.length > 0 ? (
        <FlashList
          data={plots}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingTop: 8 }}
          renderItem={({ item }) => (
            <>
              <FarmerPlotCard plot={item} today={today} />
              <RestorePlotButton
                key={item.id}
                isCompact
                plot={item}
                className="mx-4 -mt-1 mb-5 self-end"
              />
            </>
          )}
        />
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('archive.empty')}
          description={t('archive.emptyDescription')}
        />
      )}
    </Screen>
  );
}
