import { suggestCrops } from '@plotside/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useLanguage } from '@/hooks/useLanguage';
import type { PlotForm } from './plot-form';

const SUGGESTION_COUNT = 3;

/** Completes the crop field from the crop list, until it holds a listed name. */
export function CropSuggestions({ form: { control, setValue } }: { form: PlotForm }) {
  const { t } = useTranslation('plots');
  const language = useLanguage();
  const text = useWatch({ control, name: 'crop' });
  const names = suggestCrops(text, language).map((crop) => crop.names[language]);
  if (names.length === 0 || names.includes(text.trim())) return null;
  return (
    <View role="group" aria-label={t('form.suggestions')} className="flex-row flex-wrap gap-2">
      {names.slice(0, SUGGESTION_COUNT).map((name) => (
        <Button
          key={name}
          isCompact
          variant="secondary"
          className="max-w-full"
          label={name}
          onPress={() => setValue('crop', name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  );
}
