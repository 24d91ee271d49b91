import { View } from 'react-native';

const MINIMUM_BAR_HEIGHT_PX = 4;
const MAXIMUM_BAR_HEIGHT_PX = 26;

interface WaveformProps {
  levels: readonly number[];
  /** The fraction of the bars, from the left, that is highlighted. */
  progress: number;
  /** Distributes the bars. */
  className: string;
}

export function Waveform({ levels, progress, className }: WaveformProps) {
  return (
    <View className={`pointer-events-none flex-row items-center overflow-hidden ${className}`}>
      {levels.map((level, index) => (
        <View
          key={index}
          className={`w-[3px] rounded-full ${index < progress * levels.length ? 'bg-brand-start' : 'bg-outline'}`}
          style={{ height: Math.max(MINIMUM_BAR_HEIGHT_PX, level * MAXIMUM_BAR_HEIGHT_PX) }}
        />
      ))}
    </View>
  );
}
