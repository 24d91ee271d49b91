import * as Location from 'expo-location';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Coordinates } from '@/services/platform-services';

/** expo-location has no timeout of its own. A first GPS fix without a network can take this long. */
const READING_TIMEOUT_MS = 60_000;
/** A reading under an "approximate location" permission is off by kilometers. */
const MAXIMUM_ERROR_M = 200;

export interface LocationResult {
  pin?: Coordinates;
  problem?: 'denied' | 'unavailable' | 'approximate';
}

async function readLocation(): Promise<LocationResult> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
  const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The location reading timed out')),
      READING_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return {
    pin: { lat: coords.latitude, lng: coords.longitude },
    problem: (coords.accuracy ?? 0) > MAXIMUM_ERROR_M ? 'approximate' : undefined,
  };
}

/** Takes one location reading, and explains it before the system asks for permission. */
export function CurrentLocationButton({
  onResult,
}: {
  onResult: (result: LocationResult) => void;
}) {
  const { t } = useTranslation(['plots', 'common']);
  const [isExplaining, setIsExplaining] = useState(false);
  const locate = useAsyncAction(
    async () => {
      const canRead = isExplaining || (await Location.getForegroundPermissionsAsync()).granted;
      setIsExplaining(!canRead);
      if (canRead) onResult(await readLocation());
    },
    () => onResult({ problem: 'unavailable' }),
  );
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        className="max-w-full grow"
        icon="crosshairs-gps"
        label={t('location.useCurrent')}
        isPending={locate.isPending}
        onPress={locate.run}
      />
      <Dialog
        icon="crosshairs-gps"
        title={t('location.explanationTitle')}
        description={t('location.explanation')}
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
        closeLabel={t('common:notNow')}
        action={{ label: t('common:continue'), onPress: locate.run }}
      />
    </>
  );
}
