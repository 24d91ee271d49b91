import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFarmerName } from '@/components/plots/plot-text';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { closePlot, reopenPlot, type PlotSummary } from '@/store/plots';

export function AdvisorActions({
  plot,
  onClosePlot,
}: {
  plot: PlotSummary;
  onClosePlot: () => void;
}) {
  const { t } = useTranslation('feed');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reopen = useAsyncAction(() => dispatch(reopenPlot(plot.id)).unwrap(), useToast());
  const isOpen = plot.status === 'open';
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        isCompact
        icon="clipboard-edit-outline"
        label={t('advisor.writeRecommendation')}
        onPress={() => navigation.navigate('WriteRecommendation', { plotId: plot.id })}
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        className="grow-[20] basis-44"
      />
      <Button
        isCompact
        variant="secondary"
        label={t(isOpen ? 'advisor.close' : 'advisor.reopen')}
        isPending={reopen.isPending}
        onPress={isOpen ? onClosePlot : reopen.run}
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        className="grow"
      />
    </View>
  );
}

export function ClosePlotDialog({ plot, onClose }: { plot: PlotSummary; onClose: () => void }) {
  const { t } = useTranslation('feed');
  const dispatch = useAppDispatch();
  // A refusal also dismisses the dialog, which uncovers the report that caused it.
  const { run, isPending } = useAsyncAction(
    () => dispatch(closePlot(plot.id)).unwrap().finally(onClose),
    useToast(),
  );
  return (
    <Dialog
      isOpen
      icon="lock-outline"
      title={t('advisor.closeTitle')}
      description={t('advisor.closeDescription', { name: getFarmerName(plot) })}
      onClose={onClose}
      action={{ label: t('advisor.confirmClose'), isPending, onPress: run }}
    />
  );
}
