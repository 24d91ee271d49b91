/** Whether `name` is an IANA time zone name. UTC offsets such as "+03:00" are not. */
export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(instant)
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** A season is the calendar year in the farmer's time zone. */
export function getSeason(instant: Date, timeZone: string): string {
  return getCalendarDate(instant, timeZone).slice(0, 4);
}
