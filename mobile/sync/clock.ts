import { saveSettings } from './cache/settings';
import type { ClientContext } from './context';

/** A `Date` header is truncated to seconds and is as old as the response's transfer. */
const CLOCK_TOLERANCE_MS = 5000;

/** The device's clock, corrected by the last known offset. */
export function getServerTime(context: ClientContext): Date {
  return new Date(context.getDeviceTime() + context.getState().settings.clockOffsetMs);
}

/** Stores a new offset when the known one is wrong by more than this sample's uncertainty. */
export function recordServerTime(context: ClientContext, serverTimeMs: number, elapsedMs: number) {
  const errorMs = Math.abs(serverTimeMs - getServerTime(context).getTime());
  if (errorMs <= CLOCK_TOLERANCE_MS + elapsedMs) return;
  const clockOffsetMs = serverTimeMs - context.getDeviceTime();
  saveSettings(context, { clockOffsetMs }).catch(context.reportError);
}
