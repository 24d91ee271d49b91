import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRows } from '@/components/treatments/AmountRows';
import { formatDose } from '@/components/treatments/treatment-text';
import { Text } from '@/components/ui/Text';
import { areaFormSchema, dosageFormSchema, type ItemFieldProps } from './recommendation-form';

/** The dose and amounts as the farmer will read them. Hidden while one of their inputs is invalid. */
export function ItemPreview({
  form: { control },
  index,
  plotAreaHa,
}: ItemFieldProps & { plotAreaHa: number | null }) {
  const { t } = useTranslation('recommendations');
  const [itemValues, areaText] = useWatch({ control, name: [`items.${index}`, 'treatedAreaHa'] });
  const item = dosageFormSchema.safeParse(itemValues);
  const area = areaFormSchema.safeParse(areaText);
  if (!item.success || !area.success) return null;
  return (
    <View role="group" aria-label={t('item.preview')} className="rounded-xl bg-feed p-3">
      <Text size="label" color="secondary">
        {t('item.preview')}
      </Text>
      <Text size="title" weight="bold">
        {formatDose(item.data)}
      </Text>
      <AmountRows
        item={item.data}
        treatedAreaHa={area.data}
        plotAreaHa={plotAreaHa}
        tankSizeL={null}
        tankField={
          <Text size="label" color="secondary" className="mt-2">
            {t('item.previewTank')}
          </Text>
        }
      />
    </View>
  );
}
