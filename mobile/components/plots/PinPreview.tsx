import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '@/hooks/usePlatform';
import { useAppSelector } from '@/hooks/useStore';
import type { Coordinates } from '@/services/platform-services';
import { selectIsOffline } from '@/store/connection';

/** The map component, or `null` where it would be blank: without a map key, or offline. */
export function usePinMap() {
  const { PinMap } = usePlatform();
  return useAppSelector(selectIsOffline) ? null : PinMap;
}

/** A small map that ignores touches, so that the page scrolls over it. */
export function PinPreview({
  pin,
  className = '',
}: {
  pin: Coordinates | null;
  className?: string;
}) {
  const { t } = useTranslation('plots');
  const PinMap = usePinMap();
  if (!PinMap || !pin) return null;
  return (
    <View className={`pointer-events-none h-40 overflow-hidden rounded-card ${className}`}>
      <PinMap pin={pin} accessibilityLabel={t('location.preview')} />
    </View>
  );
}
