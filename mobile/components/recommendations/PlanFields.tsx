import { limits } from '@plotside/contract';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatArea } from '@/components/plots/plot-text';
import { Button } from '@/components/ui/Button';
import { FormDecimalField } from '@/components/ui/FormDecimalField';
import { Text } from '@/components/ui/Text';
import { ItemEditor } from './ItemEditor';
import { EMPTY_ITEM, type RecommendationFormState } from './recommendation-form';

/** The area to treat and the list of treatments. */
export function PlanFields({
  form,
  plotAreaHa,
}: {
  form: RecommendationFormState;
  plotAreaHa: number | null;
}) {
  const { t } = useTranslation('recommendations');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control });
  const area = formatArea(plotAreaHa);
  return (
    <>
      {(fields.length > 0 || !!errors.treatedAreaHa) && (
        <FormDecimalField
          control={control}
          name="treatedAreaHa"
          label={t('form.area')}
          hint={area ? t('form.areaHint', { area }) : t('form.noAreaHint')}
        />
      )}
      {fields.map(({ id }, index) => (
        <ItemEditor
          key={id}
          form={form}
          index={index}
          plotAreaHa={plotAreaHa}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < limits.treatmentItems ? (
        <Button
          variant={fields.length > 0 ? 'link' : 'secondary'}
          icon="plus"
          label={t('form.addItem')}
          onPress={() => append(EMPTY_ITEM)}
        />
      ) : (
        <Text size="label" color="secondary" className="text-center">
          {t('form.itemLimit', { maximum: limits.treatmentItems })}
        </Text>
      )}
    </>
  );
}
