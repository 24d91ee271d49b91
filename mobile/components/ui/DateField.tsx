import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate } from '@/i18n/dates';
import { Button } from './Button';
import type { FieldFrameProps } from './FieldFrame';
import { MonthCalendar } from './MonthCalendar';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

/** Every date is a `YYYY-MM-DD` string. */
interface DateFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (date: string) => void;
  /** Offers to remove the value of an optional date. */
  onClear?: () => void;
  /** The month that opens while there is no value. The default is the current month. */
  initialDate?: string | null;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  initialDate,
  maximumDate,
  ...frameProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value && formatCalendarDate(value, today);
  return (
    <>
      <SelectField
        {...frameProps}
        icon="calendar-blank-outline"
        value={value === today ? t('todayWithDate', { date: dateText }) : dateText}
        placeholder={t('noDate')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={frameProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          initialDate={value ?? initialDate ?? today}
          selectedDate={value}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
        {onClear && !!value && (
          <Button
            variant="link"
            label={t('clearDate')}
            onPress={() => {
              setIsOpen(false);
              onClear();
            }}
          />
        )}
      </Sheet>
    </>
  );
}
