import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate, formatMonth, listMonthWeeks } from '@/i18n/dates';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

function MonthHeader({ month, onChange }: { month: Moment; onChange: (month: Moment) => void }) {
  const { t } = useTranslation();
  const addMonths = (monthCount: number) => onChange(month.clone().add(monthCount, 'months'));
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton icon="chevron-left" label={t('previousMonth')} onPress={() => addMonths(-1)} />
        <Text role="heading" weight="semibold" className="flex-1 text-center">
          {formatMonth(month.year(), month.month())}
        </Text>
        <IconButton icon="chevron-right" label={t('nextMonth')} onPress={() => addMonths(1)} />
      </View>
      <View aria-hidden className="flex-row">
        {moment.weekdaysMin(true).map((weekday) => (
          <Text key={weekday} size="caption" color="secondary" className="flex-1 text-center">
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Every date is a `YYYY-MM-DD` string. */
interface SelectionProps {
  selectedDate: string | null;
  maximumDate?: string;
  onSelect: (date: string) => void;
}

function DayCell({
  date,
  today,
  selectedDate,
  maximumDate,
  onSelect,
}: SelectionProps & { date: string; today: string }) {
  const isSelected = date === selectedDate;
  const isDisabled = !!maximumDate && date > maximumDate;
  const restingClass = date === today ? 'bg-brand-surface' : 'bg-white';
  return (
    <Touchable
      aria-label={formatCalendarDate(date)}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={`min-h-touch justify-center rounded-full ${isSelected ? 'bg-primary' : restingClass}`}
    >
      <Text
        color={isSelected ? 'white' : 'primary'}
        className={`text-center ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
      >
        {moment.utc(date).date()}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar({
  initialDate,
  ...selection
}: SelectionProps & { initialDate: string }) {
  const today = useToday();
  const [month, setMonth] = useState(() => moment.utc(initialDate));
  return (
    <View>
      <MonthHeader month={month} onChange={setMonth} />
      {listMonthWeeks(month.year(), month.month()).map((week, weekIndex) => (
        <View key={weekIndex} className="min-h-touch flex-row">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date !== null && <DayCell date={date} today={today} {...selection} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
