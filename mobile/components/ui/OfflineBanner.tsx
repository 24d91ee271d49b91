import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection';
import { Banner } from './Banner';

/** Shown while the server is unreachable. `isQueueing` marks a screen whose action works offline. */
export function OfflineBanner({ isQueueing }: { isQueueing?: boolean }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner
      tone="dark"
      icon="cloud-off-outline"
      text={t(isQueueing ? 'offlineQueued' : 'offline')}
    />
  ) : null;
}
