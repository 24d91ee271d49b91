import type { Recommendation } from '@plotside/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectLatestCorrection } from './treatment-selectors';

/** Says that `recommendation` is withdrawn, and why, and leads to its correction. */
export function WithdrawalNotice({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('treatments');
  const navigation = useNavigation();
  const { id, plotId, withdrawalReason: reason } = recommendation;
  const correction = useAppSelector((state) => selectLatestCorrection(state, plotId, id));
  return (
    <>
      <Notice
        tone="error"
        icon="cancel"
        title={t(correction ? 'withdrawal.corrected' : 'withdrawal.withdrawn')}
        description={reason ? t('withdrawal.reason', { reason }) : undefined}
      />
      {correction && (
        <Button
          label={t('withdrawal.showCorrection')}
          onPress={() => navigation.navigate('Feed', { plotId, messageId: correction.id })}
        />
      )}
    </>
  );
}
