import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { PlotSummary } from '@/store/plots';

export function PlotStatusBadge({ plot: { syncStatus, archived, status } }: { plot: PlotSummary }) {
  const { t } = useTranslation('plots');
  if (syncStatus === 'refused' || syncStatus === 'removed')
    return <Badge tone="error" label={t(`status.${syncStatus}`)} />;
  if (archived) return <Badge tone="neutral" label={t('status.archived')} />;
  return <Badge tone={status === 'open' ? 'success' : 'neutral'} label={t(`status.${status}`)} />;
}
