import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useAppSelector } from '@/hooks/useStore';
import type { PlotSummary } from '@/store/plots';
import { selectUser } from '@/store/session';
import { PlotRecoveryBanner } from './PlotRecoveryBanner';

/** Only the most important state is shown, to leave room for the messages. */
function StatusBanner({ plot }: { plot: PlotSummary }) {
  const { t } = useTranslation('feed');
  const advisor = useAppSelector((state) => selectUser(state)?.advisor);
  if (plot.syncStatus === 'refused' || plot.syncStatus === 'removed')
    return <PlotRecoveryBanner plot={plot} title={t(`recovery.${plot.syncStatus}`)} />;
  if (!plot.farmer)
    return <Banner tone="neutral" icon="account-off-outline" text={t('banner.readOnly')} />;
  if (plot.status === 'closed')
    return (
      <Banner
        tone="neutral"
        icon="lock-outline"
        title={advisor ? `${t(`plotClosed.${advisor.kind}`)}.` : t('banner.closed')}
        text={t(advisor ? 'banner.writeToReopen' : 'banner.reportReopens')}
      />
    );
  if (!advisor || advisor.isAvailable) return null;
  return (
    <Banner
      tone="warning"
      icon="account-clock-outline"
      text={t(`banner.noAdvisor.${advisor.kind}`)}
    />
  );
}

export function FeedBanners({ plot, isWritable }: { plot: PlotSummary; isWritable: boolean }) {
  return (
    <>
      <OfflineBanner isQueueing={isWritable} />
      <StatusBanner plot={plot} />
    </>
  );
}
