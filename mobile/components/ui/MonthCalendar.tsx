import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate, formatMonth } from '@/i18n/dates';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthHeaderProps {
  month: { getFullYear(): number; getMonth(): number };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton icon="chevron-left" label={t('previousMonth')} onPress={() => addMonth(-1)} />
        <Text role="heading" weight="semibold" className="flex-1 text-center">
          {formatMonth(month.getFullYear(), month.getMonth())}
        </Text>
        <IconButton icon="chevron-right" label={t('nextMonth')} onPress={() => addMonth(1)} />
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

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps) {
  const today = useToday();
  if (!date) return null;
  const isSelected = marking?.selected;
  const isDisabled = state === 'disabled';
  const restingClass = date.dateString === today ? 'bg-brand-surface' : 'bg-white';
  return (
    <Touchable
      aria-label={formatCalendarDate(date.dateString)}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={`min-h-touch justify-center self-stretch rounded-full ${isSelected ? 'bg-primary' : restingClass}`}
    >
      <Text
        color={isSelected ? 'white' : 'primary'}
        className={`text-center ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

interface MonthCalendarProps {
  initialDate: string;
  selectedDate: string | null;
  maximumDate?: string;
  onSelect: (date: string) => void;
}

export function MonthCalendar({
  initialDate,
  selectedDate,
  maximumDate,
  onSelect,
}: MonthCalendarProps) {
  return (
    <Calendar
      initialDate={initialDate}
      maxDate={maximumDate}
      markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
      firstDay={moment.localeData().firstDayOfWeek()}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={{ weekVerticalMargin: 0 }}
      // The height of a six-week month, so that the month buttons do not move between months.
      style={{ minHeight: 360 }}
      onDayPress={({ dateString }) => onSelect(dateString)}
    />
  );
}
