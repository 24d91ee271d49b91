import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { colors } from '@/components/ui/theme';
import type { PinMapProps } from '../platform-services';

const WORLD_REGION: Region = {
  latitude: 0,
  longitude: -20,
  latitudeDelta: 100,
  longitudeDelta: 140,
};
/** About 550 m. */
const PIN_SPAN_DEGREES = 0.005;

function getPinRegion(latitude: number, longitude: number): Region {
  return { latitude, longitude, latitudeDelta: PIN_SPAN_DEGREES, longitudeDelta: PIN_SPAN_DEGREES };
}

export function NativePinMap({ pin, accessibilityLabel, onPinChange }: PinMapProps) {
  const mapRef = useRef<MapView>(null);
  const lat = pin?.lat;
  const lng = pin?.lng;
  const isEditable = !!onPinChange;

  useEffect(() => {
    // A pin that the user places is already in view, at the zoom that they chose.
    if (!isEditable && lat !== undefined && lng !== undefined)
      mapRef.current?.animateToRegion(getPinRegion(lat, lng));
  }, [isEditable, lat, lng]);

  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      initialRegion={pin ? getPinRegion(pin.lat, pin.lng) : WORLD_REGION}
      toolbarEnabled={false}
      scrollEnabled={isEditable}
      onPress={movePin}
    >
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={colors['brand-start']}
          draggable={isEditable}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
