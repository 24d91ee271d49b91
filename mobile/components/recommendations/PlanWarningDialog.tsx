import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { tones } from '@/components/ui/theme';
import type { PlanWarning } from './plan-warnings';

interface PlanWarningDialogProps {
  /** The dialog is open while this is not empty. */
  warnings: readonly PlanWarning[];
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Neither button is emphasized, so that the advisor does not confirm by habit. */
export function PlanWarningDialog({ warnings, onConfirm, onClose }: PlanWarningDialogProps) {
  const { t } = useTranslation('recommendations');
  const { surfaceClass, color } = tones.warning;
  return (
    <Dialog
      icon="alert-outline"
      title={t('review.title')}
      isOpen={warnings.length > 0}
      onClose={onClose}
      closeLabel={t('review.edit')}
      action={{ label: t('review.send'), variant: 'secondary', onPress: onConfirm }}
    >
      {warnings.map(({ title, reasons }, index) => (
        <View key={index} className={`gap-1.5 rounded-card p-3 ${surfaceClass}`}>
          <Text weight="semibold">{title}</Text>
          {reasons.map((reason) => (
            <Text key={reason} size="label" color={color}>
              {reason}
            </Text>
          ))}
        </View>
      ))}
    </Dialog>
  );
}
