import { useSyncExternalStore } from 'react';
import { toLocalDate } from '@/i18n/dates';
import { selectClockOffsetMs } from '@/store/connection';
import { useAppSelector } from './useStore';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the device clock corrected by the server's; renders when it changes. */
function useClockValue<Value>(deriveValue: (timeMs: number) => Value): Value {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now() + offsetMs));
}

/** Today as `YYYY-MM-DD`, in the device's time zone. */
export function useToday(): string {
  return useClockValue(toLocalDate);
}

/** The start of the current minute, in milliseconds since the epoch. */
export function useCurrentMinute(): number {
  return useClockValue((timeMs) => timeMs - (timeMs % MINUTE_MS));
}
