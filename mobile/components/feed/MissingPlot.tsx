import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch } from '@/hooks/useStore';
import { refreshPlots } from '@/store/plots';
import { FeedSkeleton } from './FeedPlaceholders';

/** A notification can name a plot that is not cached yet, so it is gone only if the server's list lacks it. */
export function MissingPlot() {
  const { t } = useTranslation('feed');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [isGone, setIsGone] = useState(false);
  const { run, errorMessage } = useAsyncAction(async () => {
    await dispatch(refreshPlots()).unwrap();
    setIsGone(true);
  });
  const checkPlotList = useEffectEvent(run);
  useEffect(() => void checkPlotList(), []);

  function renderContent() {
    if (errorMessage) return <ErrorState message={errorMessage} onRetry={run} />;
    if (!isGone) return <FeedSkeleton />;
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('gone.title')}
        description={t('gone.description')}
        action={{ label: t('gone.action'), onPress: goBack }}
      />
    );
  }

  return (
    <>
      <Header title="" />
      <View className="flex-1 bg-feed">{renderContent()}</View>
    </>
  );
}
