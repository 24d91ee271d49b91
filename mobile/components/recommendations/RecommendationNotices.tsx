import type { Recommendation } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import {
  selectIsOriginalApplied,
  selectUnsentWithdrawal,
} from '@/components/treatments/treatment-selectors';
import { UnsentNotice } from '@/components/treatments/UnsentNotice';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsAdvisor } from '@/store/session';

/** Warns of a withdrawal that the farmer does not have yet, and of a repeated application. */
export function RecommendationNotices({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('treatments');
  const { id, plotId, withdrawnAt } = recommendation;
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const withdrawal = useAppSelector((state) => selectUnsentWithdrawal(state, plotId, id));
  const isOriginalApplied = useAppSelector((state) =>
    selectIsOriginalApplied(state, recommendation),
  );
  // A failed entry does not set `withdrawnAt`, so another withdrawal has reached the server.
  const isWithdrawalRedundant = withdrawal?.localStatus === 'failed' && !!withdrawnAt;
  return (
    <>
      {withdrawal && !isWithdrawalRedundant && <UnsentNotice message={withdrawal} />}
      {isOriginalApplied && !withdrawnAt && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('originalApplied.title')}
          description={t(isAdvisor ? 'originalApplied.advisor' : 'originalApplied.farmer')}
        />
      )}
    </>
  );
}
