import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { toLocalDate } from '@/i18n/dates';
import { DayDivider } from './Dividers';

const VISIBLE_DURATION_MS = 2000;

/** Shows the day of the topmost message while it changes, and briefly after. */
export function FloatingDate({ createdAt }: { createdAt: string }) {
  const [expiredCreatedAt, setExpiredCreatedAt] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setExpiredCreatedAt(createdAt), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [createdAt]);
  if (createdAt === expiredCreatedAt) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-1">
      <DayDivider date={toLocalDate(createdAt)} />
    </View>
  );
}
