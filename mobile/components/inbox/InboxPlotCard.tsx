import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCropName } from '@/components/plots/plot-text';
import { PlotCard } from '@/components/plots/PlotCard';
import { PlotStatusBadge } from '@/components/plots/PlotStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { useCurrentMinute } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectDraft } from '@/store/drafts';
import type { PlotSummary } from '@/store/plots';
import { hasUnseenCorrection, hasWithdrawnApplication } from './inbox-rows';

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
  const { t } = useTranslation(['inbox', 'treatments']);
  const hasDraft = useAppSelector(
    (state) => Object.keys(selectDraft(state, plot.id).recommendationForms).length > 0,
  );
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
          {hasWithdrawnApplication(plot) && (
            <Badge tone="error" label={t('treatments:status.completedWithdrawn')} />
          )}
          {hasDraft && !!plot.farmer && <Badge tone="brand" label={t('draft')} />}
        </>
      }
    />
  );
});
