import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline, selectIsStorageFull } from '@/store/connection';
import { Banner } from './Banner';

/**
 * Shown while nothing new can arrive, because the server is unreachable or the phone is full.
 * `isQueueing` marks a screen whose action works offline.
 */
export function OfflineBanner({ isQueueing }: { isQueueing?: boolean }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isStorageFull = useAppSelector(selectIsStorageFull);
  if (isStorageFull)
    return (
      <Banner tone="warning" icon="alert-outline" text={t('deviceStorageFull', { ns: 'errors' })} />
    );
  return isOffline ? (
    <Banner
      tone="dark"
      icon="cloud-off-outline"
      text={t(isQueueing ? 'offlineQueued' : 'offline')}
    />
  ) : null;
}
