import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAppSelector } from '@/hooks/useStore';
import { selectProducts } from '@/store/preferences';
import { listProductSuggestions } from './product-suggestions';
import type { ItemFieldProps } from './recommendation-form';

/** The product's name, with the advisor's earlier products. A suggestion never fills in a dose. */
export function ProductField({ form: { control, setValue, setFocus }, index }: ItemFieldProps) {
  const { t } = useTranslation('recommendations');
  const products = useAppSelector(selectProducts);
  const name = `items.${index}.product` as const;
  const [text, dose] = useWatch({ control, name: [name, `items.${index}.dose`] });
  // Hiding the list on blur would move it from under the finger; it stays until the dose changes.
  const [doseAtFocus, setDoseAtFocus] = useState<string | null>(null);
  const suggestions = dose === doseAtFocus ? listProductSuggestions(products, text) : [];
  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name={name}
        label={t('item.product')}
        autoCorrect={false}
        onFocus={() => setDoseAtFocus(dose)}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('item.usedBefore')} className="flex-row flex-wrap gap-1.5">
          {suggestions.map((product) => (
            <Button
              key={product}
              isCompact
              variant="secondary"
              icon="history"
              label={product}
              className="max-w-full"
              onPress={() => {
                setValue(name, product, { shouldValidate: true });
                setFocus(`items.${index}.dose`);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
