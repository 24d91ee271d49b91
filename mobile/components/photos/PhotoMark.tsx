import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

const marks = {
  crop: { icon: 'check', surfaceClass: 'bg-success' },
  ready: { icon: 'check', surfaceClass: 'bg-secondary' },
  notCrop: { icon: 'exclamation-thick', surfaceClass: 'bg-warning' },
  waiting: { icon: 'clock-outline', surfaceClass: 'bg-secondary' },
  refused: { icon: 'close', surfaceClass: 'bg-error' },
} as const;

/** A round mark on a photo's corner. `className` positions it; the photo's label names the state. */
export function PhotoMark({
  status,
  className,
}: {
  status: keyof typeof marks;
  className: string;
}) {
  const { icon, surfaceClass } = marks[status];
  return (
    <View
      className={`absolute size-6 items-center justify-center rounded-full border-2 border-white ${surfaceClass} ${className}`}
    >
      <Icon name={icon} size={14} color="white" />
    </View>
  );
}
