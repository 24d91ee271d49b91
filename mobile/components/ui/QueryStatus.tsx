import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { translateError } from '@/i18n/errors';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';
import { ErrorNotice } from './Notice';
import { colors } from './theme';

interface QueryState {
  isFetching: boolean;
  error?: unknown;
  refetch: () => unknown;
}

/** Stands in for the part of a form whose data is missing: a spinner, or the error with Retry. */
export function QueryStatus({ query: { isFetching, error, refetch } }: { query: QueryState }) {
  const { t } = useTranslation();
  if (isFetching || !error)
    return <ActivityIndicator size="large" aria-label={t('loading')} color={colors.link} />;
  return (
    <>
      <ErrorNotice message={translateError(error)} />
      <Button variant="secondary" icon="refresh" label={t('retry')} onPress={refetch} />
    </>
  );
}

/** Stands in for a list whose data is missing: a skeleton, or the error with Retry. */
export function ListQueryStatus({ query: { isFetching, error, refetch } }: { query: QueryState }) {
  if (isFetching || !error) return <ListSkeleton />;
  return <ErrorState message={translateError(error)} onRetry={refetch} />;
}
