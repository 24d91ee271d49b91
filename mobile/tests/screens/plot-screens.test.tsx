import '@/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useForm } from 'react-hook-form';
import { BackHandler, Linking, Platform } from 'react-native';
import { CoordinateField } from '@/components/plots/CoordinateField';
import { CurrentLocationButton } from '@/components/plots/CurrentLocationButton';
import { ContactFarmerButton } from '@/components/plots/FarmerContactCard';
import { FormHeader } from '@/components/ui/FormHeader';

const mockGoBack = jest.fn();
jest.mock('@/hooks/useGoBack', () => ({ useGoBack: () => mockGoBack }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function startLocationReading(position) {
  const onResult = jest.fn();
  Location.getCurrentPositionAsync.mockReturnValue(position);
  render(<CurrentLocationButton onResult={onResult} />);
  await pressButton('Use my location');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await pressButton('Continue');
  return onResult;
}

test('an approximate location is flagged', async () => {
  const coords = { latitude: -1.3, longitude: 36.8, accuracy: 2000 };
  const onResult = await startLocationReading(Promise.resolve({ coords }));
  expect(onResult.mock.calls).toEqual([
    [{ pin: { lat: -1.3, lng: 36.8 }, problem: 'approximate' }],
  ]);
});

test('a location reading without a fix times out', async () => {
  const onResult = await startLocationReading(new Promise(() => undefined));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(onResult.mock.calls).toEqual([[{ problem: 'unavailable' }]]);
});

test('a coordinate field has a keyboard with a minus sign, and splits a pasted pair', () => {
  const onPairPasted = jest.fn();
  function LatitudeForm() {
    const { control } = useForm({ defaultValues: { lat: '', lng: '' } });
    return <CoordinateField control={control} name="lat" onPairPasted={onPairPasted} />;
  }
  render(<LatitudeForm />);
  const field = screen.getByLabelText('Latitude');
  expect(field).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  fireEvent.changeText(field, '-1.286, 36.821');
  expect(onPairPasted).toHaveBeenCalledWith({ lat: '-1.286', lng: '36.821' });
});

test.each([
  ['Call', { phone: '+254712345678', email: null }, 'tel:+254712345678'],
  [
    'Send e-mail',
    { phone: null, email: 'name+farm@example.com' },
    'mailto:name%2Bfarm@example.com',
  ],
])('%s opens the matching app', async (label, farmer, expected) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<ContactFarmerButton farmer={farmer} />);
  await pressButton(label);
  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});

test("leaving a changed form needs a confirmation, also by Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<FormHeader isDirty title="New plot" />);
  if (Platform.OS === 'android') act(() => expect(addEventListener.mock.lastCall[1]()).toBe(true));
  else await pressButton('Back');
  expect(mockGoBack).not.toHaveBeenCalled();
  await pressButton('Discard');
  expect(mockGoBack).toHaveBeenCalledTimes(1);
});
