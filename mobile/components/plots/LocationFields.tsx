import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { usePlatform } from '@/hooks/usePlatform';
import { CoordinateField } from './CoordinateField';
import { CurrentLocationButton, type LocationResult } from './CurrentLocationButton';
import { PinPickerSheet } from './PinPickerSheet';
import { PinPreview, usePinMap } from './PinPreview';
import { formatPinInput, parsePin, type PlotForm } from './plot-form';

/** Sets the plot's pin from the device's location, the map, or typed coordinates. */
export function LocationFields({ form }: { form: PlotForm }) {
  const { control, getValues, setValue, clearErrors } = form;
  const { t } = useTranslation(['plots', 'common']);
  const platform = usePlatform();
  const hasMap = usePinMap() !== null;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const hasText = lat !== '' || lng !== '';
  const [areFieldsShown, setAreFieldsShown] = useState(hasText || !hasMap);
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<LocationResult['problem']>();
  const pin = parsePin({ lat, lng });

  const setCoordinates = (texts: { lat: string; lng: string }) => {
    setValue('lat', texts.lat, { shouldDirty: true });
    setValue('lng', texts.lng, { shouldDirty: true });
    clearErrors(['lat', 'lng']);
    setAreFieldsShown(true);
    setProblem(undefined);
  };
  const applyResult = (result: LocationResult) => {
    // A slow reading must not replace a pin that was set while it ran.
    if (getValues('lat') !== lat || getValues('lng') !== lng) return;
    if (result.pin) setCoordinates(formatPinInput(result.pin));
    setAreFieldsShown(true);
    setProblem(result.problem);
  };

  return (
    <FieldFrame label={t('location.label')}>
      <View className="gap-2">
        <PinPreview pin={pin} />
        <View className="flex-row flex-wrap gap-2">
          <CurrentLocationButton onResult={applyResult} />
          {hasMap && (
            <Button
              isCompact
              variant="secondary"
              icon="map-marker-outline"
              className="max-w-full grow"
              label={t('location.chooseOnMap')}
              onPress={() => setIsPicking(true)}
            />
          )}
        </View>
        {problem && (
          <Notice
            tone="warning"
            icon="map-marker-alert-outline"
            title={t(`location.problem.${problem}`)}
            description={t(`location.advice.${problem}`)}
          >
            {problem === 'denied' && (
              <Button
                isCompact
                variant="secondary"
                className="mt-1 max-w-full self-start"
                label={t('common:openSettings')}
                onPress={() => platform.openSettings()}
              />
            )}
          </Notice>
        )}
        {areFieldsShown ? (
          <View className="mt-2 flex-row flex-wrap gap-3">
            <CoordinateField control={control} name="lat" onPairPasted={setCoordinates} />
            <CoordinateField control={control} name="lng" onPairPasted={setCoordinates} />
          </View>
        ) : (
          <Button
            isCompact
            variant="link"
            label={t('location.type')}
            onPress={() => setAreFieldsShown(true)}
          />
        )}
        {hasText && (
          <Button
            isCompact
            variant="link"
            label={t('location.remove')}
            onPress={() => setCoordinates(formatPinInput(null))}
          />
        )}
      </View>
      {isPicking && (
        <PinPickerSheet
          initialPin={pin}
          onPick={(pickedPin) => setCoordinates(formatPinInput(pickedPin))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
