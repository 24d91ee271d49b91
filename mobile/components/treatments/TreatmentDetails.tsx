import { formatDecimal } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCalendarDate } from '@/i18n/dates';
import type { Treatment } from '@/store/recommendations';
import { isBeforeWindow, isTreatmentOpen } from './treatment-status';
import { formatDose, formatRelativeTiming, formatTimingWindow } from './treatment-text';
import { TreatmentAmounts } from './TreatmentAmounts';
import { TreatmentStatusBadge } from './TreatmentStatusBadge';

function TreatmentHeading({ treatment }: { treatment: Treatment }) {
  const language = useLanguage();
  const { item, recommendation } = treatment;
  const textProps = recommendation.withdrawnAt
    ? ({ color: 'secondary', className: 'max-w-full line-through' } as const)
    : { className: 'max-w-full' };
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" size="title" weight="semibold" {...textProps}>
          {item.product}
        </Text>
        <TreatmentStatusBadge treatment={treatment} />
      </View>
      {recommendation.withdrawnAt ? (
        <Text size="title" {...textProps}>
          {formatDose(item)}
        </Text>
      ) : (
        // At a larger scale, a long dose would wrap between its digits.
        <Text size="display" weight="bold" maxFontSizeMultiplier={1.2}>
          {formatDecimal(item.dose, language)}
          <Text size="title" weight="semibold" color="secondary">
            {`\u00A0${item.unit}`}
          </Text>
        </Text>
      )}
    </View>
  );
}

/** One item in full. A withdrawn item has no amounts, timing or instructions. */
export function TreatmentDetails({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('treatments');
  const today = useToday();
  const { item, recommendation } = treatment;
  const { completedAt, harvestIntervalDays, reentryIntervalHours } = item;
  return (
    <Card>
      <TreatmentHeading treatment={treatment} />
      {!!completedAt && (
        <DetailRow
          icon="check-circle-outline"
          label={t('detail.applied')}
          value={formatCalendarDate(completedAt, today)}
          note={isBeforeWindow(item, completedAt) ? t('completion.early') : undefined}
        />
      )}
      {!!item.completedNote && (
        <DetailRow
          icon="comment-text-outline"
          label={t('detail.farmerNote')}
          value={item.completedNote}
        />
      )}
      {!recommendation.withdrawnAt && (
        <>
          <DetailRow
            icon="calendar-range-outline"
            label={t('detail.when')}
            value={formatTimingWindow(item, today).replace(/^./, (letter) => letter.toUpperCase())}
            note={isTreatmentOpen(treatment) ? formatRelativeTiming(item, today) : undefined}
          />
          <TreatmentAmounts treatment={treatment} />
        </>
      )}
      {harvestIntervalDays !== null && (
        <DetailRow
          icon="basket-outline"
          label={t('detail.harvestInterval')}
          value={t('days', { count: harvestIntervalDays })}
        />
      )}
      {reentryIntervalHours !== null && (
        <DetailRow
          icon="hand-back-left-outline"
          label={t('detail.reentryInterval')}
          value={t('hours', { count: reentryIntervalHours })}
          note={t('detail.afterApplying')}
        />
      )}
      {!!item.notes && !recommendation.withdrawnAt && (
        <DetailRow icon="note-text-outline" label={t('detail.notes')} value={item.notes} />
      )}
      {!recommendation.withdrawnAt && (
        <DetailRow
          icon="clipboard-text-outline"
          label={t('detail.diagnosis')}
          value={recommendation.diagnosis}
        />
      )}
    </Card>
  );
}
