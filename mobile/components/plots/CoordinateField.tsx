import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { splitCoordinatePair } from './coordinates';
import type { PlotForm } from './plot-form';

/** The decimal keypads have no minus sign. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

interface CoordinateFieldProps {
  control: PlotForm['control'];
  name: 'lat' | 'lng';
  onPairPasted: (texts: { lat: string; lng: string }) => void;
}

export function CoordinateField({ control, name, onPairPasted }: CoordinateFieldProps) {
  const { t } = useTranslation('plots');
  const { field, fieldState } = useController({ control, name, rules: { deps: ['lat', 'lng'] } });
  return (
    <TextField
      ref={field.ref}
      label={t(`location.${name}`)}
      hint={t(`location.${name}Hint`)}
      className="grow basis-36"
      keyboardType={SIGNED_KEYBOARD}
      autoCorrect={false}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        const isKeystroke = text.slice(0, -1) === field.value;
        const pair = isKeystroke ? null : splitCoordinatePair(text);
        if (pair) onPairPasted(pair);
        else field.onChange(text);
      }}
    />
  );
}
