import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';

/** Replaces an advisor's form while its recommendation loads, or once it or its plot is gone. */
export function RecommendationUnavailable({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation('recommendations');
  return (
    <Screen>
      <Header title={t('title')} />
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('form.unavailableTitle')}
          description={t('form.unavailableDescription')}
        />
      )}
    </Screen>
  );
}
