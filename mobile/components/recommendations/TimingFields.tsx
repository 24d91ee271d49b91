import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import type { ItemFieldProps } from './recommendation-form';

function TimingField({
  form: { control, trigger },
  index,
  name,
}: ItemFieldProps & { name: 'timingStart' | 'timingEnd' }) {
  const { t } = useTranslation('recommendations');
  const { field, fieldState } = useController({ control, name: `items.${index}.${name}` });
  const [start, end] = useWatch({
    control,
    name: [`items.${index}.timingStart`, `items.${index}.timingEnd`],
  });

  function changeDate(date: string | null) {
    field.onChange(date);
    void trigger(`items.${index}.timingEnd`);
  }

  return (
    <DateField
      label={t(`item.${name}`)}
      value={field.value ?? null}
      initialDate={start ?? end}
      error={fieldState.error?.message}
      className="min-w-[45%] max-w-full grow"
      onChange={changeDate}
      onClear={() => changeDate(null)}
    />
  );
}

/** The two optional dates of an item's window, side by side while they fit. */
export function TimingFields(props: ItemFieldProps) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <TimingField {...props} name="timingStart" />
      <TimingField {...props} name="timingEnd" />
    </View>
  );
}
