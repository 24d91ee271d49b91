import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  formatArea,
  getAdvisorLabel,
  getCropName,
  getFarmerName,
  getPlotName,
  joinDetails,
} from '@/components/plots/plot-text';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/useStore';
import type { PlotSummary } from '@/store/plots';
import { selectUser } from '@/store/session';

export function FeedHeader({ plot }: { plot: PlotSummary }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const advisorKind = useAppSelector((state) => selectUser(state)?.advisor?.kind);
  const params = { plotId: plot.id };
  const subtitle = advisorKind
    ? joinDetails(getCropName(plot), getAdvisorLabel(advisorKind))
    : joinDetails(
        plot.syncStatus === 'synced' && getFarmerName(plot),
        getCropName(plot),
        formatArea(plot.areaHa),
      );
  return (
    <Header
      title={getPlotName(plot)}
      subtitle={subtitle}
      onTitlePress={() => navigation.navigate('PlotDetails', params)}
      action={
        <IconButton
          icon="history"
          label={t('history')}
          onPress={() => navigation.navigate('History', params)}
        />
      }
    />
  );
}
