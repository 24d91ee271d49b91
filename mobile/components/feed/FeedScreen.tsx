import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import type { ScreenProps } from '@/app/routes';
import { Composer } from '@/components/composer/Composer';
import { TreatmentStrip } from '@/components/treatments/TreatmentStrip';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsForeground } from '@/store/connection';
import { selectPlot, type PlotSummary } from '@/store/plots';
import { selectIsAdvisor } from '@/store/session';
import { AdvisorActions, ClosePlotDialog } from './AdvisorActions';
import { Conversation } from './Conversation';
import { FeedBanners } from './FeedBanners';
import { FeedHeader } from './FeedHeader';
import { FeedSkeleton } from './FeedPlaceholders';
import { MissingPlot } from './MissingPlot';
import { useFeed } from './useFeed';

/** With large text, several banners would otherwise push the messages and the composer off the screen. */
const BANNERS_STYLE = { flexGrow: 0, maxHeight: '32%' } as const;

function PlotFeed({ plot, messageId }: { plot: PlotSummary; messageId?: string }) {
  const { feed, errorMessage, retry } = useFeed(plot.id, messageId);
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  // Above the keyboard of a small phone, there is room only for messages and the composer.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  // A report that arrives behind the dialog stays unread, so the server refuses to close past it.
  const isActive = isFocused && isForeground && !isConfirmingClose;
  const isWritable =
    plot.farmer !== null && (plot.syncStatus === 'synced' || plot.syncStatus === 'queued');

  return (
    // It compares its frame within its parent to the window, so that parent must be `Screen`.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <FeedHeader plot={plot} />
      <ScrollView
        style={BANNERS_STYLE}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        {!isKeyboardVisible && <TreatmentStrip plotId={plot.id} />}
        <FeedBanners plot={plot} isWritable={isWritable} />
      </ScrollView>
      <View className="flex-1 bg-feed">
        {feed && (
          <Conversation plot={plot} feed={feed} isActive={isActive} isWritable={isWritable} />
        )}
        {!feed &&
          (errorMessage ? <ErrorState message={errorMessage} onRetry={retry} /> : <FeedSkeleton />)}
      </View>
      {isWritable && (
        <View className="gap-2 bg-white px-3 py-2">
          {isAdvisor && !isKeyboardVisible && (
            <AdvisorActions plot={plot} onClosePlot={() => setIsConfirmingClose(true)} />
          )}
          <Composer plotId={plot.id} />
        </View>
      )}
      {isConfirmingClose && (
        <ClosePlotDialog plot={plot} onClose={() => setIsConfirmingClose(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

export function FeedScreen({ route }: ScreenProps<'Feed'>) {
  const { plotId, messageId } = route.params;
  const plot = useAppSelector((state) => selectPlot(state, plotId));
  return <Screen>{plot ? <PlotFeed plot={plot} messageId={messageId} /> : <MissingPlot />}</Screen>;
}
