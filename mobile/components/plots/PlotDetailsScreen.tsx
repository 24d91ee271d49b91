import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { MissingPlot } from '@/components/feed/MissingPlot';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlot, type PlotSummary } from '@/store/plots';
import { selectIsAdvisor } from '@/store/session';
import { formatCoordinates } from './coordinates';
import { CropIcon } from './CropIcon';
import { ContactFarmerButton, FarmerContactCard } from './FarmerContactCard';
import { PinPreview } from './PinPreview';
import { getPin } from './plot-form';
import { formatArea, getCropName, getPlotName } from './plot-text';
import { PlotActions } from './PlotActions';
import { PlotStatusBadge } from './PlotStatusBadge';

function PlotDetails({ plot }: { plot: PlotSummary }) {
  const { t } = useTranslation('plots');
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const pin = getPin(plot);
  const rows = [
    { icon: 'sprout-outline', label: t('details.crop'), value: getCropName(plot) },
    { icon: 'seed-outline', label: t('details.variety'), value: plot.variety },
    { icon: 'texture-box', label: t('details.area'), value: formatArea(plot.areaHa) },
    {
      icon: 'map-marker-outline',
      label: t('details.location'),
      value: pin && formatCoordinates(pin),
    },
  ] as const;
  const contactButton = plot.farmer && <ContactFarmerButton farmer={plot.farmer} />;

  return (
    <>
      <Header title={t('details.title')} />
      <OfflineBanner />
      <ScrollContent footer={isAdvisor ? contactButton : <PlotActions plot={plot} />}>
        {isAdvisor && <FarmerContactCard plot={plot} />}
        <Card>
          <View className="flex-row items-center gap-3">
            <CropIcon cropId={plot.cropId} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
              <Text size="title" weight="semibold" className="max-w-full">
                {getPlotName(plot)}
              </Text>
              <PlotStatusBadge plot={plot} />
            </View>
          </View>
          {rows.map((row) => (
            <DetailRow key={row.icon} {...row} value={row.value || t('details.notGiven')} />
          ))}
          <PinPreview pin={pin} className="mt-3" />
        </Card>
      </ScrollContent>
    </>
  );
}

export function PlotDetailsScreen({ route }: ScreenProps<'PlotDetails'>) {
  const plot = useAppSelector((state) => selectPlot(state, route.params.plotId));
  const isAvailable = plot && plot.syncStatus !== 'removed';
  return <Screen>{isAvailable ? <PlotDetails plot={plot} /> : <MissingPlot />}</Screen>;
}
