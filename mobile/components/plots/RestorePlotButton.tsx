import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { updatePlot, type PlotSummary } from '@/store/plots';

interface RestorePlotButtonProps extends Pick<ButtonProps, 'isCompact' | 'className'> {
  plot: PlotSummary;
}

export function RestorePlotButton({ plot: { id, name }, ...buttonProps }: RestorePlotButtonProps) {
  const { t } = useTranslation('plots');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { run, isPending } = useAsyncAction(async () => {
    await dispatch(updatePlot({ plotId: id, changes: { archived: false } })).unwrap();
    showToast(t('archive.restored', { name }));
  }, showToast);
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon="archive-arrow-up-outline"
      label={t('archive.restore')}
      isPending={isPending}
      onPress={run}
    />
  );
}
