import type { TreatmentItem } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { isBeforeWindow } from './treatment-status';
import type { CompletionForm } from './useCompletionForm';

export function CompletionFields({ item, form }: { item: TreatmentItem; form: CompletionForm }) {
  const { t } = useTranslation('treatments');
  return (
    <>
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
    </>
  );
}
