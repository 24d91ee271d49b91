import { doseUnits } from '@plotside/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormDecimalField } from '@/components/ui/FormDecimalField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ItemPreview } from './ItemPreview';
import { ProductField } from './ProductField';
import type { ItemFieldProps } from './recommendation-form';
import { TimingFields } from './TimingFields';

const UNIT_OPTIONS = doseUnits.map((unit) => ({ value: unit, label: unit }));
const OPTIONAL_FIELD_NAMES = [
  'waterVolumeLPerHa',
  'harvestIntervalDays',
  'reentryIntervalHours',
] as const;

interface ItemEditorProps extends ItemFieldProps {
  plotAreaHa: number | null;
  onRemove: () => void;
}

function UnitField({ form: { control }, index }: ItemFieldProps) {
  const { t } = useTranslation('recommendations');
  const { field, fieldState } = useController({ control, name: `items.${index}.unit` });
  return (
    <FieldFrame label={t('item.unit')} error={fieldState.error?.message}>
      <ChipGroup
        label={t('item.unit')}
        options={UNIT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** Collapsed until requested. A field that has a value is never hidden. */
function OptionalFields({ form: { control, getValues }, index }: ItemFieldProps) {
  const { t } = useTranslation('recommendations');
  const [isExpanded, setIsExpanded] = useState(() =>
    OPTIONAL_FIELD_NAMES.some((name) => getValues(`items.${index}.${name}`)),
  );
  if (!isExpanded) {
    return (
      <Button
        isCompact
        variant="link"
        icon="chevron-down"
        label={t('item.more')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return OPTIONAL_FIELD_NAMES.map((name) => (
    <FormDecimalField
      key={name}
      control={control}
      name={`items.${index}.${name}`}
      label={t(`item.${name}`)}
    />
  ));
}

/** The fields of one treatment in the recommendation form. */
export function ItemEditor({ plotAreaHa, onRemove, ...fieldProps }: ItemEditorProps) {
  const { t } = useTranslation('recommendations');
  const { form, index } = fieldProps;
  const number = index + 1;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function requestRemoval() {
    if (Object.values(form.getValues(`items.${index}`)).some(Boolean)) setIsDialogOpen(true);
    else onRemove();
  }

  return (
    <View role="group" aria-label={t('item.title', { number })}>
      <Card className="gap-3">
        <View className="-my-2 -mr-2 flex-row items-center pl-1">
          <Text role="heading" weight="semibold" className="flex-1">
            {t('item.title', { number })}
          </Text>
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            color="secondary"
            label={t('item.remove', { number })}
            onPress={requestRemoval}
          />
        </View>
        <ProductField {...fieldProps} />
        <FormDecimalField
          control={form.control}
          name={`items.${index}.dose`}
          label={t('item.dose')}
        />
        <UnitField {...fieldProps} />
        <TimingFields {...fieldProps} />
        <FormTextField
          control={form.control}
          name={`items.${index}.notes`}
          label={t('item.notes')}
          multiline
        />
        <OptionalFields {...fieldProps} />
        <ItemPreview {...fieldProps} plotAreaHa={plotAreaHa} />
      </Card>
      <Dialog
        icon="trash-can-outline"
        title={t('item.removeTitle', { number })}
        description={t('discard.description')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        action={{ label: t('item.confirmRemoval'), variant: 'destructive', onPress: onRemove }}
      />
    </View>
  );
}
