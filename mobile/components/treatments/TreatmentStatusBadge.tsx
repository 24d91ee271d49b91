import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/theme';
import { useToday } from '@/hooks/useClock';
import type { Treatment } from '@/store/recommendations';
import { getTreatmentStatus, type TreatmentStatus } from './treatment-status';

const statusTones: Record<TreatmentStatus, Tone> = {
  planned: 'warning',
  due: 'brand',
  overdue: 'error',
  completed: 'success',
  withdrawn: 'dark',
  completedWithdrawn: 'error',
  unsent: 'neutral',
};

export function TreatmentStatusBadge({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('treatments');
  const status = getTreatmentStatus(treatment, useToday());
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}
