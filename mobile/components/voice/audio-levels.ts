/** Anything quieter, in dBFS, is drawn as silence. */
const NOISE_FLOOR_DB = -55;

/** Converts a recorder's metering, in dBFS, to a level from 0 to 1. */
export function toLevel(meteringDb = NOISE_FLOOR_DB): number {
  return Math.min(1, Math.max(0, 1 - meteringDb / NOISE_FLOOR_DB));
}

/** Returns `sampleCount` averages over equal spans of `levels`, scaled so that the highest is 1. */
export function resampleLevels(levels: readonly number[], sampleCount: number): number[] {
  const spanLength = levels.length / sampleCount;
  const averages = Array.from({ length: sampleCount }, (_, index) => {
    const start = Math.floor(index * spanLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * spanLength));
    return levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start);
  });
  const peak = Math.max(...averages) || 1;
  return averages.map((average) => average / peak);
}
