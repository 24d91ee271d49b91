import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors, shadows } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection';
import { selectUser } from '@/store/session';

export function FeedSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 justify-end gap-2 overflow-hidden p-3"
    >
      <View className="h-36 w-3/4 self-end rounded-card bg-brand-surface" />
      <View className="h-16 w-2/3 rounded-card bg-white" />
      <View className="h-10 w-1/2 self-end rounded-card bg-brand-surface" />
      <View className="h-24 w-3/4 rounded-card bg-white" />
    </View>
  );
}

/** Floats over the list while messages are fetched, so that no row moves. */
export function LoadingBadge() {
  const { t } = useTranslation();
  return (
    <View
      className="pointer-events-none absolute right-3 top-2 rounded-full bg-white p-2"
      style={shadows.raised}
    >
      <ActivityIndicator aria-label={t('loading')} color={colors.link} />
    </View>
  );
}

/** A feed without messages to show. `isIncomplete` means that the server has some. */
export function EmptyFeed({ isIncomplete }: { isIncomplete: boolean }) {
  const { t } = useTranslation('feed');
  const isOffline = useAppSelector(selectIsOffline);
  const advisorKind = useAppSelector((state) => selectUser(state)?.advisor?.kind);
  if (isIncomplete && !isOffline) return <FeedSkeleton />;
  if (isIncomplete)
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('empty.offlineTitle')}
        description={t('empty.offline')}
      />
    );
  return advisorKind ? (
    <EmptyState
      icon="camera-outline"
      title={t('empty.farmerTitle')}
      description={t(`empty.${advisorKind}`)}
    />
  ) : (
    <EmptyState
      icon="message-text-outline"
      title={t('empty.advisorTitle')}
      description={t('empty.advisor')}
    />
  );
}
