import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePlatform } from '@/hooks/usePlatform';
import type { Coordinates } from '@/services/platform-services';

interface PinPickerSheetProps {
  initialPin: Coordinates | null;
  onPick: (pin: Coordinates | null) => void;
  onClose: () => void;
}

export function PinPickerSheet({ initialPin, onPick, onClose }: PinPickerSheetProps) {
  const { t } = useTranslation('plots');
  const { PinMap } = usePlatform();
  const [pin, setPin] = useState(initialPin);
  return (
    <Sheet hasList isOpen title={t('location.pickerTitle')} onClose={onClose}>
      <View className="flex-1 overflow-hidden rounded-card">
        {PinMap && (
          <PinMap pin={pin} accessibilityLabel={t('location.picker')} onPinChange={setPin} />
        )}
      </View>
      <Button
        label={t('location.usePin')}
        className="mb-4 mt-2"
        isDisabled={!pin}
        onPress={() => {
          onPick(pin);
          onClose();
        }}
      />
    </Sheet>
  );
}
