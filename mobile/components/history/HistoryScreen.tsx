import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { MissingPlot } from '@/components/feed/MissingPlot';
import { getPlotName } from '@/components/plots/plot-text';
import { Banner } from '@/components/ui/Banner';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionField } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { usePlotHistory } from '@/hooks/usePlotHistory';
import { useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import type { FeedMessage } from '@/store/feed';
import { selectPlot } from '@/store/plots';
import type { Treatment } from '@/store/recommendations';
import { MessageHistoryCard, TreatmentHistoryCard } from './HistoryCards';
import { HistoryTabs } from './HistoryTabs';

function HistoryList({
  navigation,
  route: { params },
  onRetry,
}: ScreenProps<'History'> & { onRetry: () => void }) {
  const { t } = useTranslation('history');
  const [tab, setTab] = useState(params.tab ?? 'reports');
  const [season, setSeason] = useState(params.season ?? null);
  const history = usePlotHistory(params.plotId, season);

  function openMessage({ id, plotId }: FeedMessage) {
    // Going back from the feed then restores the filters.
    navigation.setParams({ tab, season });
    navigation.navigate('Feed', { plotId, messageId: id });
  }

  function renderPlaceholder() {
    if (history.isLoading) return <ListSkeleton />;
    if (history.error)
      return <ErrorState message={translateError(history.error)} onRetry={onRetry} />;
    const description = season ? t('emptySeason', { season }) : t(`emptyDescription.${tab}`);
    return <EmptyState icon="history" title={t(`empty.${tab}`)} description={description} />;
  }

  return (
    <>
      {!history.isComplete && (
        <Banner tone="neutral" icon="cloud-download-outline" text={t('incomplete')} />
      )}
      <FlashList<FeedMessage | Treatment>
        data={history.isLoading || history.error ? [] : history[tab]}
        keyExtractor={(row) => ('item' in row ? row.item.id : row.key)}
        getItemType={() => tab}
        renderItem={({ item: row }) =>
          'item' in row ? (
            <TreatmentHistoryCard treatment={row} onPress={() => openMessage(row.message)} />
          ) : (
            <MessageHistoryCard message={row} onPress={() => openMessage(row)} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={tab === 'reports' ? history.loadMoreReports : undefined}
        ListHeaderComponent={
          <>
            <HistoryTabs value={tab} onChange={setTab} />
            <View className="p-4">
              <OptionField<string | null>
                label={t('season')}
                options={[null, ...history.seasons].map((value) => ({
                  value,
                  label: value ?? t('allSeasons'),
                }))}
                value={season}
                onChange={setSeason}
              />
            </View>
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </>
  );
}

export function HistoryScreen(props: ScreenProps<'History'>) {
  const { t } = useTranslation('history');
  const plot = useAppSelector((state) => selectPlot(state, props.route.params.plotId));
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen>
      {plot ? (
        <>
          <Header title={t('title')} subtitle={getPlotName(plot)} />
          <OfflineBanner />
          <HistoryList key={retryCount} {...props} onRetry={() => setRetryCount(retryCount + 1)} />
        </>
      ) : (
        <MissingPlot />
      )}
    </Screen>
  );
}
