import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/components/plots/plot-text';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectTreatments, type Treatment } from '@/store/recommendations';
import { selectIsOriginalApplied } from './treatment-selectors';
import { getTimingStatus, listOpenTreatments, listRecentWithdrawals } from './treatment-status';
import { formatProductList, formatTimingWindow } from './treatment-text';
import { useSafetyWarnings } from './useSafetyWarnings';

/** The banners above a feed: running intervals, recent withdrawals and the next open treatment. */
export function TreatmentStrip({ plotId }: { plotId: string }) {
  const { t } = useTranslation('treatments');
  const navigation = useNavigation();
  const today = useToday();
  const treatments = useAppSelector((state) => selectTreatments(state, plotId));
  const safetyWarnings = useSafetyWarnings(plotId);
  const [nextTreatment, ...laterTreatments] = listOpenTreatments(treatments, today);
  const isOriginalApplied = useAppSelector(
    (state) => !!nextTreatment && selectIsOriginalApplied(state, nextTreatment.recommendation),
  );
  const withdrawals = listRecentWithdrawals(treatments, today);
  const latestWithdrawal = withdrawals.at(-1);

  function openTreatment({ item }: Treatment) {
    navigation.navigate('Treatment', { plotId, treatmentId: item.id });
  }

  function describeTreatment({ item, recommendation }: Treatment): string {
    const window = formatTimingWindow(item, today);
    const timing =
      item.timingStart || item.timingEnd
        ? t(`strip.${getTimingStatus(item, today)}`, { window })
        : window;
    return joinDetails(
      recommendation.replacedRecommendationId && t('strip.corrected'),
      isOriginalApplied ? t('strip.askFirst') : timing,
      laterTreatments.length > 0 && t('strip.more', { number: laterTreatments.length }),
    );
  }

  return (
    <>
      {safetyWarnings.map((warning) => (
        <Banner key={warning.icon} tone="brand" {...warning} />
      ))}
      {latestWithdrawal && (
        <Banner
          tone="error"
          icon="cancel"
          title={formatProductList(withdrawals.map(({ item }) => item.product))}
          text={`· ${t('strip.withdrawn')}`}
          onPress={() => openTreatment(latestWithdrawal)}
        />
      )}
      {nextTreatment && (
        <Banner
          tone="warning"
          icon={
            getTimingStatus(nextTreatment.item, today) === 'overdue'
              ? 'calendar-alert'
              : 'calendar-clock'
          }
          title={nextTreatment.item.product}
          text={`· ${describeTreatment(nextTreatment)}`}
          onPress={() => openTreatment(nextTreatment)}
        />
      )}
    </>
  );
}
