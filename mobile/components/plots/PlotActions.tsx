import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLeaveScreens } from '@/hooks/useLeaveScreens';
import { useAppDispatch } from '@/hooks/useStore';
import { deletePlot, updatePlot, type PlotSummary } from '@/store/plots';
import { RestorePlotButton } from './RestorePlotButton';

const removalIcons = {
  archive: 'archive-arrow-down-outline',
  delete: 'trash-can-outline',
} as const;

/** The farmer's buttons. A plot with messages is archived; one without is deleted. */
export function PlotActions({ plot }: { plot: PlotSummary }) {
  const { t } = useTranslation('plots');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const leaveScreens = useLeaveScreens();
  const [isConfirming, setIsConfirming] = useState(false);
  const plotId = plot.id;
  const removal = plot.lastMessage ? 'archive' : 'delete';

  async function removePlot() {
    if (removal === 'delete') await dispatch(deletePlot(plotId)).unwrap();
    else await dispatch(updatePlot({ plotId, changes: { archived: true } })).unwrap();
    leaveScreens('PlotDetails', 'Feed', 'History', 'Treatment');
  }

  return (
    <>
      <Button
        icon="pencil-outline"
        label={t('form.editTitle')}
        onPress={() => navigation.navigate('PlotForm', { plotId })}
      />
      {plot.archived ? (
        <RestorePlotButton plot={plot} />
      ) : (
        <Button
          variant="secondary"
          icon={removalIcons[removal]}
          label={t(`${removal}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon={removalIcons[removal]}
          title={t(`${removal}.question`, { name: plot.name })}
          description={t(`${removal}.description`)}
          confirmLabel={t(`${removal}.action`)}
          isDestructive={removal === 'delete'}
          onConfirm={removePlot}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
