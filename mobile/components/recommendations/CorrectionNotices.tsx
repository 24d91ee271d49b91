import type { Recommendation } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { listAppliedProducts } from '@/components/treatments/treatment-status';
import { formatProductList } from '@/components/treatments/treatment-text';
import { Notice } from '@/components/ui/Notice';

/** Tells the author of a correction what sending it does, and what the farmer has already applied. */
export function CorrectionNotices({
  original,
  isReplaceable,
}: {
  original: Recommendation;
  isReplaceable: boolean;
}) {
  const { t } = useTranslation(['recommendations', 'treatments']);
  const appliedProducts = listAppliedProducts(original.items);
  return (
    <>
      {isReplaceable ? (
        <Notice
          tone="neutral"
          icon="swap-horizontal"
          title={t('correction.title')}
          description={t('correction.description')}
        />
      ) : (
        <Notice
          tone="error"
          icon="cancel"
          title={t('correction.alreadyWithdrawn')}
          description={t('correction.sentAsNew')}
        />
      )}
      {appliedProducts.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('treatments:event.alreadyApplied', {
            products: formatProductList(appliedProducts),
          })}
          description={t('correction.applied')}
        />
      )}
    </>
  );
}
