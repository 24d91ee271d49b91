import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { NativePinMap } from '@/services/native/NativePinMap';

const PIN = { lat: -1.286, lng: 36.821 };
const coordinate = { latitude: PIN.lat, longitude: PIN.lng };

afterEach(() => jest.clearAllMocks());

test("a tap places the pin and keeps the user's zoom", () => {
  const props = { accessibilityLabel: 'Map', onPinChange: jest.fn() };
  render(<NativePinMap {...props} pin={null} />);
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate } });
  expect(props.onPinChange).toHaveBeenCalledWith(PIN);

  screen.rerender(<NativePinMap {...props} pin={PIN} />);
  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
});

test('a preview follows its pin', () => {
  render(<NativePinMap accessibilityLabel="Map" pin={{ lat: 0, lng: 0 }} />);
  screen.rerender(<NativePinMap accessibilityLabel="Map" pin={PIN} />);
  expect(MapView.prototype.animateToRegion.mock.lastCall).toMatchObject([coordinate]);
});
