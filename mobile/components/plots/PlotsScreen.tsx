import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { PendingInviteBanner } from '@/components/invites/PendingInviteBanner';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlots } from '@/store/plots';
import { selectUser } from '@/store/session';
import { FarmerPlotCard } from './FarmerPlotCard';
import { getAdvisorTitle, joinDetails } from './plot-text';
import { PlotListPlaceholder } from './PlotListPlaceholder';
import { usePlotRefresh } from './usePlotRefresh';

export function PlotsScreen({ navigation }: ScreenProps<'Plots'>) {
  const { t } = useTranslation('plots');
  const today = useToday();
  const refreshProps = usePlotRefresh();
  const advisor = useAppSelector(selectUser)?.advisor;
  const allPlots = useAppSelector(selectPlots);
  const plots = allPlots.filter(({ archived }) => !archived);
  const archivedCount = allPlots.length - plots.length;

  const archiveLink = archivedCount > 0 && (
    <Button
      isCompact
      variant="link"
      label={t('list.archived', { archivedCount })}
      onPress={() => navigation.navigate('ArchivedPlots')}
    />
  );
  return (
    <Screen isTab>
      <TabHeader
        title={t('list.title')}
        subtitle={advisor ? joinDetails(getAdvisorTitle(advisor.kind), advisor.name) : undefined}
        action={!!advisor?.name && <Avatar name={advisor.name} />}
      />
      <OfflineBanner />
      <PendingInviteBanner />
      {advisor?.isAvailable === false && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          title={t(`list.noAdvisor.${advisor.kind}`)}
          text={t('list.noAdvisor.advice')}
        />
      )}
      {plots.length > 0 ? (
        <FlashList
          {...refreshProps}
          data={plots}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <FarmerPlotCard plot={item} today={today} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingTop: 8 }}
          ListFooterComponent={archiveLink || null}
        />
      ) : (
        <>
          <PlotListPlaceholder
            icon="sprout"
            title={t(archivedCount > 0 ? 'list.allArchived' : 'list.empty')}
            description={t(`list.emptyDescription.${advisor?.kind ?? 'panel'}`)}
          />
          {archiveLink}
        </>
      )}
      <Button
        icon="plus"
        label={t('list.add')}
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        className="mx-4 mb-4 mt-2"
        onPress={() => navigation.navigate('PlotForm')}
      />
    </Screen>
  );
}
