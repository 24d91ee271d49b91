import { memo } from 'react';
import { useLanguage } from '@/hooks/useLanguage';
import type { PlotSummary } from '@/store/plots';
import { formatArea, getCropName, joinDetails } from './plot-text';
import { PlotCard } from './PlotCard';
import { PlotStatusBadge } from './PlotStatusBadge';

interface FarmerPlotCardProps {
  plot: PlotSummary;
  today: string;
}

export const FarmerPlotCard = memo(function FarmerPlotCard({ plot, today }: FarmerPlotCardProps) {
  useLanguage();
  return (
    <PlotCard
      plot={plot}
      today={today}
      details={joinDetails(getCropName(plot), formatArea(plot.areaHa))}
      badges={<PlotStatusBadge plot={plot} />}
    />
  );
});
