import type { MouseEvent } from 'react';
import { Icon } from '@/components/ui/Icon';
import type { PinMapProps } from '@/services/platform-services';

const DEFAULT_CENTER = { lat: -0.42, lng: 36.95 };
const DEGREES_PER_PIXEL = 0.00002;
const FIELD_PATTERN = 'repeating-conic-gradient(#cfe3bd 0 25%, #e2ecd0 0 50%) center / 96px 72px';

/** Stands in for the map with a field pattern that is centered on the pin. A click moves the pin. */
export function GridPinMap({ pin, accessibilityLabel, onPinChange }: PinMapProps) {
  const movePin = ({ clientX, clientY, currentTarget }: MouseEvent) => {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const center = pin ?? DEFAULT_CENTER;
    onPinChange?.({
      lat: center.lat - (clientY - top - height / 2) * DEGREES_PER_PIXEL,
      lng: center.lng + (clientX - left - width / 2) * DEGREES_PER_PIXEL,
    });
  };
  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      onClick={movePin}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'grid',
        placeItems: 'center',
        background: FIELD_PATTERN,
      }}
    >
      {pin && <Icon name="map-marker" size={40} color="brand-start" />}
    </div>
  );
}
