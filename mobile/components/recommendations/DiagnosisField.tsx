import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectFeed } from '@/store/feed';
import { findLatestHint, formatCondition } from './ai-suggestion';
import type { RecommendationFormState } from './recommendation-form';

/** The diagnosis. On request, the AI suggestion is inserted before whatever is already typed. */
export function DiagnosisField({
  form: { control, setValue },
  plotId,
}: {
  form: RecommendationFormState;
  plotId: string;
}) {
  const { t } = useTranslation('recommendations');
  const today = useToday();
  const hint = useAppSelector((state) =>
    findLatestHint(selectFeed(state, plotId)?.messages ?? [], today),
  );
  const diagnosis = useWatch({ control, name: 'diagnosis' });
  const condition = hint && formatCondition(hint);
  return (
    <View>
      <FormTextField control={control} name="diagnosis" label={t('form.diagnosis')} multiline />
      {!!condition && !diagnosis.includes(condition) && (
        <Touchable
          className="-mb-3 min-h-touch flex-row items-center gap-1.5 px-1"
          onPress={() =>
            setValue('diagnosis', diagnosis.trim() ? `${condition}. ${diagnosis}` : condition, {
              shouldValidate: true,
            })
          }
        >
          <Icon name="creation" size={18} color="link" />
          <Text size="label" weight="semibold" color="link" className="flex-1">
            {t('ai.use', { condition })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
