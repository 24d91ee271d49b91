import type { TreatmentItem } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { isBeforeWindow } from './treatment-status';
import type { CompletionForm } from './useCompletionForm';

interface CompletionSheetProps {
  item: TreatmentItem;
  form: CompletionForm;
  onClose: () => void;
}

/** A completion cannot be undone, so its date and its warning are shown before it is queued. */
export function CompletionSheet({ item, form, onClose }: CompletionSheetProps) {
  const { t } = useTranslation('treatments');
  return (
    <Sheet isOpen title={t('completion.title', { product: item.product })} onClose={onClose}>
      <View className="gap-4">
        <DateField
          label={t('completion.date')}
          value={form.completedAt}
          maximumDate={form.today}
          onChange={form.setChosenDate}
        />
        {isBeforeWindow(item, form.completedAt) && (
          <Notice tone="warning" icon="alert-outline" title={t('completion.early')} />
        )}
        <FormTextField control={form.control} name="completedNote" label={t('completion.note')} />
        <ErrorNotice message={form.submission.errorMessage} />
        <Button
          icon="check"
          label={t('completion.submit')}
          isPending={form.submission.isPending}
          onPress={form.submission.run}
        />
      </View>
      {!!form.note && <DiscardGuard />}
    </Sheet>
  );
}
