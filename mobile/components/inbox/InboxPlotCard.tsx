import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCropName } from '@/components/plots/plot-text';
import { PlotCard } from '@/components/plots/PlotCard';
import { PlotStatusBadge } from '@/components/plots/PlotStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { useCurrentMinute } from '@/hooks/useClock';
import type { PlotSummary } from '@/store/plots';
import { hasUnseenCorrection } from './inbox-rows';

const WAIT_UNITS = ['days', 'hours'] as const;

function WaitingBadge({ since }: { since: string }) {
  const { t } = useTranslation('inbox');
  const now = moment(useCurrentMinute());
  const unit = WAIT_UNITS.find((candidate) => now.diff(since, candidate) > 0) ?? 'minutes';
  const count = Math.max(1, now.diff(since, unit));
  return <Badge tone="warning" label={t(`waiting.${unit}`, { count })} />;
}

interface InboxPlotCardProps {
  plot: PlotSummary;
  today: string;
}

export const InboxPlotCard = memo(function InboxPlotCard({ plot, today }: InboxPlotCardProps) {
  const { t } = useTranslation('inbox');
  return (
    <PlotCard
      plot={plot}
      today={today}
      details={getCropName(plot)}
      badges={
        <>
          {plot.awaitingReplySince ? (
            <WaitingBadge since={plot.awaitingReplySince} />
          ) : (
            <PlotStatusBadge plot={plot} />
          )}
          {hasUnseenCorrection(plot) && <Badge tone="error" label={t('correctionNotSeen')} />}
        </>
      }
    />
  );
});
